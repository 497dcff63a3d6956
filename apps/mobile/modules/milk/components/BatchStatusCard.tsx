import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDiary, usePreferences } from '@/data';
import { getBatchBalance, getFedVolumeMl } from '@/domain/milk';
import type { MilkBatch } from '@/domain/records';
import { formatVolume } from '@/domain/volume';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';

import { useDiscardToggle } from '../hooks/useDiscardToggle';
import { describeBalance } from '../milkText';
import { BatchGauge } from './BatchGauge';

const ACTION_LABELS = {
  discard: { available: 'Discard what’s left', done: 'Discarded' },
  restore: { available: 'Put back in stash', done: 'Back in stash' },
};

interface BatchStatusCardProps {
  batch: MilkBatch;
}

export function BatchStatusCard({ batch }: BatchStatusCardProps): ReactNode {
  const { volumeUnit } = usePreferences();
  const diary = useDiary();
  const toggleDiscard = useDiscardToggle(batch);
  const balance = getBatchBalance(diary, batch);
  const fedVolumeMl = getFedVolumeMl(diary, batch);
  const availableAction = batch.discardedAt ? 'restore' : 'discard';
  // The button keeps its first action, so that a double tap cannot reverse it.
  const [action] = useState<keyof typeof ACTION_LABELS>(availableAction);
  const isDone = action !== availableAction;
  return (
    <Card>
      <View className="flex-row gap-3">
        <BatchGauge balance={balance} />
        <View className="flex-1 gap-0.5">
          <AppText variant="label">{describeBalance(balance, volumeUnit)}</AppText>
          <AppText variant="secondary">
            {fedVolumeMl > 0
              ? `${formatVolume(fedVolumeMl, volumeUnit)} fed. If you delete this entry, its bottles stay as unknown source.`
              : 'No bottles from this bag.'}
          </AppText>
        </View>
      </View>
      {balance.status !== 'used' && (
        <Button
          label={ACTION_LABELS[action][isDone ? 'done' : 'available']}
          isDisabled={isDone}
          variant="secondary"
          size="small"
          onPress={toggleDiscard}
        />
      )}
    </Card>
  );
}
