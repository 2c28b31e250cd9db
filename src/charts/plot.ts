import { TYPOGRAPHY } from '../theme/tokens';

export type Point = { x: number; y: number };
/** A rectangle in chart coordinates, where y grows downward. */
export type Box = { left: number; top: number; right: number; bottom: number };
export type Interval = readonly [start: number, end: number];
export type Scale = (value: number) => number;

/** Distance between an axis and its labels. */
export const AXIS_LABEL_GAP = 8;
const MAX_FONT_SCALE = 2;

/** SVG text ignores the system's text size, so the geometry applies `fontScale` itself. */
export function getLabelFontSize(fontScale: number): number {
  return TYPOGRAPHY.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
}

/** Returns the space below the plot that the time labels need. */
export function getTimeAxisHeight(fontSize: number): number {
  return AXIS_LABEL_GAP + fontSize * 1.3;
}

/** Maps `domain` linearly onto `range`. An empty domain maps to the middle of the range. */
export function createLinearScale([domainStart, domainEnd]: Interval, [start, end]: Interval): Scale {
  if (domainStart === domainEnd) return () => (start + end) / 2;
  const slope = (end - start) / (domainEnd - domainStart);
  return (value) => start + (value - domainStart) * slope;
}

export function clampValue(value: number, [min, max]: Interval): number {
  return Math.min(Math.max(value, min), max);
}

/** Lists the multiples of `step` from `min` to `max`, inclusive. */
export function listMultiples(step: number, min: number, max: number): number[] {
  const first = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - first + 1 }, (_, index) => (first + index) * step);
}

/** Rounds to a precision below one device pixel, which keeps path strings short. */
export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

/** Draws any number of circles as one SVG path. */
export function buildCirclesPath(centers: readonly Point[], radius: number): string {
  const arc = `a${radius},${radius} 0 1,0`;
  const outline = `m${-radius},0${arc} ${2 * radius},0${arc} ${-2 * radius},0`;
  return centers.map(({ x, y }) => `M${roundCoordinate(x)},${roundCoordinate(y)}${outline}`).join('');
}

/** Draws any number of straight segments as one SVG path. */
export function buildSegmentsPath(segments: readonly (readonly [Point, Point])[]): string {
  const formatPoint = ({ x, y }: Point) => `${roundCoordinate(x)},${roundCoordinate(y)}`;
  return segments.map(([start, end]) => `M${formatPoint(start)}L${formatPoint(end)}`).join('');
}
