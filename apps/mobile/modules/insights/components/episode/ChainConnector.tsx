import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChainEntry } from '@/domain/signals';
import { AppText } from '@/shared/components/AppText';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';
import { useColors } from '@/shared/theme/ThemeScope';

import { formatTimeBetween } from '../../text/phrases';

interface ChainConnectorProps {
  source: ChainEntry;
  target: ChainEntry;
}

/** Drops that lead from one node's color to the next one's, beside the time between them. */
export function ChainConnector({ source, target }: ChainConnectorProps): ReactNode {
  const colors = useColors();
  const sourceColor = colors[ENTRY_TYPES[source.collection].tone];
  const targetColor = colors[ENTRY_TYPES[target.collection].tone];
  const isFeedMissing = source.collection === 'meals' && target.collection === 'symptoms';
  return (
    <View className="flex-row items-center gap-3 px-3 py-1">
      <View aria-hidden className="w-11 items-center gap-0.5">
        <Droplet size={7} color={sourceColor} fill={sourceColor} opacity={0.45} />
        <Droplet size={10} color={targetColor} fill={targetColor} opacity={0.55} />
        <Droplet size={13} color={targetColor} fill={targetColor} />
      </View>
      <View className="flex-1">
        <AppText variant="control" color="textMuted">
          {formatTimeBetween(source.occurredAt, target.occurredAt)}
        </AppText>
        {isFeedMissing && <AppText variant="secondary">No nursing logged for this meal</AppText>}
      </View>
    </View>
  );
}
