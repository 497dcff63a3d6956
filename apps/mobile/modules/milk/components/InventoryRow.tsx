import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { isUnfinished, type BatchBalance } from '@/domain/milk';
import { openEditor } from '@/modules/timeline';
import { IconButton } from '@/shared/components/IconButton';
import { formatInlineDayAndTime } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';

import { useDiscardToggle } from '../hooks/useDiscardToggle';
import { BatchSummary } from './BatchSummary';

interface InventoryRowProps {
  balance: BatchBalance;
}

export function InventoryRow({ balance }: InventoryRowProps): ReactNode {
  const { batch } = balance;
  const toggleDiscard = useDiscardToggle(batch);
  const now = useNow();
  return (
    <View className="mx-4 mb-2 flex-row rounded-card border border-border">
      <Pressable
        role="button"
        onPress={() => openEditor('milkBatches', batch.id)}
        className="flex-1 flex-row py-3.5 pl-3.5 active:opacity-60"
      >
        <BatchSummary balance={balance} />
      </Pressable>
      <View className="w-12 pt-3.5">
        {isUnfinished(balance) && (
          <IconButton
            glyph={Trash2}
            label={`Discard the bag pumped ${formatInlineDayAndTime(batch.expressedAt, now)}`}
            color="textMuted"
            fill="none"
            onPress={toggleDiscard}
          />
        )}
      </View>
    </View>
  );
}
