import type { DayShare } from './types';

// Rounding away floating-point error lets an exact p-value such as 1/20 meet its threshold.
const P_VALUE_SIGNIFICANT_DIGITS = 12;

export function computeMean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  return computeMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

function countCombinations(setSize: number, subsetSize: number): number {
  let count = 1;
  for (let factor = 1; factor <= subsetSize; factor += 1) {
    count = (count * (setSize - subsetSize + factor)) / factor;
  }
  return count;
}

/** One-sided Fisher exact test: the chance of at least this many symptom days among `exposed`. */
export function computeFisherPValue(exposed: DayShare, unexposed: DayShare): number {
  const symptomDayCount = exposed.symptomDayCount + unexposed.symptomDayCount;
  const maxExposedCount = Math.min(exposed.dayCount, symptomDayCount);
  let tailCount = 0;
  for (let count = exposed.symptomDayCount; count <= maxExposedCount; count += 1) {
    tailCount +=
      countCombinations(exposed.dayCount, count) *
      countCombinations(unexposed.dayCount, symptomDayCount - count);
  }
  const totalCount = countCombinations(exposed.dayCount + unexposed.dayCount, symptomDayCount);
  return Number((tailCount / totalCount).toPrecision(P_VALUE_SIGNIFICANT_DIGITS));
}

/**
 * The ratio of the two shares. It is one division of integers, so a ratio of exactly 1.3 or 2
 * equals that literal.
 */
export function computeRelativeRate(exposed: DayShare, unexposed: DayShare): number {
  if (exposed.symptomDayCount === 0) return 0;
  if (unexposed.symptomDayCount === 0) {
    // A zero share is taken as 0.5 / (dayCount + 1), which keeps the rate finite.
    return (exposed.symptomDayCount * 2 * (unexposed.dayCount + 1)) / exposed.dayCount;
  }
  return (
    (exposed.symptomDayCount * unexposed.dayCount) / (exposed.dayCount * unexposed.symptomDayCount)
  );
}
