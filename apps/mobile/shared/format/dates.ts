import { getCalendars, getLocales } from 'expo-localization';

import { countDaysBetween, getStartOfDay, MS_PER_MINUTE, toCalendarDate } from '@/domain/calendar';
import type { CalendarDate, Timestamp } from '@/domain/records';

type Instant = Date | Timestamp | number;

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  shortDate: { month: 'short', day: 'numeric' },
  weekdayDate: { weekday: 'short', month: 'short', day: 'numeric' },
  longDate: { weekday: 'long', month: 'long', day: 'numeric' },
  dateWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

const formatters = new Map<FormatName, Intl.DateTimeFormat>();

/** Makes the next calls read the phone's locale and 12/24-hour setting again. */
export function resetDateFormatters(): void {
  formatters.clear();
}

function getFormatter(formatName: FormatName): Intl.DateTimeFormat {
  let formatter = formatters.get(formatName);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(getLocales()[0].languageTag, {
      ...FORMAT_OPTIONS[formatName],
      hourCycle: getCalendars()[0].uses24hourClock ? 'h23' : 'h12',
      timeZone: 'UTC',
    });
    formatters.set(formatName, formatter);
  }
  return formatter;
}

// A formatter keeps the time zone in which it was created. Applying the current offset here keeps
// cached formatters correct after the phone changes zone.
function formatInstant(formatName: FormatName, instant: Instant): string {
  const date = new Date(instant);
  return getFormatter(formatName).format(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
}

/** "2:50 PM" */
export function formatTime(instant: Instant): string {
  return formatInstant('time', instant);
}

/** "Jan 12" */
export function formatShortDate(date: CalendarDate): string {
  return formatInstant('shortDate', getStartOfDay(date));
}

/** "Tue, Jan 12" */
export function formatWeekdayDate(date: CalendarDate): string {
  return formatInstant('weekdayDate', getStartOfDay(date));
}

/** "Tuesday, January 12" */
export function formatLongDate(date: CalendarDate): string {
  return formatInstant('longDate', getStartOfDay(date));
}

/** "Jan 12, 2027" */
export function formatDateWithYear(date: CalendarDate): string {
  return formatInstant('dateWithYear', getStartOfDay(date));
}

/** "Today", "Yesterday", "Tue, Jan 5", or the date with its year when it is far from `now`. */
export function formatDay(date: CalendarDate, now: Date): string {
  const ageDays = countDaysBetween(date, toCalendarDate(now));
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return ageDays < 180 ? formatWeekdayDate(date) : formatDateWithYear(date);
}

/** "Yesterday, 12:00 PM" */
export function formatDayAndTime(instant: Instant, now: Date): string {
  return `${formatDay(toCalendarDate(instant), now)}, ${formatTime(instant)}`;
}

/** As `formatDayAndTime`, for use inside a sentence: "yesterday, 12:00 PM". */
export function formatInlineDayAndTime(instant: Instant, now: Date): string {
  return formatDayAndTime(instant, now).replace(/^(Today|Yesterday)/, (day) => day.toLowerCase());
}
