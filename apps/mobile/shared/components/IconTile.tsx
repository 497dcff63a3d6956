import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/domain/records';
import type { Glyph } from '@/shared/icons/types';
import { getSoftColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

import { Icon } from './Icon';

interface IconTileProps {
  glyph: Glyph;
  tone: Tone;
  size?: number;
}

export function IconTile({ glyph, tone, size = 44 }: IconTileProps): ReactNode {
  const backgroundColor = useColors()[getSoftColorName(tone)];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 3, backgroundColor }}
    >
      <Icon glyph={glyph} color={tone} size={Math.round(size / 2)} />
    </View>
  );
}
