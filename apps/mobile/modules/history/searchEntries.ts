import type { Diary } from '@/domain/diary';
import {
  compareEntriesNewestFirst,
  ENTRY_COLLECTIONS,
  getRecordsOnDays,
  toEntry,
  type Entry,
  type EntryCollection,
} from '@/domain/entries';
import type { CalendarDate } from '@/domain/records';
import { normalizeText } from '@/domain/text';

import type { SearchTextGetters } from './searchText';

const EARLIEST_DATE = '1970-01-01';
const LATEST_DATE = '2999-12-31';

export interface HistoryFilter {
  query: string;
  /** Null for every entry type. */
  collection: EntryCollection | null;
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

export const EMPTY_FILTER: HistoryFilter = {
  query: '',
  collection: null,
  startDate: null,
  endDate: null,
};

/** The newest `limit` entries that pass `filter` and contain every word of its query. */
export function searchEntries(
  diary: Diary,
  getters: SearchTextGetters,
  filter: HistoryFilter,
  limit: number,
): Entry[] {
  const words = normalizeText(filter.query).split(' ');
  const range = {
    startDate: filter.startDate ?? EARLIEST_DATE,
    endDate: filter.endDate ?? LATEST_DATE,
  };

  // Feeds share one text each, so comparing with the previous text skips most of the history.
  let previousText: string | undefined;
  let isMatch = false;

  function searchCollection<C extends EntryCollection>(collection: C): Entry<C>[] {
    const getSearchText = getters[collection];
    const entries: Entry<C>[] = [];
    for (const record of getRecordsOnDays(diary, collection, range).reverse()) {
      const text = getSearchText(record);
      if (text !== previousText) isMatch = words.every((word) => text.includes(word));
      previousText = text;
      if (isMatch) entries.push(toEntry(collection, record));
      if (entries.length === limit) break;
    }
    return entries;
  }

  const collections = filter.collection ? [filter.collection] : ENTRY_COLLECTIONS;
  return collections.flatMap(searchCollection).sort(compareEntriesNewestFirst).slice(0, limit);
}
