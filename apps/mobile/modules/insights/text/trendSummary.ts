import type { WeeklySeverity } from '@/domain/signals';
import { formatShortDate } from '@/shared/format/dates';
import { formatCount } from '@/shared/format/quantities';

/** The severity chart in words. It states values and names no trend, which it does not test. */
export function summarizeSeverityTrend(weeks: readonly WeeklySeverity[]): string {
  const points = weeks.flatMap(({ meanSeverity, endDate }) =>
    meanSeverity === null
      ? []
      : `${meanSeverity.toFixed(1)} in the week to ${formatShortDate(endDate)}`,
  );
  const values = points.length === 1 ? points[0] : `${points[0]}, and ${points.at(-1)}`;
  const gapCount = weeks.length - points.length;
  const gaps =
    gapCount === 0
      ? ''
      : ` The chart skips ${formatCount(gapCount, 'week')} without linked symptoms.`;
  return `On a scale of 1 to 5, severity averaged ${values}.${gaps}`;
}
