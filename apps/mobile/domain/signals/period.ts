import { addDays, getRecentRange, getStartOfDay, type DateRange } from '../calendar';
import type { Diary } from '../diary';
import { isDateCovered } from '../otherFactors';

export const ANALYSIS_PERIOD_DAYS = 60;

/** One calendar day in the device's time zone: the instants in [`startMs`, `endMs`). */
export interface AnalysisDay {
  startMs: number;
  endMs: number;
  /** An other factor covers the day. */
  isExcluded: boolean;
}

export function getAnalysisPeriod(now: Date): DateRange {
  return getRecentRange(ANALYSIS_PERIOD_DAYS, now);
}

export function listAnalysisDays(diary: Diary, babyId: string, period: DateRange): AnalysisDay[] {
  const factors = diary.otherFactors.filter(
    (factor) => factor.babyId === babyId && (factor.endDate ?? period.endDate) >= period.startDate,
  );
  return Array.from({ length: ANALYSIS_PERIOD_DAYS }, (_, dayIndex) => {
    const date = addDays(period.startDate, dayIndex);
    return {
      startMs: getStartOfDay(date).getTime(),
      endMs: getStartOfDay(addDays(date, 1)).getTime(),
      isExcluded: factors.some((factor) => isDateCovered(factor, date)),
    };
  });
}

/** The earliest of the ascending `timesMs` on each day that has one. */
export function findFirstTimeByDay(
  days: readonly AnalysisDay[],
  timesMs: readonly number[],
): Map<AnalysisDay, number> {
  const firstTimeByDay = new Map<AnalysisDay, number>();
  let timeIndex = 0;
  for (const day of days) {
    while ((timesMs[timeIndex] ?? Infinity) < day.startMs) timeIndex += 1;
    const timeMs = timesMs[timeIndex] ?? Infinity;
    if (timeMs < day.endMs) firstTimeByDay.set(day, timeMs);
  }
  return firstTimeByDay;
}
