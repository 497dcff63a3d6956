import { toCalendarDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entries';
import type { CalendarDate } from '@/domain/records';

/** A day's heading, or one of its entries. */
export type HistoryItem = CalendarDate | Entry;

/** Puts each day's date before its entries. */
export function groupByDay(entries: readonly Entry[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousDate: CalendarDate | undefined;
  for (const entry of entries) {
    const date = toCalendarDate(entry.occurredAt);
    if (date !== previousDate) items.push(date);
    items.push(entry);
    previousDate = date;
  }
  return items;
}
