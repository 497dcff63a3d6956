import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { BackTagGroup } from '@/domain/backTagging';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { formatCount } from '@/shared/format/quantities';

import { countGroupFoods, type BackTagSelection } from '../hooks/useBackTagging';

const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 40;

interface BackTagRowProps {
  group: BackTagGroup;
  isSelected: boolean;
  onPress: () => void;
}

function BackTagRow({ group, isSelected, onPress }: BackTagRowProps): ReactNode {
  const countText = group.count === 1 ? 'once' : `${group.count}\u00a0times`;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <AppText className="flex-1">
        {group.name} <AppText variant="secondary">{countText}</AppText>
      </AppText>
      <SelectionMark shape="checkbox" isSelected={isSelected} />
    </Pressable>
  );
}

export function BackTagCard({ groups, selectedGroups, toggleGroups }: BackTagSelection): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (groups === null) return null;
  if (groups.length === 0) {
    return (
      <Card variant="filled" className="gap-0.5">
        <AppText variant="section">No past foods to tag</AppText>
        <AppText variant="secondary">A keyword finds foods under other names.</AppText>
      </Card>
    );
  }

  const selection = new Set(selectedGroups);
  const clearedGroups = groups.filter((group) => !selection.has(group));
  return (
    <Card variant="filled" className="gap-0 pb-2">
      <View aria-live="polite" className="gap-0.5 pb-1">
        <AppText role="heading" variant="section">
          Found in {formatCount(countGroupFoods(groups), 'past food')}
        </AppText>
        <AppText variant="secondary">Tag them now and they count right away.</AppText>
      </View>
      {groups.slice(0, rowCount).map((group) => (
        <BackTagRow
          key={group.key}
          group={group}
          isSelected={selection.has(group)}
          onPress={() => toggleGroups([group])}
        />
      ))}
      {groups.length > 2 && (
        <View className="-mx-4 flex-row flex-wrap justify-between">
          <Button
            label={clearedGroups.length > 0 ? 'Select all' : 'Clear all'}
            variant="text"
            size="small"
            onPress={() => toggleGroups(clearedGroups.length > 0 ? clearedGroups : groups)}
          />
          {groups.length > rowCount && (
            <Button
              label={`Show ${Math.min(groups.length - rowCount, PAGE_ROW_COUNT)} more`}
              variant="text"
              size="small"
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
