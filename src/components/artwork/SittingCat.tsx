import { G, Path } from 'react-native-svg';

import { CatHead, type Expression } from './CatHead';
import { COATS, type Coat } from './illustrationColors';
import { Stroke } from './Stroke';

type SittingCatProps = {
  /** The point on the ground between the front paws. */
  x: number;
  y: number;
  scale?: number;
  coat?: Coat;
  expression?: Expression;
  headTiltDegrees?: number;
  tailSide?: 'left' | 'right' | 'hidden';
};

const TAIL_PATH = 'M30 -9C52 -7 63 -18 59 -34C56 -46 54 -56 63 -63';
const BODY_PATH =
  'M-23 -72C-27 -56 -41 -44 -41 -22C-41 -8 -34 0 -22 0H22C34 0 41 -8 41 -22C41 -44 27 -56 23 -72Z';
const BIB_PATH = 'M-15 -62C-16 -48 -8 -37 0 -31C8 -37 16 -48 15 -62Z';
const LEG_LINES_PATH = 'M-20 -31Q-19 -17 -16.5 -7M20 -31Q19 -17 16.5 -7M0 -23V-5';

/** The flank stripes, hind paw and front paw of one side; the other side mirrors it. */
function BodySide({ coat }: { coat: Coat }) {
  return (
    <>
      <Path
        d="M32.2 -52Q27 -50 23.5 -45.5Q29.5 -45 35 -47ZM38 -40.5Q31.5 -38.5 27.5 -33.5Q34 -33 39.7 -35ZM40.9 -27.5Q34 -26 29.5 -21Q35.5 -20 41 -21.8Z"
        fill={coat.stripe}
      />
      <Path d="M19 0V-2C19 -10 37 -11 37 -3Q37 0 33 0Z" fill={coat.bib} />
      <Path d="M0.8 -3C0.8 -13 17.5 -13 17.5 -3Q17.5 0 14 0H4Q0.8 0 0.8 -3Z" fill={coat.bib} />
      <Stroke d="M6.5 -3.5V-0.7M11.8 -3.5V-0.7" color={coat.fur} width={1.2} />
    </>
  );
}

export function SittingCat({
  x,
  y,
  scale = 1,
  coat = COATS.ginger,
  expression,
  headTiltDegrees,
  tailSide = 'right',
}: SittingCatProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      {tailSide !== 'hidden' && (
        <G transform={`scale(${tailSide === 'right' ? 1 : -1} 1)`}>
          <Stroke d={TAIL_PATH} color={coat.fur} width={12} />
          <Path
            d={TAIL_PATH}
            fill="none"
            stroke={coat.stripe}
            strokeWidth={12}
            strokeDasharray={[0, 22, 5, 8, 5, 8, 5, 8, 5, 99]}
          />
        </G>
      )}
      <Path d={BODY_PATH} fill={coat.fur} />
      <Path d={BIB_PATH} fill={coat.bib} />
      <Stroke d={LEG_LINES_PATH} color={coat.stripe} width={1.8} />
      <BodySide coat={coat} />
      <G transform="scale(-1 1)">
        <BodySide coat={coat} />
      </G>
      <Path d="M-26.5 -62Q0 -46 26.5 -62L23 -72H-23Z" fill={coat.stripe} opacity={0.22} />
      <CatHead x={0} y={-87} coat={coat} expression={expression} tiltDegrees={headTiltDegrees} />
    </G>
  );
}
