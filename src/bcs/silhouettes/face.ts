import { createSymmetricPath, interpolateLandmarks, type Landmark, type Shape } from './geometry';

/** The right half of the head, from the crown to the chin. */
const HEAD: Landmark[] = [
  [0, -30],
  [14, -27.8],
  [26, -21],
  [33, -8, -1, 0, 1, 0],
  [36, 7, -4, -1, 6, 3], // Cheek
  [28, 21, -5, -1, 7, 5],
  [14, 29, -2, 0, 4, 5],
];

const CHIN: Landmark[] = [[0, 32, 0, 0, 0, 4]];

const EARS = 'M11-28.5Q20-42 31-47Q34-48 35-44Q37-27 32-10M-11-28.5Q-20-42-31-47Q-34-48-35-44Q-37-27-32-10';
const INNER_EARS =
  'M18-28Q23-36 30-40Q32-30 30-19Q25-26 18-28ZM-18-28Q-23-36-30-40Q-32-30-30-19Q-25-26-18-28Z';
const MUZZLE = 'M0-2Q3 7 11 11Q20 16 19 24Q16 40 0 40Q-16 40-19 24Q-20 16-11 11Q-3 7 0-2Z';
const STRIPES =
  'M-3-31L0-11L3-31ZM6-31L7-14L11-30ZM-6-31L-7-14L-11-30ZM46 0L26 4L46 7ZM-46 0L-26 4L-46 7ZM44 13L25 11L42 20ZM-44 13L-25 11L-42 20Z';
const EYES =
  'M7.5 3Q8-7 16-7Q21-7 23-4Q22 4 15 4Q11 4 7.5 3ZM-7.5 3Q-8-7-16-7Q-21-7-23-4Q-22 4-15 4Q-11 4-7.5 3Z';
const PUPILS =
  'M11.3-1.6a3.5 4.7 0 1 0 7 0a3.5 4.7 0 1 0-7 0ZM-18.3-1.6a3.5 4.7 0 1 0 7 0a3.5 4.7 0 1 0-7 0Z';
const CATCHLIGHTS = 'M13.6-3.6h.1M-16-3.6h.1';
const NOSE = 'M-4.5 11Q0 9.5 4.5 11Q3 15 0 16Q-3 15-4.5 11Z';
const MOUTH = 'M0 15V18Q-3 23-8 21M0 18Q3 23 8 21';
const WHISKERS = 'M15 16Q32 12 50 15M15 19Q32 19 47 26M-15 16Q-32 12-50 15M-15 19Q-32 19-47 26';

/** Returns the head turned toward the viewer, centred on the origin. */
export function createFace(score: number): Shape[] {
  return [
    {
      path: createSymmetricPath(interpolateLandmarks(HEAD, score), interpolateLandmarks(CHIN, score)),
      fill: 'coat',
      stroke: 'outline',
      markings: [
        { path: MUZZLE, fill: 'cream' },
        { path: STRIPES, fill: 'stripe' },
      ],
    },
    { path: EARS, fill: 'coat', stroke: 'outline' },
    { path: INNER_EARS, fill: 'innerEar' },
    { path: EYES, fill: 'iris', stroke: 'pupil', strokeWidth: 1.3 },
    { path: PUPILS, fill: 'pupil' },
    { path: CATCHLIGHTS, stroke: 'cream' },
    { path: NOSE, fill: 'nose' },
    { path: MOUTH, stroke: 'outline', strokeWidth: 1.5 },
    { path: WHISKERS, stroke: 'outline', strokeWidth: 0.9 },
  ];
}
