import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useCollection } from '@/data';
import type { EntryCollection } from '@/domain/entries';
import type { Timestamp } from '@/domain/records';
import { useSelectedBaby } from '@/modules/babies';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';
import { formatTimeAgo } from '@/shared/format/quantities';
import { useNow } from '@/shared/hooks/useNow';
import { getSoftColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

const SMALL_TILE_COLLECTIONS: EntryCollection[] = [
  'nursingFeeds',
  'milkBatches',
  'bottleFeeds',
  'solidFeeds',
  'otherFactors',
];

interface QuickAddGridProps {
  onSelect: (collection: EntryCollection) => void;
}

interface TileProps extends QuickAddGridProps {
  collection: EntryCollection;
}

interface LargeTileProps extends TileProps {
  lastLoggedAt: Timestamp | undefined;
}

function LargeTile({ collection, lastLoggedAt, onSelect }: LargeTileProps): ReactNode {
  const { label, glyph, tone } = ENTRY_TYPES[collection];
  const backgroundColor = useColors()[getSoftColorName(tone)];
  const now = useNow();
  const timeAgo = lastLoggedAt && formatTimeAgo(lastLoggedAt, now);
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={timeAgo && `Last logged: ${timeAgo}`}
      onPress={() => onSelect(collection)}
      className="min-h-[104px] flex-1 justify-between rounded-card p-4 active:opacity-70"
      style={{ backgroundColor }}
    >
      <View className="flex-row items-center justify-between gap-1">
        <Icon glyph={glyph} color={tone} size={28} />
        <AppText variant="secondary" color={tone} className="shrink text-right">
          {timeAgo}
        </AppText>
      </View>
      <AppText
        variant="section"
        color={tone}
        maxFontSizeMultiplier={1.2}
        style={{ fontSize: 18, lineHeight: 24 }}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

function SmallTile({ collection, onSelect }: TileProps): ReactNode {
  const { label, glyph, tone } = ENTRY_TYPES[collection];
  const backgroundColor = useColors()[getSoftColorName(tone)];
  return (
    <Pressable
      role="button"
      onPress={() => onSelect(collection)}
      className="flex-1 gap-1.5 active:opacity-70"
    >
      <View
        className="h-[60px] items-center justify-center rounded-[18px]"
        style={{ backgroundColor }}
      >
        <Icon glyph={glyph} color={tone} size={24} />
      </View>
      <AppText
        variant="caption"
        color="text"
        maxFontSizeMultiplier={1.2}
        className="-mx-2 text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}

// These two read the diary themselves, so that a save renders one tile and not the whole grid.
function MealTile({ onSelect }: QuickAddGridProps): ReactNode {
  const lastMeal = useCollection('meals').at(-1);
  return <LargeTile collection="meals" lastLoggedAt={lastMeal?.eatenAt} onSelect={onSelect} />;
}

function SymptomTile({ onSelect }: QuickAddGridProps): ReactNode {
  const baby = useSelectedBaby();
  const lastSymptom = useCollection('symptoms').findLast(({ babyId }) => babyId === baby?.id);
  return (
    <LargeTile collection="symptoms" lastLoggedAt={lastSymptom?.startedAt} onSelect={onSelect} />
  );
}

export function QuickAddGrid({ onSelect }: QuickAddGridProps): ReactNode {
  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
        <MealTile onSelect={onSelect} />
        <SymptomTile onSelect={onSelect} />
      </View>
      <View className="flex-row gap-2">
        {SMALL_TILE_COLLECTIONS.map((collection) => (
          <SmallTile key={collection} collection={collection} onSelect={onSelect} />
        ))}
      </View>
    </View>
  );
}
