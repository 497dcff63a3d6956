import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { FONT_FAMILIES, type FontWeight } from '@/shared/theme/fonts';
import type { ColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

interface VariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  color: ColorName;
}

const VARIANTS = {
  title: { fontSize: 28, lineHeight: 35, weight: 'bold', color: 'text' },
  heading: { fontSize: 20, lineHeight: 28, weight: 'bold', color: 'text' },
  section: { fontSize: 16, lineHeight: 22, weight: 'bold', color: 'text' },
  label: { fontSize: 16, lineHeight: 22, weight: 'semibold', color: 'text' },
  body: { fontSize: 16, lineHeight: 23, weight: 'medium', color: 'text' },
  control: { fontSize: 15, lineHeight: 20, weight: 'semibold', color: 'text' },
  secondary: { fontSize: 13, lineHeight: 18, weight: 'medium', color: 'textMuted' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'semibold', color: 'textMuted' },
} satisfies Record<string, VariantStyle>;

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  weight?: FontWeight;
}

export function AppText({
  variant = 'body',
  color,
  weight,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  const defaults = VARIANTS[variant];
  const textStyle = {
    fontSize: defaults.fontSize,
    lineHeight: defaults.lineHeight,
    fontFamily: FONT_FAMILIES[weight ?? defaults.weight],
    color: colors[color ?? defaults.color],
  };
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...props} />;
}
