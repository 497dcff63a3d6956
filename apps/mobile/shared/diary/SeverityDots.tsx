import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SEVERITIES } from '@/domain/symptoms';
import type { ColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

interface SeverityDotsProps {
  severity: number;
  color?: ColorName;
}

/** Decorative: show the severity's label beside it. */
export function SeverityDots({ severity, color = 'rose' }: SeverityDotsProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden className="flex-row gap-0.5">
      {SEVERITIES.map((level) => (
        <View
          key={level}
          className="h-[7px] w-[7px] rounded-full"
          style={{ backgroundColor: level <= severity ? colors[color] : colors.border }}
        />
      ))}
    </View>
  );
}
