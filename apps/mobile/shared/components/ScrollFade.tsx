import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { useColors } from '@/shared/theme/ThemeScope';

/** Below this height the view is opaque. */
const MAX_FADE_HEIGHT_PX = 48;

interface ScrollFadeProps {
  height: number;
  /** The distance from the parent's bottom edge. */
  bottom: number | '100%';
}

/** Fades scrolling content out before it passes under a bar. Touches pass through it. */
export function ScrollFade({ height, bottom }: ScrollFadeProps): ReactNode {
  const { surface } = useColors();
  return (
    <LinearGradient
      colors={[`${surface}00`, surface]}
      locations={[0, Math.min(1, MAX_FADE_HEIGHT_PX / height)]}
      pointerEvents="none"
      style={{ position: 'absolute', left: 0, right: 0, bottom, height }}
    />
  );
}
