import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ProgressBar } from '@/shared/components/ProgressBar';
import type { ColorName } from '@/shared/theme/palettes';

interface LabeledBarProps {
  label: string;
  value: string;
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
}

export function LabeledBar({ label, value, fraction, color }: LabeledBarProps): ReactNode {
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row items-end justify-between gap-3">
        <AppText variant="control" weight="medium" className="shrink">
          {label}
        </AppText>
        <AppText variant="control" className="shrink-0">
          {value}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} color={color} />
    </View>
  );
}
