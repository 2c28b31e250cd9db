import { curveCatmullRom, line } from 'd3-shape';

import { IDEAL_SCORE, MAX_SCORE, MIN_SCORE } from '../score';
import type { PAINTS } from './paints';

export type Point = [x: number, y: number];

/** A position at the ideal score, with its displacement at score 1 (thin) and at score 9 (obese). */
export type Landmark = [
  x: number,
  y: number,
  thinX?: number,
  thinY?: number,
  obeseX?: number,
  obeseY?: number,
];

type Paint = keyof typeof PAINTS;

export type Shape = {
  path: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
  /** Drawn above `fill` and below `stroke`, clipped to `path`. */
  markings?: Shape[];
};

export type Drawing = { viewBox: { x: number; y: number; width: number; height: number }; shapes: Shape[] };

/** Bones show through the coat only at these scores. */
const RIB_OPACITY_BY_SCORE: Record<number, number> = { 1: 1, 2: 0.6 };
const SPINE_OPACITY_BY_SCORE: Record<number, number> = { 1: 1, 2: 0.75, 3: 0.5 };

const generateSpline = line().curve(curveCatmullRom).digits(1);

/** Returns 1 at score 1, falling linearly to 0 at the ideal score and above. */
function getThinness(score: number): number {
  return Math.max(0, (IDEAL_SCORE - score) / (IDEAL_SCORE - MIN_SCORE));
}

/** Returns 1 at score 9, falling linearly to 0 at the ideal score and below. */
export function getFatness(score: number): number {
  return Math.max(0, (score - IDEAL_SCORE) / (MAX_SCORE - IDEAL_SCORE));
}

export function getRibOpacity(score: number): number {
  return RIB_OPACITY_BY_SCORE[score] ?? 0;
}

export function getSpineOpacity(score: number): number {
  return SPINE_OPACITY_BY_SCORE[score] ?? 0;
}

/** Stripes fade as bones appear, so that neither is mistaken for the other. */
export function getStripeOpacity(score: number): number {
  return 1 - 0.8 * getSpineOpacity(score);
}

export function interpolateLandmarks(landmarks: Landmark[], score: number): Point[] {
  const thinness = getThinness(score);
  const fatness = getFatness(score);
  return landmarks.map(([x, y, thinX = 0, thinY = 0, obeseX = 0, obeseY = 0]) => [
    x + thinX * thinness + obeseX * fatness,
    y + thinY * thinness + obeseY * fatness,
  ]);
}

/** Returns an open Catmull-Rom spline through `points`. */
export function createSplinePath(points: Point[]): string {
  return generateSpline(points) ?? '';
}

/** Reflects `points` in the line x = 0. */
export function mirrorPoints(points: Point[]): Point[] {
  return points.map(([x, y]) => [-x, y]);
}

/** Returns a spline through `rightHalf`, then `junction`, then the reflection of `rightHalf` in reverse. */
export function createSymmetricPath(rightHalf: Point[], junction: Point[]): string {
  return createSplinePath([...rightHalf, ...junction, ...mirrorPoints(rightHalf).reverse()]);
}

/** Returns a brush stroke from `start` through `middle` to `end`, `width` wide and pointed at both ends. */
function createTaperedPath([start, middle, end]: Point[], width: number): string {
  if (!start || !middle || !end) throw new RangeError('A tapered path needs 3 points: start, middle, end.');
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const scale = width / Math.hypot(deltaX, deltaY);
  const controlX = 2 * middle[0] - (start[0] + end[0]) / 2;
  const controlY = 2 * middle[1] - (start[1] + end[1]) / 2;
  const leftControl = [controlX - deltaY * scale, controlY + deltaX * scale];
  const rightControl = [controlX + deltaY * scale, controlY - deltaX * scale];
  return `M${start}Q${leftControl} ${end}Q${rightControl} ${start}Z`;
}

export function createTaperedPaths(strokes: Point[][], width: number): string {
  return strokes.map((stroke) => createTaperedPath(stroke, width)).join('');
}
