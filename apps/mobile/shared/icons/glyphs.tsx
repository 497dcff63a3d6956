import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { GlyphProps } from './types';

interface StrokeGlyphProps extends GlyphProps {
  path: string;
}

function StrokeGlyph({ path, size, color, strokeWidth }: StrokeGlyphProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d={path}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const BABY_BOTTLE_PATH =
  'M9 8c0-1.5 1.5-2 1.5-3.2V3.5a1.5 1.5 0 0 1 3 0v1.3C13.5 6 15 6.5 15 8M7 8h10v3H7zM7.5 11v8.5A2.5 2.5 0 0 0 10 22h4a2.5 2.5 0 0 0 2.5-2.5V11M7.5 15H11M7.5 18H10';
const PEANUT_PATH =
  'M11.5 6.5a5 5 0 1 1 6 6c-2.6.6-4.4 2.4-5 5a5 5 0 1 1-6-6c2.6-.6 4.4-2.4 5-5zM16.5 7.5h.01M7.5 16.5h.01M12 12h.01';
const SEEDS_PATH =
  'M12 2c1.5 2 2.5 3.7 2.5 5.3a2.5 2.5 0 0 1-5 0C9.5 5.7 10.5 4 12 2zM6 13c1.5 2 2.5 3.7 2.5 5.3a2.5 2.5 0 0 1-5 0C3.5 16.7 4.5 15 6 13zM18 13c1.5 2 2.5 3.7 2.5 5.3a2.5 2.5 0 0 1-5 0c0-1.6 1-3.3 2.5-5.3z';

export function BabyBottle(props: GlyphProps): ReactNode {
  return <StrokeGlyph path={BABY_BOTTLE_PATH} {...props} />;
}

export function Peanut(props: GlyphProps): ReactNode {
  return <StrokeGlyph path={PEANUT_PATH} {...props} />;
}

export function Seeds(props: GlyphProps): ReactNode {
  return <StrokeGlyph path={SEEDS_PATH} {...props} />;
}
