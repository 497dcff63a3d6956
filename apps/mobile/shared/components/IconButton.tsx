import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Glyph } from '@/shared/icons/types';
import type { ColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

import { Icon } from './Icon';

interface IconButtonProps {
  glyph: Glyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName | 'none';
}

export function IconButton({
  glyph,
  label,
  onPress,
  color,
  fill = 'muted',
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-full active:opacity-60"
      style={{ backgroundColor: fill === 'none' ? 'transparent' : colors[fill] }}
    >
      <Icon glyph={glyph} color={color} />
    </Pressable>
  );
}
