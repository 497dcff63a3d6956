import { useIsFocused } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { useDiary } from '@/data';
import { hasAnyEntry } from '@/domain/streaks';
import { useValueWhileFocused } from '@/shared/hooks/useValueWhileFocused';

import { groupByDay, type HistoryItem } from '../groupByDay';
import { EMPTY_FILTER, searchEntries, type HistoryFilter } from '../searchEntries';
import type { TextCache } from '../wordMatchers';

export const PAGE_ENTRY_COUNT = 60;

interface History {
  filter: HistoryFilter;
  /** The filter that `items` reflect, which follows `filter` one render later. */
  appliedFilter: HistoryFilter;
  updateFilter: (update: Partial<HistoryFilter>) => void;
  items: HistoryItem[];
  loadMore: () => void;
  isDiaryEmpty: boolean;
}

export function useHistory(): History {
  const diary = useValueWhileFocused(useDiary());
  const [search, setSearch] = useState({ filter: EMPTY_FILTER, limit: PAGE_ENTRY_COUNT });
  // The field shows a keystroke first, and the list follows.
  const { filter, limit } = useDeferredValue(search);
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
