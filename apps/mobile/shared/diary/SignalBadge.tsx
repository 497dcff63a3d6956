import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/domain/records';
import type { Signal, TriggerStat } from '@/domain/signals';
import { AppText } from '@/shared/components/AppText';
import { Tag } from '@/shared/components/Tag';

import { getSignalText } from './signalText';

/** Low is gray, because green would read as safe. */
export const SIGNAL_TONES: Record<Signal, Tone> = {
  insufficient: 'slate',
  low: 'slate',
  moderate: 'amber',
  high: 'rose',
};

function getLevelVariant({ signal, evidence }: TriggerStat): 'soft' | 'filled' | 'outlined' {
  if (signal === 'insufficient') return 'outlined';
  if (evidence === 'strong') return 'filled';
  return signal === 'low' && evidence === 'weak' ? 'soft' : 'outlined';
}

interface SignalBadgeProps {
  stat: TriggerStat;
  /** `stacked` fits the trailing edge of a row; `inline` puts the evidence beside the level. */
  layout?: 'stacked' | 'inline';
}

/** A signal level, always together with its evidence. Only a featured signal shows its rate. */
export function SignalBadge({ stat, layout = 'stacked' }: SignalBadgeProps): ReactNode {
  const { level, evidence, rate } = getSignalText(stat);
  const tone = SIGNAL_TONES[stat.signal];
  if (layout === 'inline') {
    return (
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label={level} tone={tone} variant={getLevelVariant(stat)} />
        <Tag label={evidence} tone={stat.isFeatured ? tone : 'slate'} />
      </View>
    );
  }
  return (
    <View className="items-end gap-1">
      <Tag
        label={stat.isFeatured && rate ? `${level} · ${rate}` : level}
        tone={tone}
        variant={getLevelVariant(stat)}
      />
      <AppText variant="caption" weight="medium">
        {evidence}
      </AppText>
    </View>
  );
}
