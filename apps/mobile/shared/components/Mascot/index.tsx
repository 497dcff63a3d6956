import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { MASCOT_COLORS } from './mascotColors';
import { POSES, type MascotPose } from './poses';

export type { MascotPose };

const BODY_PATH =
  'M131 34C136 76 188 102 188 152C188 191 158 214 120 214C82 214 52 191 52 152C52 100 100 62 131 34Z';
const SHADE_PATH =
  'M170 106C180 118 188 133 188 152C188 191 158 214 120 214C98 214 79 206 67 193C120 213 188 180 170 106Z';

interface MascotProps {
  pose: MascotPose;
  size: number;
}

export function Mascot({ pose, size }: MascotProps): ReactNode {
  const { milk, shade, ink, cheek } = MASCOT_COLORS;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 240 240">
        <G fill="none" strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
          <Ellipse cx={120} cy={218} rx={62} ry={9} fill="black" opacity={0.12} />
          <Path d={BODY_PATH} fill={milk} />
          <Path d={SHADE_PATH} fill={shade} />
          <Path d={BODY_PATH} stroke={ink} />
          <Path d="M74 124C79 110 88 97 98 86" stroke={shade} strokeWidth={7} />
          <Ellipse cx={82} cy={167} rx={11} ry={7.5} fill={cheek} />
          <Ellipse cx={158} cy={167} rx={11} ry={7.5} fill={cheek} />
          {POSES[pose]}
        </G>
      </Svg>
    </View>
  );
}

/** The mascot on a soft disc, for empty states and sheets. */
export function MascotDisc({ pose, size }: MascotProps): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full bg-primarySoft"
      style={{ width: size, height: size }}
    >
      <Mascot pose={pose} size={size * 0.86} />
    </View>
  );
}
