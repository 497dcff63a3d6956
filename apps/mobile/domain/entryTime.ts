import { getStartOfDay, MS_PER_HOUR, MS_PER_MINUTE, toCalendarDate } from './calendar';
import { FUTURE_TOLERANCE_MINUTES } from './limits';
import type { CalendarDate, Timestamp } from './records';

const NIGHT_END_HOUR = 4;
const PREVIOUS_DAY_THRESHOLD_MS = 12 * MS_PER_HOUR;

export function isInFuture(timestamp: Timestamp, now: Date): boolean {
  return Date.parse(timestamp) > now.getTime() + FUTURE_TOLERANCE_MINUTES * MS_PER_MINUTE;
}

/** `current` moved to `date`, at the same clock time. */
export function applyPickedDate(current: Date, date: CalendarDate): Date {
  if (toCalendarDate(current) === date) return current;
  const result = getStartOfDay(date);
  result.setHours(current.getHours(), current.getMinutes());
  return result;
}

/** `current` moved to the clock time of `picked`. */
export function applyPickedTime(current: Date, picked: Date, now: Date): Date {
  const result = new Date(current);
  result.setHours(picked.getHours(), picked.getMinutes(), 0, 0);

  // When clocks go back an hour occurs twice, and setHours always selects the first occurrence.
  const hourLater = new Date(result.getTime() + MS_PER_HOUR);
  const isRepeatedHour = hourLater.getHours() === result.getHours();
  if (isRepeatedHour && hourLater.getTimezoneOffset() === current.getTimezoneOffset()) {
    return isInFuture(hourLater.toISOString(), now) ? result : hourLater;
  }

  // Shortly after midnight, an evening time means the evening that just ended.
  const isFarAhead = result.getTime() - now.getTime() > PREVIOUS_DAY_THRESHOLD_MS;
  if (now.getHours() < NIGHT_END_HOUR && isFarAhead) result.setDate(result.getDate() - 1);
  return result;
}
