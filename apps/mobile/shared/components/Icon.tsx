import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Glyph } from '@/shared/icons/types';
import type { ColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

// An SVG is the costliest part of most controls, and its props rarely change.
export const Icon = memo(function Icon({
  glyph: GlyphComponent,
  size = 20,
  color = 'text',
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent size={size} color={colors[color]} strokeWidth={2} />
    </View>
  );
});
