import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './Icon';

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
}

/** The visual state of a row that has the role `checkbox` or `radio`. */
export function SelectionMark({ shape, isSelected }: SelectionMarkProps): ReactNode {
  return (
    <View
      className={twMerge(
        'h-6 w-6 items-center justify-center border-[1.5px]',
        shape === 'radio' ? 'rounded-full' : 'rounded-lg',
        isSelected ? 'border-primary bg-primary' : 'border-textMuted',
      )}
    >
      {isSelected && <Icon glyph={Check} color="onPrimary" size={15} />}
    </View>
  );
}
