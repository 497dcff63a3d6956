import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useDiary } from '@/data';
import { hasAnyEntry } from '@/domain/streaks';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import { useValueWhileFocused } from '@/shared/hooks/useValueWhileFocused';

import { groupByDay, type HistoryItem } from '../groupByDay';
import { EMPTY_FILTER, searchEntries, type HistoryFilter } from '../searchEntries';
import type { TextCache } from '../wordMatchers';

const PAGE_ENTRY_COUNT = 60;
const SEARCH_DEBOUNCE_MS = 100;

interface History {
  filter: HistoryFilter;
  /** The filter that `items` reflect, whose query follows that of `filter` when typing pauses. */
  appliedFilter: HistoryFilter;
  updateFilter: (update: Partial<HistoryFilter>) => void;
  items: HistoryItem[];
  loadMore: () => void;
  isDiaryEmpty: boolean;
}

export function useHistory(): History {
  const diary = useValueWhileFocused(useDiary());
  const [search, setSearch] = useState({ filter: EMPTY_FILTER, limit: PAGE_ENTRY_COUNT });
  const { limit } = search;
  const { collection, startDate, endDate } = search.filter;
  // Not useDeferredValue: FlashList mutates its layout during a render, and crashes after React
  // discards one.
  const query = useDebouncedValue(search.filter.query, SEARCH_DEBOUNCE_MS);
  const filter = useMemo(
    () => ({ query, collection, startDate, endDate }),
    [query, collection, startDate, endDate],
  );
  const [textCache] = useState<TextCache>(() => new Map());
  const entries = useMemo(
    () => searchEntries(diary, textCache, filter, limit),
    [diary, textCache, filter, limit],
  );
  // A hidden list can have no height, and then reports its end until the whole diary is loaded.
  const canLoadMore = useIsFocused() && entries.length === limit;

  return {
    filter: search.filter,
    appliedFilter: filter,
    updateFilter: useCallback(
      (update) =>
        setSearch((current) => ({
          filter: { ...current.filter, ...update },
          limit: PAGE_ENTRY_COUNT,
        })),
      [],
    ),
    items: useMemo(() => groupByDay(entries), [entries]),
    loadMore: useCallback(() => {
      if (canLoadMore) setSearch((current) => ({ ...current, limit: limit * 2 }));
    }, [canLoadMore, limit]),
    isDiaryEmpty: !hasAnyEntry(diary),
  };
}
