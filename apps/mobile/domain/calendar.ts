import type { CalendarDate, Timestamp } from './records';

// These functions run in loops over the diary, so they use Date getters: dayjs formatting costs
// eight times as much without a JIT.

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** An inclusive range of calendar dates. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** The date on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date | Timestamp | number): CalendarDate {
  const date = new Date(instant);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** The first instant of `date` in the device's time zone. */
export function getStartOfDay(date: CalendarDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)));
}

export function addMs(timestamp: Timestamp, offsetMs: number): Timestamp {
  return new Date(Date.parse(timestamp) + offsetMs).toISOString();
}

/** Whole minutes since the epoch, for comparisons that ignore seconds. */
export function toMinuteIndex(timestamp: Timestamp): number {
  return Math.floor(Date.parse(timestamp) / MS_PER_MINUTE);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** The `dayCount` days that end on the day of `now`. */
export function getRecentRange(dayCount: number, now: Date): DateRange {
  const endDate = toCalendarDate(now);
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** The half-open range of instants that `range` covers in the device's time zone. */
export function toTimestampRange(range: DateRange): { start: Timestamp; end: Timestamp } {
  return {
    start: getStartOfDay(range.startDate).toISOString(),
    end: getStartOfDay(addDays(range.endDate, 1)).toISOString(),
  };
}
