import { toCalendarDate } from './calendar';
import type { Diary } from './diary';
import type { CalendarDate, OtherFactor, Symptom } from './records';

/** A factor with no end date covers every day from its start date on. */
export function isDateCovered(factor: OtherFactor, date: CalendarDate): boolean {
  return factor.startDate <= date && (factor.endDate === null || date <= factor.endDate);
}

/** The factor that excludes `symptom` from the statistics as "possibly other cause". */
export function findExcludingFactor(
  diary: Pick<Diary, 'otherFactors'>,
  symptom: Symptom,
): OtherFactor | undefined {
  const date = toCalendarDate(symptom.startedAt);
  return diary.otherFactors.find(
    (factor) => factor.babyId === symptom.babyId && isDateCovered(factor, date),
  );
}

/** Ends `factor` on `today`, or on its start date if a time zone change put that after `today`. */
export function endFactor(factor: OtherFactor, today: CalendarDate): OtherFactor {
  return { ...factor, endDate: today < factor.startDate ? factor.startDate : today };
}
