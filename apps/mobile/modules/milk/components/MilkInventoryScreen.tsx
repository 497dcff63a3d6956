import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { openEditor } from '@/modules/timeline';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackPage } from '@/shared/components/StackPage';

import { useMilkInventory, type InventoryFilter } from '../hooks/useMilkInventory';
import { InventoryHeader } from './InventoryHeader';
import { InventoryRow } from './InventoryRow';

const EMPTY_LIST_MESSAGES: Record<InventoryFilter, string> = {
  unfinished: 'No bags right now. The next one you pump will show here.',
  finished: 'Bags you use up or discard will show here.',
};

export function MilkInventoryScreen(): ReactNode {
  const [filter, setFilter] = useState<InventoryFilter>('unfinished');
  const { hasBatches, rows, ...totals } = useMilkInventory(filter);
  const addButton = (
    <Button label="Log pumping" glyph={Plus} onPress={() => openEditor('milkBatches')} />
  );

  if (!hasBatches) {
    return (
      <StackPage title="Milk stash">
        <EmptyState
          pose="asleep"
          title="No pumped milk yet"
          message="Log what you pump, and each bag will show what you had eaten."
        >
          {addButton}
        </EmptyState>
      </StackPage>
    );
  }
  return (
    <StackPage title="Milk stash" isScrollable={false} footer={addButton}>
      <FlashList
        data={rows}
        keyExtractor={({ batch }) => batch.id}
        renderItem={({ item }) => <InventoryRow balance={item} />}
        // The two filters share rows, which the list would otherwise scroll to keep in view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <InventoryHeader {...totals} filter={filter} onFilterChange={setFilter} />
        }
        ListEmptyComponent={
          <AppText color="textMuted" className="px-8 py-10 text-center">
            {EMPTY_LIST_MESSAGES[filter]}
          </AppText>
        }
      />
    </StackPage>
  );
}
