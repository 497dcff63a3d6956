import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useAppData, useCollection } from '@/data';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Sheet } from '@/shared/components/Sheet';

import { useSelectedBaby } from '../hooks/useSelectedBaby';
import { BabyAvatar } from './BabyAvatar';

/** On a narrower screen the avatar leaves too few letters to tell twins apart. */
const AVATAR_MIN_WINDOW_WIDTH_PX = 360;

/** Names the selected baby, and switches between babies when there are several. */
export function BabySwitcher(): ReactNode {
  const { preferences } = useAppData();
  const babies = useCollection('babies');
  const selectedBaby = useSelectedBaby();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasAvatar = useWindowDimensions().width >= AVATAR_MIN_WINDOW_WIDTH_PX;
  if (!selectedBaby) return null;

  const canSwitch = babies.length > 1;
  const selectBaby = (selectedBabyId: string): void => {
    setIsSheetOpen(false);
    void preferences.update({ selectedBabyId });
  };

  return (
    <>
      <Pressable
        role={canSwitch ? 'button' : undefined}
        aria-label={canSwitch ? `Switch baby, now ${selectedBaby.name}` : undefined}
        disabled={!canSwitch}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 max-w-[45%] flex-row items-center gap-2 rounded-full bg-surface px-3.5 active:opacity-60"
      >
        {hasAvatar && (
          <View className="-ml-2">
            <BabyAvatar name={selectedBaby.name} size={32} />
          </View>
        )}
        <AppText variant="label" numberOfLines={1} className="shrink">
          {selectedBaby.name}
        </AppText>
        {canSwitch && <Icon glyph={ChevronDown} size={16} />}
      </Pressable>
      {isSheetOpen && (
        <Sheet title="Switch baby" onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {babies.map((baby) => (
              <ListRow
                key={baby.id}
                role="radio"
                title={baby.name}
                isSelected={baby === selectedBaby}
                leading={<BabyAvatar name={baby.name} />}
                onPress={() => selectBaby(baby.id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
