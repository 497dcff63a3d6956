import { addDays, toCalendarDate, toTimestampRange } from './calendar';
import { type Diary, getRecordsInRange } from './diary';
import { ENTRY_COLLECTIONS } from './entries';
import type { CalendarDate } from './records';

/** Bounds the work after each save. It is twice the longest streak that earns a badge. */
const STREAK_LOOKBACK_DAYS = 60;

const TIMED_COLLECTIONS = [
  'meals',
  'nursingFeeds',
  'bottleFeeds',
  'milkBatches',
  'solidFeeds',
  'symptoms',
] as const;

/** Both counts cover the last `STREAK_LOOKBACK_DAYS` days. */
export interface Streaks {
  /** Consecutive days with an entry, through today, or through yesterday while today is empty. */
  currentDayCount: number;
  longestDayCount: number;
}

export function hasAnyEntry(diary: Diary): boolean {
  return ENTRY_COLLECTIONS.some((collection) => diary[collection].length > 0);
}

function hasEntryOnDate(diary: Diary, date: CalendarDate): boolean {
  const { start, end } = toTimestampRange({ startDate: date, endDate: date });
  return (
    TIMED_COLLECTIONS.some(
      (collection) => getRecordsInRange(diary, collection, start, end).length > 0,
    ) || diary.otherFactors.some((factor) => factor.startDate === date)
  );
}

export function computeStreaks(diary: Diary, now: Date): Streaks {
  const today = toCalendarDate(now);
  let currentDayCount = 0;
  let longestDayCount = 0;
  for (let daysAgo = STREAK_LOOKBACK_DAYS - 1; daysAgo >= 0; daysAgo -= 1) {
    if (hasEntryOnDate(diary, addDays(today, -daysAgo))) currentDayCount += 1;
    else if (daysAgo > 0) currentDayCount = 0;
    longestDayCount = Math.max(longestDayCount, currentDayCount);
  }
  return { currentDayCount, longestDayCount };
}
