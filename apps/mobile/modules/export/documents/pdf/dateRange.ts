import type { DateRange } from '@/domain/calendar';
import { formatDateWithYear } from '@/shared/format/dates';

/** "Dec 14, 2026 – Jan 12, 2027", or one date for a range of one day. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const start = formatDateWithYear(startDate);
  return startDate === endDate ? start : `${start} – ${formatDateWithYear(endDate)}`;
}
