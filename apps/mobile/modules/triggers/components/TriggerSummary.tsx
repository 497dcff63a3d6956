import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Trigger } from '@/domain/triggers';
import { SyncTag } from '@/modules/timeline';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { ListRow } from '@/shared/components/ListRow';
import { SignalBadge } from '@/shared/diary/SignalBadge';
import { TriggerTile } from '@/shared/diary/TriggerTile';

import type { TriggerUsage } from '../hooks/useTriggerUsage';
import { formatUseCount } from '../triggerText';

interface TriggerSummaryProps {
  trigger: Trigger;
  usage: TriggerUsage;
}

export function TriggerSummary({ trigger, usage }: TriggerSummaryProps): ReactNode {
  const stat = usage.stats.find((candidate) => candidate.trigger.id === trigger.id);
  const babySuffix = usage.babyName ? ` for ${usage.babyName}` : '';
  return (
    <Card variant="filled" className="gap-0 pb-1">
      <View className="flex-row items-center gap-3 pb-4">
        <TriggerTile trigger={trigger} size={56} />
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {trigger.name}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AppText variant="secondary">
              {formatUseCount(usage.useCounts.get(trigger.id) ?? 0)}
            </AppText>
            <SyncTag recordId={trigger.id} />
          </View>
        </View>
      </View>
      <Divider />
      {stat ? (
        <ListRow
          title={`See the report${babySuffix}`}
          onPress={() =>
            router.navigate({ pathname: '/report', params: { triggerId: trigger.id } })
          }
        >
          <View className="pt-1">
            <SignalBadge stat={stat} layout="inline" />
          </View>
        </ListRow>
      ) : (
        <ListRow
          title={`No signal${babySuffix} yet`}
          subtitle="It appears once recent foods with this tag have reached your baby."
        />
      )}
    </Card>
  );
}
