import type { ComponentType } from 'react';

export interface GlyphProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A Lucide icon, or one of ours drawn on the same 24-point grid. */
export type Glyph = ComponentType<GlyphProps>;
