import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePreferences } from '@/data';
import { formatVolume } from '@/domain/volume';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Mascot } from '@/shared/components/Mascot';
import { formatCount } from '@/shared/format/quantities';

import type { InventoryFilter } from '../hooks/useMilkInventory';
import { TRANSFER_WINDOW_TEXT } from '../milkText';

const FILTER_OPTIONS: { value: InventoryFilter; label: string }[] = [
  { value: 'unfinished', label: 'In stash' },
  { value: 'finished', label: 'Used or discarded' },
];

interface InventoryHeaderProps {
  totalRemainingMl: number;
  unfinishedCount: number;
  filter: InventoryFilter;
  onFilterChange: (filter: InventoryFilter) => void;
}

export function InventoryHeader({
  totalRemainingMl,
  unfinishedCount,
  filter,
  onFilterChange,
}: InventoryHeaderProps): ReactNode {
  const { volumeUnit } = usePreferences();
  return (
    <View className="gap-3 px-4 pb-3 pt-2">
      <Card variant="filled" className="flex-row items-center bg-blueSoft py-3">
        <View className="flex-1">
          <AppText variant="title" color="blue" maxFontSizeMultiplier={1.2}>
            {formatVolume(totalRemainingMl, volumeUnit)}
          </AppText>
          <AppText variant="control" color="blue">
            in {formatCount(unfinishedCount, 'bag')}
          </AppText>
        </View>
        <Mascot pose="welcome" size={80} />
      </Card>
      <ChipGroup>
        {FILTER_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === filter}
            onPress={() => onFilterChange(value)}
          />
        ))}
      </ChipGroup>
      <AppText variant="secondary">
        Tags show what you logged eating {TRANSFER_WINDOW_TEXT}. Anything you didn’t log or tag
        won’t show.
      </AppText>
    </View>
  );
}
