import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { Glyph } from '@/shared/icons/types';
import type { ColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'onPrimary' },
  secondary: { className: 'border-border bg-surface', color: 'text' },
  destructive: { className: 'border-roseSoft bg-roseSoft', color: 'rose' },
  text: { className: 'border-transparent bg-transparent', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  glyph?: Glyph;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  glyph,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={twMerge(
        'flex-row items-center justify-center gap-2 rounded-full border py-2 active:opacity-70',
        size === 'regular' ? 'min-h-[52px] px-5' : 'min-h-11 px-4',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {glyph && !isLoading && <Icon glyph={glyph} color={color} size={18} />}
      <AppText
        variant={size === 'regular' ? 'section' : 'control'}
        weight={variant === 'secondary' ? 'semibold' : 'bold'}
        color={color}
        numberOfLines={2}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
