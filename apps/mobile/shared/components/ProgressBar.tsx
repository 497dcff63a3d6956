import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: state the figures in text beside it. */
export function ProgressBar({ fraction, color = 'primary' }: ProgressBarProps): ReactNode {
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden className="h-2.5 overflow-hidden rounded-full bg-border">
      <View
        className="h-full rounded-full"
        style={{ width: `${fraction * 100}%`, backgroundColor }}
      />
    </View>
  );
}
