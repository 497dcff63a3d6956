import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/domain/records';
import type { Glyph } from '@/shared/icons/types';
import { getSoftColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface TagProps {
  label: string;
  tone: Tone;
  variant?: 'soft' | 'filled' | 'outlined';
  glyph?: Glyph;
}

/** A small label that cannot be pressed. */
export function Tag({ label, tone, variant = 'soft', glyph }: TagProps): ReactNode {
  const colors = useColors();
  const softColor = colors[getSoftColorName(tone)];
  const backgroundColor = { soft: softColor, filled: colors[tone], outlined: 'transparent' }[
    variant
  ];
  const borderColor = variant === 'soft' ? softColor : colors[tone];
  const color = variant === 'filled' ? 'surface' : tone;
  return (
    <View
      className="min-h-6 max-w-full flex-row items-center gap-1 rounded-full border px-2"
      style={{ backgroundColor, borderColor }}
    >
      {glyph && <Icon glyph={glyph} color={color} size={13} />}
      <AppText variant="caption" weight="bold" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
