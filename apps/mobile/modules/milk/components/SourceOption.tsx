import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { SelectionMark } from '@/shared/components/SelectionMark';

interface SourceOptionProps {
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function SourceOption({ isSelected, onPress, children }: SourceOptionProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={twMerge(
        'flex-row items-center gap-2 rounded-card border-[1.5px] p-3 active:opacity-70',
        isSelected ? 'border-primary' : 'border-border',
      )}
    >
      {children}
      <SelectionMark shape="radio" isSelected={isSelected} />
    </Pressable>
  );
}
