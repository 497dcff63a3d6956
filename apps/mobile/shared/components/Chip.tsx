import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { Glyph } from '@/shared/icons/types';
import type { ColorName } from '@/shared/theme/palettes';

import { AppText } from './AppText';
import { Icon } from './Icon';

const APPEARANCES = {
  filled: { className: 'border-muted bg-muted', color: 'text' },
  dashed: { className: 'border-dashed border-border', color: 'textMuted' },
  selected: { className: 'border-primary bg-primarySoft', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for a toggle, `button` for an action. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** `dashed` marks a chip that adds something. */
  variant?: 'filled' | 'dashed';
  glyph?: Glyph;
  trailingGlyph?: Glyph;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  variant = 'filled',
  glyph,
  trailingGlyph,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { className, color } = APPEARANCES[isSelected ? 'selected' : variant];
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={twMerge(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border-[1.5px] px-3 active:opacity-60',
        className,
      )}
    >
      {glyph && <Icon glyph={glyph} color={color} size={16} />}
      <AppText variant="control" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
      {trailingGlyph && <Icon glyph={trailingGlyph} color={color} size={16} />}
    </Pressable>
  );
}

interface ChipGroupProps {
  children: ReactNode;
}

export function ChipGroup({ children }: ChipGroupProps): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
