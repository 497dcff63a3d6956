import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import type { CalendarDate } from '@/domain/records';
import { EntryRow } from '@/modules/timeline';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { formatDay } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';
import { useTabBarLayout } from '@/shared/hooks/useTabBarLayout';

import type { HistoryItem } from '../groupByDay';
import { EMPTY_FILTER, type HistoryFilter } from '../searchEntries';

interface DayHeadingProps {
  date: CalendarDate;
}

function DayHeading({ date }: DayHeadingProps): ReactNode {
  const now = useNow();
  return (
    <AppText role="heading" variant="section" className="pb-2 pt-4">
      {formatDay(date, now)}
    </AppText>
  );
}

function renderItem({ item }: { item: HistoryItem }): ReactElement {
  if (typeof item === 'string') return <DayHeading date={item} />;
  return (
    <View className="border-t border-border">
      <EntryRow entry={item} />
    </View>
  );
}

function NoMatchState({ onReset }: { onReset: () => void }): ReactNode {
  return (
    <View className="pt-4">
      <EmptyState
        size="small"
        pose="search"
        title="No entries match"
        message="Try another word or wider dates."
      >
        <Button label="Show everything" variant="secondary" onPress={onReset} />
      </EmptyState>
    </View>
  );
}

interface HistoryListProps {
  items: HistoryItem[];
  /** The list returns to its top when this changes. */
  filter: HistoryFilter;
  onEndReached: () => void;
  onFilterChange: (filter: HistoryFilter) => void;
}

/** Memoized, so that a keystroke reaches the search field before the list renders. */
export const HistoryList = memo(function HistoryList({
  items,
  filter,
  onEndReached,
  onFilterChange,
}: HistoryListProps): ReactNode {
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const { clearance } = useTabBarLayout();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.record.id)}
      getItemType={(item) => (typeof item === 'string' ? 'day' : item.collection)}
      ListEmptyComponent={<NoMatchState onReset={() => onFilterChange(EMPTY_FILTER)} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: clearance }}
    />
  );
});
