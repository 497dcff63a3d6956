import type { ReactNode } from 'react';

import { openEditor } from '@/modules/timeline';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { TabPage } from '@/shared/components/TabPage';

import { useHistory } from '../hooks/useHistory';
import { HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';

const PAGE_HEADER = { title: 'History', overline: 'Everything you’ve logged' };

export function HistoryScreen(): ReactNode {
  const { filter, appliedFilter, updateFilter, items, loadMore, isDiaryEmpty } = useHistory();

  if (isDiaryEmpty) {
    return (
      <TabPage {...PAGE_HEADER}>
        <EmptyState
          pose="asleep"
          title="Your diary starts here"
          message="Every entry will be kept here, day by day."
        >
          <Button label="Log a meal" onPress={() => openEditor('meals')} />
        </EmptyState>
      </TabPage>
    );
  }

  return (
    <TabPage {...PAGE_HEADER} isScrollable={false}>
      <HistoryFilters filter={filter} onChange={updateFilter} />
      <HistoryList
        items={items}
        filter={appliedFilter}
        onEndReached={loadMore}
        onFilterChange={updateFilter}
      />
    </TabPage>
  );
}
