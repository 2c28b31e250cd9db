import { Circle, G, Path } from 'react-native-svg';

import { CLOSED_EYES_PATH, FACE_PATHS, FACE_SIZE, MOUTH_PATH } from './catFacePaths';
import { COATS, FACE_COLORS, type Coat } from './illustrationColors';
import { Stroke } from './Stroke';

export type Expression = 'alert' | 'content' | 'surprised';

type CatHeadProps = {
  /** The centre of the head. */
  x: number;
  y: number;
  scale?: number;
  tiltDegrees?: number;
  coat?: Coat;
  expression?: Expression;
};

const BASE_SCALE = 0.76;
const MUZZLE_PATH =
  'M50 57C45 57 43 63 37 67C31 71 29 80 33 88Q41 90 50 90Q59 90 67 88C71 80 69 71 63 67C57 63 55 57 50 57Z';
const WHISKERS_PATH = 'M25 71Q10 69 -3 72M26 76Q13 77 2 83M75 71Q90 69 103 72M74 76Q87 77 98 83';

export function CatHead({
  x,
  y,
  scale = 1,
  tiltDegrees = 0,
  coat = COATS.ginger,
  expression = 'alert',
}: CatHeadProps) {
  const centerOffset = -FACE_SIZE / 2;
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${tiltDegrees}) scale(${scale * BASE_SCALE}) translate(${centerOffset} ${centerOffset})`}
    >
      <Path d={FACE_PATHS.head} fill={coat.fur} />
      <Path d={FACE_PATHS.innerEars} fill={FACE_COLORS.innerEar} />
      <Path d={FACE_PATHS.foreheadStripes + FACE_PATHS.cheekStripes} fill={coat.stripe} />
      <Path d={MUZZLE_PATH} fill={coat.bib} />
      {expression === 'content' ? (
        <Stroke d={CLOSED_EYES_PATH} color={FACE_COLORS.ink} width={3.4} />
      ) : (
        <>
          <Path d={FACE_PATHS.eyes} fill={FACE_COLORS.ink} />
          <Circle cx={34} cy={55.5} r={1.9} fill={FACE_COLORS.highlight} />
          <Circle cx={70} cy={55.5} r={1.9} fill={FACE_COLORS.highlight} />
        </>
      )}
      {expression === 'surprised' ? (
        <Circle cx={50} cy={77} r={3.2} fill={FACE_COLORS.ink} />
      ) : (
        <Stroke d={MOUTH_PATH} color={FACE_COLORS.ink} width={2.2} />
      )}
      <Path d={FACE_PATHS.nose} fill={FACE_COLORS.nose} />
      <Stroke d={WHISKERS_PATH} color={coat.bib} width={1.5} />
    </G>
  );
}
