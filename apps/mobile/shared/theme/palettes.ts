import type { Tone } from '@/domain/records';

import colors from './colors.json';

export type ThemeName = keyof typeof colors;
export type ColorName = keyof typeof colors.light;
export type Palette = Record<ColorName, string>;

export const PALETTES: Record<ThemeName, Palette> = colors;

/** The fill on which text and icons of `tone` are legible. */
export function getSoftColorName(tone: Tone): ColorName {
  return `${tone}Soft`;
}
