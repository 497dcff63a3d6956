import { useDeferredValue, useMemo, useState } from 'react';

import { useDiary } from '@/data';
import { hasAnyEntry } from '@/domain/streaks';

import { groupByDay, type HistoryItem } from '../groupByDay';
import { EMPTY_FILTER, searchEntries, type HistoryFilter } from '../searchEntries';
import type { TextCache } from '../wordMatchers';

export const PAGE_ENTRY_COUNT = 60;

interface History {
  filter: HistoryFilter;
  updateFilter: (update: Partial<HistoryFilter>) => void;
  items: HistoryItem[];
  loadMore: () => void;
  isDiaryEmpty: boolean;
}

export function useHistory(): History {
  const diary = useDiary();
  const [search, setSearch] = useState({ filter: EMPTY_FILTER, limit: PAGE_ENTRY_COUNT });
  // The field shows a keystroke first, and the list follows.
  const { filter, limit } = useDeferredValue(search);
  const [textCache] = useState<TextCache>(() => new Map());
  const entries = useMemo(
    () => searchEntries(diary, textCache, filter, limit),
    [diary, textCache, filter, limit],
  );

  return {
    filter: search.filter,
    updateFilter: (update) =>
      setSearch({ filter: { ...search.filter, ...update }, limit: PAGE_ENTRY_COUNT }),
    items: useMemo(() => groupByDay(entries), [entries]),
    loadMore: () => {
      if (entries.length === limit) setSearch((current) => ({ ...current, limit: limit * 2 }));
    },
    isDiaryEmpty: !hasAnyEntry(diary),
  };
}
