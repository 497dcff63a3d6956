import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Trigger } from '@/domain/triggers';
import { SyncTag } from '@/modules/timeline';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Tag } from '@/shared/components/Tag';
import { SignalBadge } from '@/shared/diary/SignalBadge';
import { TriggerTile } from '@/shared/diary/TriggerTile';

import type { TriggerUsage } from '../hooks/useTriggerUsage';
import { getTriggerDetailsHref } from '../triggerRoutes';
import { formatUseCount } from '../triggerText';

/** Below this width, divided by the font scale, a signal leaves too little room for the name. */
const TRAILING_SIGNAL_MIN_WIDTH_PX = 360;

interface TriggerRowsProps {
  triggers: readonly Trigger[];
  usage: TriggerUsage;
  isLocked?: boolean;
}

export function TriggerRows({ triggers, usage, isLocked = false }: TriggerRowsProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < TRAILING_SIGNAL_MIN_WIDTH_PX;
  return (
    <RowGroup>
      {triggers.map((trigger) => {
        const stat = usage.stats.find((candidate) => candidate.trigger.id === trigger.id);
        return (
          <ListRow
            key={trigger.id}
            title={trigger.name}
            subtitle={formatUseCount(usage.useCounts.get(trigger.id) ?? 0)}
            leading={<TriggerTile trigger={trigger} />}
            trailing={stat && !isNarrow ? <SignalBadge stat={stat} /> : undefined}
            onPress={() => router.navigate(getTriggerDetailsHref(trigger.id))}
          >
            {stat && isNarrow && <SignalBadge stat={stat} layout="inline" />}
            <View className="flex-row flex-wrap gap-1">
              {isLocked && <Tag label="Locked" tone="slate" glyph={Lock} />}
              <SyncTag recordId={trigger.id} />
            </View>
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
