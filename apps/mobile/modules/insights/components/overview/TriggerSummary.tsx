import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TriggerStat } from '@/domain/signals';
import { AppText } from '@/shared/components/AppText';
import { SignalBadge } from '@/shared/diary/SignalBadge';
import { TriggerTile } from '@/shared/diary/TriggerTile';
import { formatCount } from '@/shared/format/quantities';

interface TriggerSummaryProps {
  stat: TriggerStat;
}

/** A trigger's icon, name, counts and signal. */
export function TriggerSummary({ stat }: TriggerSummaryProps): ReactNode {
  const { trigger } = stat;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      <TriggerTile trigger={trigger} />
      <View className="min-w-24 flex-1 gap-0.5">
        <AppText variant={stat.isFeatured ? 'heading' : 'label'} numberOfLines={2}>
          {trigger.name}
        </AppText>
        <AppText variant="secondary">
          {formatCount(stat.exposureCount, 'exposure')} · {`${stat.episodes.length}\u00a0linked`}
        </AppText>
      </View>
      <View className="ml-auto">
        <SignalBadge stat={stat} />
      </View>
    </View>
  );
}
