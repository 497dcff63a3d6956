import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { MASCOT_COLORS } from './mascotColors';

const { ink, milk, mouth, accent, glass, leaf, lilac } = MASCOT_COLORS;

const smilingEyes = <Path d="M86 151Q96 140 106 151M134 151Q144 140 154 151" stroke={ink} />;
const openMouth = (
  <Path d="M109 166Q120 184 131 166Z" fill={mouth} stroke={ink} strokeWidth={4.5} />
);
const openEyes = (
  <>
    <Circle cx={96} cy={150} r={6.5} fill={ink} />
    <Circle cx={144} cy={150} r={6.5} fill={ink} />
  </>
);

/** The face and props of each pose, on the body's 240-point grid. */
export const POSES = {
  welcome: (
    <>
      {smilingEyes}
      {openMouth}
      <Path d="M201 84C186 74 190 60 201 67C212 60 216 74 201 84Z" fill={accent} />
      <Path d="M42 98L31 90M52 82L46 70" stroke={accent} />
    </>
  ),
  search: (
    <>
      <Circle cx={96} cy={150} r={6.5} fill={ink} />
      <Circle cx={146} cy={148} r={25} fill={glass} stroke={ink} />
      <Circle cx={146} cy={149} r={10} fill={ink} />
      <Circle cx={150} cy={145} r={3} fill={milk} />
      <Path d="M166 168L194 198" stroke={ink} strokeWidth={15} />
      <Path d="M168 170L194 198" stroke={accent} strokeWidth={6} />
      <Path d="M106 174Q114 181 123 176" stroke={ink} />
    </>
  ),
  asleep: (
    <>
      <Path
        d="M86 148Q96 158 106 148M134 148Q144 158 154 148M114 174Q120 178 126 174"
        stroke={ink}
      />
      <Path d="M180 82H194L180 97H194M198 48H217L198 68H217" stroke={lilac} />
    </>
  ),
  camera: (
    <>
      {smilingEyes}
      <Path d="M106 170L110 162H130L134 170" fill={ink} stroke={ink} />
      <Rect x={86} y={169} width={68} height={46} rx={11} fill={accent} stroke={ink} />
      <Circle cx={120} cy={192} r={13} fill={glass} stroke={ink} />
      <Path d="M198 66V90M186 78H210M40 92V106M33 99H47" stroke={accent} />
    </>
  ),
  celebrating: (
    <>
      {smilingEyes}
      {openMouth}
      <Path d="M46 88L36 76M192 70L202 56" stroke={accent} strokeWidth={6} />
      <Path d="M74 58L70 42M204 112L218 106" stroke={leaf} strokeWidth={6} />
      <Circle cx={28} cy={122} r={5.5} fill={lilac} />
      <Circle cx={168} cy={44} r={5.5} fill={mouth} />
      <Circle cx={214} cy={148} r={4.5} fill={lilac} />
    </>
  ),
  offline: (
    <>
      {openEyes}
      <Path d="M111 174H129" stroke={ink} />
      <Path
        d="M178 88A12 12 0 0 1 178 64A18 18 0 0 1 212 68A10 10 0 0 1 211 88Z"
        fill={glass}
        stroke={ink}
        strokeWidth={4.5}
      />
      <Path d="M178 52L210 97" stroke={accent} />
    </>
  ),
  caring: (
    <>
      {openEyes}
      <Path d="M111 171Q120 178 129 171" stroke={ink} />
      <Path d="M201 84C186 74 190 60 201 67C212 60 216 74 201 84Z" fill={mouth} />
    </>
  ),
  worried: (
    <>
      {openEyes}
      <Path d="M85 135L102 129M155 135L138 129M111 176Q120 170 129 176" stroke={ink} />
    </>
  ),
} satisfies Record<string, ReactNode>;

export type MascotPose = keyof typeof POSES;
