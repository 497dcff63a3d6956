import { buildBaby } from '@/testing/factories';

import { changeBirthDate, changeFeedingMode, getFeedingMode } from './feedingMode';

const nursing = { startDate: '2026-10-01', mode: 'nursing' };
const pumping = { startDate: '2026-12-01', mode: 'pumping' };
const baby = buildBaby({ birthDate: '2026-10-01', feedingModePeriods: [nursing, pumping] });

it.each([
  ['2026-09-30', 'nursing'],
  ['2026-11-30', 'nursing'],
  ['2026-12-01', 'pumping'],
])('the feeding mode on %s is %s', (date, expectedMode) => {
  expect(getFeedingMode(baby, date)).toBe(expectedMode);
});

describe('changeFeedingMode', () => {
  it.each([
    [
      'keeps earlier periods',
      'both',
      '2027-01-01',
      [nursing, pumping, { startDate: '2027-01-01', mode: 'both' }],
    ],
    [
      'replaces later periods',
      'both',
      '2026-11-01',
      [nursing, { startDate: '2026-11-01', mode: 'both' }],
    ],
    ['adds no period for the mode in effect', 'pumping', '2027-01-01', [nursing, pumping]],
    ['reverts a change made on the same date', 'nursing', '2026-12-01', [nursing]],
    [
      'starts no period before the birth date',
      'both',
      '2026-01-01',
      [{ ...nursing, mode: 'both' }],
    ],
  ])('%s', (_, mode, startDate, expectedPeriods) => {
    expect(changeFeedingMode(baby, mode, startDate).feedingModePeriods).toEqual(expectedPeriods);
  });
});

describe('changeBirthDate', () => {
  it.each(['2026-09-01', '2026-11-01'])('moves the first period to %s', (birthDate) => {
    expect(changeBirthDate(baby, birthDate)).toMatchObject({
      birthDate,
      feedingModePeriods: [{ startDate: birthDate, mode: 'nursing' }, pumping],
    });
  });

  it('drops a period that ends before the new birth date', () => {
    expect(changeBirthDate(baby, '2026-12-01').feedingModePeriods).toEqual([pumping]);
  });
});
