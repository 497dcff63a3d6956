import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { NURSING_SIDES, type NursingSide } from '@/domain/records';
import { AppText } from '@/shared/components/AppText';
import { Section } from '@/shared/components/Section';
import { NURSING_SIDE_LABELS } from '@/shared/diary/labels';

import type { NursingControl } from '../hooks/useNursingEditor';

interface SideDotProps {
  isFilled: boolean;
}

function SideDot({ isFilled }: SideDotProps): ReactNode {
  return (
    <View
      className={twMerge('h-7 w-7 rounded-full border-2 border-lilac', isFilled && 'bg-lilac')}
    />
  );
}

interface SideOptionProps {
  side: NursingSide;
  isSelected: boolean;
  onPress: () => void;
}

function SideOption({ side, isSelected, onPress }: SideOptionProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={twMerge(
        'min-h-[104px] flex-1 items-center justify-center gap-2.5 rounded-card border-2 py-3 active:opacity-70',
        isSelected ? 'border-lilac bg-lilacSoft' : 'border-muted bg-muted',
      )}
    >
      <View className="flex-row gap-1">
        <SideDot isFilled={side !== 'right'} />
        <SideDot isFilled={side !== 'left'} />
      </View>
      <AppText variant="section" color={isSelected ? 'lilac' : 'text'}>
        {NURSING_SIDE_LABELS[side]}
      </AppText>
    </Pressable>
  );
}

interface SideFieldProps {
  control: NursingControl;
}

export function SideField({ control }: SideFieldProps): ReactNode {
  const { field } = useController({ control, name: 'side' });
  return (
    <Section title="Which side?">
      <View role="radiogroup" aria-label="Side" className="flex-row gap-2">
        {NURSING_SIDES.map((side) => (
          <SideOption
            key={side}
            side={side}
            isSelected={side === field.value}
            onPress={() => field.onChange(side)}
          />
        ))}
      </View>
    </Section>
  );
}
