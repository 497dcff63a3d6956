import { VOLUME_MAX_ML } from './limits';
import { formatVolume, formatVolumeInput, parseVolume } from './volume';

describe('parseVolume', () => {
  it.each([
    ['3,5', 'oz', 104],
    [' 3.5 ', 'oz', 104],
    ['3, 5', 'oz', 104],
    ['.5', 'oz', 15],
    ['4.', 'oz', 118],
    ['3.5 OZ', 'ml', 104],
    ['120ml', 'oz', 120],
    ['62,6', 'ml', 63],
    ['2000', 'ml', 2000],
  ])('reads "%s" in %s as %i ml', (text, unit, volumeMl) => {
    expect(parseVolume(text, unit)).toEqual({ isValid: true, volumeMl });
  });

  it.each([
    ['  ', 'empty'],
    ['lots', 'not_a_number'],
    ['-5', 'not_a_number'],
    ['3 5', 'not_a_number'],
    ['1,000', 'not_a_number'],
    ['1e2', 'not_a_number'],
    ['0', 'too_small'],
    ['2001', 'too_large'],
    ['70 oz', 'too_large'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parseVolume(text, 'ml')).toEqual({ isValid: false, error });
  });
});

it.each([
  [104, 'ml', '104 ml'],
  [104, 'oz', '3.5 oz'],
  [118, 'oz', '4 oz'],
  [67, 'oz', '2.25 oz'],
  [100, 'oz', '3.4 oz'],
  [0, 'oz', '0 oz'],
])('formats %i ml in %s as "%s"', (volumeMl, unit, expectedText) => {
  expect(formatVolume(volumeMl, unit)).toBe(expectedText);
});

it.each(['ml', 'oz'])('parses every field value in %s back to the stored volume', (unit) => {
  const volumesMl = Array.from({ length: VOLUME_MAX_ML }, (_, index) => index + 1);

  const parsed = volumesMl.map((volumeMl) => parseVolume(formatVolumeInput(volumeMl, unit), unit));

  expect(parsed.map((result) => result.volumeMl)).toEqual(volumesMl);
});
