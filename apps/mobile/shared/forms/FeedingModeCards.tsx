import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { FEEDING_MODES, type FeedingMode, type Tone } from '@/domain/records';
import { AppText } from '@/shared/components/AppText';
import { IconTile } from '@/shared/components/IconTile';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';
import { FEEDING_MODE_LABELS } from '@/shared/diary/labels';
import type { Glyph } from '@/shared/icons/types';

const OPTIONS: Record<FeedingMode, { glyph: Glyph; tone: Tone; description: string }> = {
  nursing: { ...ENTRY_TYPES.nursingFeeds, description: 'Feeds at the breast' },
  pumping: { ...ENTRY_TYPES.milkBatches, description: 'Only bottles of your pumped milk' },
  both: { glyph: HeartHandshake, tone: 'amber', description: 'Some of each' },
};

interface FeedingModeCardsProps {
  value: FeedingMode | null;
  onChange: (mode: FeedingMode) => void;
}

export function FeedingModeCards({ value, onChange }: FeedingModeCardsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Feeding mode" className="gap-2.5">
      {FEEDING_MODES.map((mode) => (
        <Pressable
          key={mode}
          role="radio"
          aria-label={FEEDING_MODE_LABELS[mode]}
          accessibilityHint={OPTIONS[mode].description}
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          className={twMerge(
            'flex-row items-center gap-3 rounded-card border-[1.5px] p-4 active:opacity-70',
            mode === value ? 'border-primary bg-primarySoft' : 'border-border bg-surface',
          )}
        >
          <IconTile glyph={OPTIONS[mode].glyph} tone={OPTIONS[mode].tone} size={48} />
          <View className="flex-1 gap-0.5">
            <AppText variant="section">{FEEDING_MODE_LABELS[mode]}</AppText>
            <AppText variant="secondary">{OPTIONS[mode].description}</AppText>
          </View>
          <SelectionMark shape="radio" isSelected={mode === value} />
        </Pressable>
      ))}
    </View>
  );
}
