import dayjs from 'dayjs';

import { countDaysBetween } from '@/domain/calendar';
import type { CalendarDate } from '@/domain/records';

import { formatCount } from './quantities';

/** "5 days old", "7 weeks old", "4 months old" */
export function formatAge(birthDate: CalendarDate, today: CalendarDate): string {
  const dayCount = Math.max(0, countDaysBetween(birthDate, today));
  const monthCount = dayjs(today).diff(birthDate, 'month');
  if (dayCount < 14) return `${formatCount(dayCount, 'day')} old`;
  if (monthCount < 3) return `${formatCount(Math.floor(dayCount / 7), 'week')} old`;
  return `${formatCount(monthCount, 'month')} old`;
}
