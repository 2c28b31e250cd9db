import {
  createSplinePath,
  createSymmetricPath,
  createTaperedPaths,
  getRibOpacity,
  getSpineOpacity,
  getStripeOpacity,
  interpolateLandmarks,
  mirrorPoints,
  type Drawing,
  type Landmark,
  type Point,
  type Shape,
} from './geometry';

/** The right half of the torso, from the neck to the tail base. */
const TORSO: Landmark[] = [
  [18, 50, -4, 0, 7, 0],
  [20, 68, -6, 0, 10, 0], // Neck
  [28, 86, -7, 0, 12, 0], // Shoulder
  [30, 104, -8, 0, 17, 0],
  [32, 125, -7, 0, 22, 0], // Ribs
  [29, 147, -9, -2, 29, 0],
  [24, 168, -14, -2, 35, 0], // Waist
  [27, 186, -13, 0, 29, 0],
  [32, 205, -9, -1, 18, 0], // Hip
  [27, 224, -8, -1, 11, 1],
  [12, 237, -3, -2, 4, 4],
  [7, 247, -1, -2, 1, 2],
];

// prettier-ignore
const TAIL: Point[] = [
  [7, 262], [14, 277], [28, 283], [41, 279], [47, 272], [53, 271], [54, 278],
  [46, 289], [27, 295], [5, 286], [-6, 265],
];

/** The right half of the head, from the nape, which stays open to merge with the neck, to the muzzle. */
const HEAD: Landmark[] = [
  [12, 67, -2, 0, 3, 0],
  [23, 60, -2, -1, 4, 1],
  [28, 46, -1, 0, 2, 0], // Cheek
  [24, 31],
  [14, 22],
  [7, 17],
];
const NOSE_TIP: Point = [0, 15];

const RIGHT_FORELEG: Landmark[] = [
  [15, 92, -4, 0, 10, 0],
  [18, 73, -4, 0, 10, 0],
  [23, 67, -4, 0, 10, 0], // Toes
  [30, 68, -4, 0, 10, 0],
  [33, 75, -5, 0, 10, 0],
  [29, 92, -6, 0, 11, 0],
  [24, 110, -7, 0, 14, 0],
];

const RIGHT_HIND_LEG: Landmark[] = [
  [27, 210, -8, 0, 12, 0],
  [30, 234, -6, -1, 8, 2],
  [27, 242, -5, -1, 8, 3], // Hock
  [20, 243, -4, -1, 7, 3],
  [15, 236, -3, -1, 6, 3],
  [14, 220, -4, 0, 6, 0],
];

const SOCKS = 'M-60 60H60V80H-60Z';
const NOSE = 'M-4 15Q0 10 4 15Q0 19-4 15Z';
const WHISKERS = 'M9 19Q20 10 35 8M7 17Q15 8 26 3M-9 19Q-20 10-35 8M-7 17Q-15 8-26 3';
const EARS = 'M9 33Q17 22 28 16Q31 15 31.5 19Q33 34 27.5 47M-9 33Q-17 22-28 16Q-31 15-31.5 19Q-33 34-27.5 47';
const EAR_BACKS =
  'M15 33Q21 26 27 22Q29 32 25 41Q21 35 15 33ZM-15 33Q-21 26-27 22Q-29 32-25 41Q-21 35-15 33Z';
const TAIL_RINGS = 'M-12 255H12M-8 275L12 266M8 294L18 274M32 298L30 276M56 287L40 273';
const VERTEBRAE = `M0 96${'v3m0 7'.repeat(11)}`;

// prettier-ignore
const HEAD_STRIPES: Point[][] = [
  [[0, 28], [0, 50], [0, 76]],
  [[5, 38], [8, 50], [7, 63]],
  [[-5, 38], [-8, 50], [-7, 63]],
];

// prettier-ignore
const RIGHT_BONES: Point[][] = [
  [[7, 98], [9, 87], [16, 83]], // Shoulder blade
  [[6, 107], [14, 109], [20, 116]],
  [[6, 117], [15, 119], [22, 127]],
  [[6, 127], [14, 129], [21, 137]],
  [[6, 137], [12, 139], [17, 146]],
  [[6, 194], [14, 197], [16, 209]], // Hip
];

/** Returns bands that enter from the right flank. They stop short of the spine, unlike ribs. */
function createFlankStripes(torso: Point[]): Point[][] {
  return torso.slice(2, -2).map(([x, y]) => [
    [x * 0.25, y - 2],
    [x, y + 3],
    [x * 1.7, y + 16],
  ]);
}

function addReflections(pointLists: Point[][]): Point[][] {
  return [...pointLists, ...pointLists.map(mirrorPoints)];
}

function createLegs(score: number): Shape {
  const rightLegs = [RIGHT_FORELEG, RIGHT_HIND_LEG].map((leg) => interpolateLandmarks(leg, score));
  return {
    path: addReflections(rightLegs).map(createSplinePath).join(''),
    fill: 'shade',
    stroke: 'outline',
    markings: [{ path: SOCKS, fill: 'cream' }],
  };
}

function createTorso(score: number): Shape {
  const torso = interpolateLandmarks(TORSO, score);
  const stripes = addReflections(createFlankStripes(torso));
  return {
    path: createSymmetricPath(torso, TAIL),
    fill: 'coat',
    stroke: 'outline',
    markings: [
      { path: createTaperedPaths(stripes, 8), fill: 'stripe', opacity: getStripeOpacity(score) },
      { path: TAIL_RINGS, stroke: 'stripe', strokeWidth: 6 },
      {
        path: createTaperedPaths(addReflections(RIGHT_BONES), 2.4),
        fill: 'outline',
        opacity: getRibOpacity(score),
      },
      { path: VERTEBRAE, stroke: 'outline', strokeWidth: 3, opacity: getSpineOpacity(score) },
    ],
  };
}

/** Returns the standing cat seen from above with its head at the top, in back-to-front order. */
export function createTopView(score: number): Drawing {
  return {
    viewBox: { x: -64, y: 0, width: 128, height: 300 },
    shapes: [
      createLegs(score),
      createTorso(score),
      { path: WHISKERS, stroke: 'outline', strokeWidth: 0.9 },
      {
        path: createSymmetricPath(interpolateLandmarks(HEAD, score), [NOSE_TIP]),
        fill: 'coat',
        stroke: 'outline',
      },
      { path: createTaperedPaths(HEAD_STRIPES, 4), fill: 'stripe' },
      { path: NOSE, fill: 'nose' },
      { path: EARS, fill: 'coat', stroke: 'outline' },
      { path: EAR_BACKS, fill: 'stripe' },
    ],
  };
}
