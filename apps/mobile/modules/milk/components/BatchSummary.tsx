import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePreferences } from '@/data';
import { isUnfinished, type BatchBalance } from '@/domain/milk';
import { SyncTag } from '@/modules/timeline';
import { AppText } from '@/shared/components/AppText';
import { formatDayAndTime } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';

import { describeBalance, formatBatchAge } from '../milkText';
import { BatchGauge } from './BatchGauge';
import { DietTags } from './DietTags';

interface BatchSummaryProps {
  balance: BatchBalance;
}

/** A batch's remainder, age and triggers, as both the inventory and the bottle editor show them. */
export function BatchSummary({ balance }: BatchSummaryProps): ReactNode {
  const { volumeUnit } = usePreferences();
  const now = useNow();
  const { id, expressedAt } = balance.batch;
  return (
    <View className="flex-1 flex-row gap-3">
      <BatchGauge balance={balance} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="label" color={isUnfinished(balance) ? 'text' : 'textMuted'}>
            {describeBalance(balance, volumeUnit)}
          </AppText>
          <AppText variant="secondary" weight="semibold">
            {formatBatchAge(expressedAt, now)}
          </AppText>
        </View>
        <AppText variant="secondary">{formatDayAndTime(expressedAt, now)}</AppText>
        <View className="flex-row flex-wrap items-center gap-1 pt-1">
          <DietTags expressedAt={expressedAt} />
          <SyncTag recordId={id} />
        </View>
      </View>
    </View>
  );
}
