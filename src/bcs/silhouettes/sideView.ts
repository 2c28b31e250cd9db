import { createFace } from './face';
import {
  createSplinePath,
  createTaperedPaths,
  getFatness,
  getRibOpacity,
  getSpineOpacity,
  getStripeOpacity,
  interpolateLandmarks,
  type Drawing,
  type Point,
  type Shape,
} from './geometry';
import { BACK_STRIPES, FAT_PAD_FOLD, FORELEG, HIND_LEG, TORSO, UNDERSIDE } from './sideLandmarks';

const HIP_Y = 165;
const FAR_LEG_LIFT = 3;
const FAR_THIGH_TOP: Point = [270, 135];

const TAIL_RINGS = 'M309 112L319 142M324 102L346 126M326 86L358 92M326 66L358 65M328 40L358 48M342 18L360 36';
const FORELEG_BARS = 'M88 210Q104 210 122 214Q104 220 88 217ZM90 226Q104 226 118 230Q104 235 90 232Z';
const THIGH_BARS =
  'M322 158Q292 164 262 158Q290 173 322 168ZM322 180Q288 185 256 178Q286 194 322 189ZM316 201Q290 205 264 200Q288 213 316 209Z';
const SOCKS = 'M80 262Q104 274 130 262V292H80ZM262 260Q292 276 314 262V292H262Z';
const TOES = 'M93 282q-2 3-1 6M101 282q-2 3-1 6M277 282q-2 3-1 6M285 282q-2 3-1 6';

// prettier-ignore
const RIBS: Point[][] = [
  [[141, 143], [147, 166], [144, 189]],
  [[153, 141], [160, 164], [157, 187]],
  [[165, 141], [173, 162], [171, 182]],
  [[177, 141], [185, 158], [184, 175]],
  [[189, 141], [196, 153], [196, 166]],
];

// prettier-ignore
const SHOULDER_AND_HIP: Point[][] = [
  [[122, 124], [131, 137], [125, 160]],
  [[116, 130], [105, 143], [100, 162]],
  [[257, 136], [265, 126], [279, 130]],
];

const VERTEBRAE = [168, 181, 194, 207, 220, 233].map((x, index): Point[] => {
  const y = 134 - index * 0.7;
  return [
    [x - 5, y],
    [x, y - 3],
    [x + 5, y],
  ];
});

/** Shears a near leg about the height of the hip, and lifts it to suggest depth. */
function offsetLeg(nearLeg: Point[], shear: number, offsetX: number): Point[] {
  return nearLeg.map(([x, y]) => [x + offsetX + shear * (y - HIP_Y), y - FAR_LEG_LIFT]);
}

function createFarLeg(points: Point[]): Shape {
  return { path: createSplinePath(points), fill: 'shade', stroke: 'outline' };
}

function createNearLeg(points: Point[], bars: string): Shape {
  return {
    path: createSplinePath(points),
    fill: 'coat',
    stroke: 'outline',
    markings: [
      { path: bars, fill: 'stripe' },
      { path: SOCKS, fill: 'cream' },
    ],
  };
}

function createTorso(score: number): Shape {
  const stripes = BACK_STRIPES.map((stripe) => interpolateLandmarks(stripe, score));
  const fold = interpolateLandmarks(FAT_PAD_FOLD, score);
  return {
    path: createSplinePath(interpolateLandmarks(TORSO, score)),
    fill: 'coat',
    stroke: 'outline',
    markings: [
      { path: createSplinePath(interpolateLandmarks(UNDERSIDE, score)), fill: 'cream' },
      { path: createTaperedPaths(stripes, 10), fill: 'stripe', opacity: getStripeOpacity(score) },
      { path: TAIL_RINGS, stroke: 'stripe', strokeWidth: 8 },
      { path: createTaperedPaths([fold], 2.4), fill: 'outline', opacity: getFatness(score) },
    ],
  };
}

/** Returns the standing cat seen from its left side, in back-to-front order. */
export function createSideView(score: number): Drawing {
  const foreleg = interpolateLandmarks(FORELEG, score);
  const hindLeg = interpolateLandmarks(HIND_LEG, score);
  return {
    viewBox: { x: 8, y: 0, width: 372, height: 300 },
    shapes: [
      createFarLeg(offsetLeg(foreleg, 0.24, 12)),
      createFarLeg([FAR_THIGH_TOP, ...offsetLeg(hindLeg.slice(1, -2), -0.28, -10)]),
      createTorso(score),
      createNearLeg(foreleg, FORELEG_BARS),
      createNearLeg(hindLeg, THIGH_BARS),
      { path: TOES, stroke: 'outline', strokeWidth: 1.5 },
      {
        path: createTaperedPaths([...RIBS, ...SHOULDER_AND_HIP], 2.6),
        fill: 'outline',
        opacity: getRibOpacity(score),
      },
      { path: createTaperedPaths(VERTEBRAE, 2.6), fill: 'outline', opacity: getSpineOpacity(score) },
      ...createFace(score).map((shape) => ({ ...shape, transform: 'translate(66 88) rotate(-4)' })),
    ],
  };
}
