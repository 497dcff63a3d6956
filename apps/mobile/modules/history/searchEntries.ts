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

import {
  createWordMatchers,
  normalizeSearchText,
  type TextCache,
  type WordMatcher,
} from './wordMatchers';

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
  textCache: TextCache,
  filter: HistoryFilter,
  limit: number,
): Entry[] {
  const matchersByWord = normalizeSearchText(filter.query)
    .split(' ')
    .map((word) => createWordMatchers(word, diary.triggers, textCache));
  const range = {
    startDate: filter.startDate ?? EARLIEST_DATE,
    endDate: filter.endDate ?? LATEST_DATE,
  };

  function searchCollection<C extends EntryCollection>(collection: C): Entry<C>[] {
    const matchers = matchersByWord.map((wordMatchers): WordMatcher<C> => wordMatchers[collection]);
    if (matchers.includes(false)) return [];
    const predicates = matchers.filter((matcher) => typeof matcher === 'function');
    const entries: Entry<C>[] = [];
    for (const record of getRecordsOnDays(diary, collection, range).reverse()) {
      if (predicates.every((hasWord) => hasWord(record))) entries.push(toEntry(collection, record));
      if (entries.length === limit) break;
    }
    return entries;
  }

  const collections = filter.collection ? [filter.collection] : ENTRY_COLLECTIONS;
  return collections.flatMap(searchCollection).sort(compareEntriesNewestFirst).slice(0, limit);
}
