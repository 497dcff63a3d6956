import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { BatchBalance } from '@/domain/milk';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { FullScreenModal } from '@/shared/components/FullScreenModal';
import { StackPage } from '@/shared/components/StackPage';

import { BatchSummary } from './BatchSummary';
import { SourceOption } from './SourceOption';

interface BatchPickerProps {
  /** Oldest first. */
  balances: BatchBalance[];
  selectedId: string;
  onSelect: (batchId: string) => void;
  onClose: () => void;
}

/** Every unfinished batch. It is not a `Sheet`, whose scroll view would render all the rows. */
export function BatchPicker({
  balances,
  selectedId,
  onSelect,
  onClose,
}: BatchPickerProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [isNewestFirst, setIsNewestFirst] = useState(false);
  return (
    <FullScreenModal animationType={isMotionReduced ? 'none' : 'slide'} onClose={onClose}>
      <StackPage title="Choose a bag" exitKind="close" onExit={onClose} isScrollable={false}>
        <View className="px-4 pb-3 pt-2">
          <ChipGroup>
            <Chip
              role="radio"
              label="Oldest first"
              isSelected={!isNewestFirst}
              onPress={() => setIsNewestFirst(false)}
            />
            <Chip
              role="radio"
              label="Newest first"
              isSelected={isNewestFirst}
              onPress={() => setIsNewestFirst(true)}
            />
          </ChipGroup>
        </View>
        <FlashList
          // A new order starts at the top.
          key={String(isNewestFirst)}
          data={isNewestFirst ? [...balances].reverse() : balances}
          keyExtractor={({ batch }) => batch.id}
          renderItem={({ item }) => (
            <View className="px-4 pb-2">
              <SourceOption
                isSelected={item.batch.id === selectedId}
                onPress={() => onSelect(item.batch.id)}
              >
                <BatchSummary balance={item} />
              </SourceOption>
            </View>
          )}
        />
      </StackPage>
    </FullScreenModal>
  );
}
