import { VOLUME_MAX_ML } from './limits';
import { normalizeText, parseDecimal } from './text';

export const VOLUME_UNITS = ['ml', 'oz'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export type VolumeError = 'empty' | 'not_a_number' | 'too_small' | 'too_large';
export type ParsedVolume =
  { isValid: true; volumeMl: number } | { isValid: false; error: VolumeError };

const ML_PER_US_FLUID_OUNCE = 29.5735;

const UNIT_SUFFIX_PATTERN = /(ml|oz)$/;

// "1,000" is refused instead of being read as 1.
const THOUSANDS_SEPARATOR_PATTERN = /[.,]\d{3}/;

/** Rounds to whole millilitres, the unit in which volumes are stored. */
export function convertToMl(amount: number, unit: VolumeUnit): number {
  return Math.round(unit === 'oz' ? amount * ML_PER_US_FLUID_OUNCE : amount);
}

function roundToOunceFraction(volumeMl: number, denominator: number): number {
  return Math.round((volumeMl / ML_PER_US_FLUID_OUNCE) * denominator) / denominator;
}

/** Ounces are rounded to a tenth, except for the quarter ounces that bottles are marked in. */
function convertFromMl(volumeMl: number, unit: VolumeUnit): number {
  if (unit === 'ml') return volumeMl;
  const quarterOunces = roundToOunceFraction(volumeMl, 4);
  const isQuarterOunce = convertToMl(quarterOunces, 'oz') === volumeMl;
  return isQuarterOunce ? quarterOunces : roundToOunceFraction(volumeMl, 10);
}

/** Reads a typed volume. A unit typed after the number overrides `defaultUnit`. */
export function parseVolume(text: string, defaultUnit: VolumeUnit): ParsedVolume {
  const normalizedText = normalizeText(text).replace(/ ?([.,]) ?/, '$1');
  if (normalizedText === '') return { isValid: false, error: 'empty' };

  const amount = parseDecimal(normalizedText.replace(UNIT_SUFFIX_PATTERN, ''));
  if (Number.isNaN(amount) || THOUSANDS_SEPARATOR_PATTERN.test(normalizedText)) {
    return { isValid: false, error: 'not_a_number' };
  }

  const typedUnit = VOLUME_UNITS.find((unit) => normalizedText.endsWith(unit));
  const volumeMl = convertToMl(amount, typedUnit ?? defaultUnit);
  if (volumeMl < 1) return { isValid: false, error: 'too_small' };
  if (volumeMl > VOLUME_MAX_ML) return { isValid: false, error: 'too_large' };
  return { isValid: true, volumeMl };
}

/** For display: "104 ml" or "3.5 oz". */
export function formatVolume(volumeMl: number, unit: VolumeUnit): string {
  return `${convertFromMl(volumeMl, unit)} ${unit}`;
}

/** For a text field: parses back to `volumeMl`, so saving an untouched field changes nothing. */
export function formatVolumeInput(volumeMl: number, unit: VolumeUnit): string {
  const amount = convertFromMl(volumeMl, unit);
  const isLossless = convertToMl(amount, unit) === volumeMl;
  return String(isLossless ? amount : roundToOunceFraction(volumeMl, 100));
}
