import { area, curveMonotoneX, line } from 'd3-shape';

import { buildSegmentsPath, type Point } from '../../charts/plot';

type TrendVertex = Point & { lowerY: number; upperY: number };

// A monotone curve never overshoots its points, so it stays inside the plot and invents no peak.
const buildLinePath = line<TrendVertex>()
  .x(({ x }) => x)
  .y(({ y }) => y)
  .curve(curveMonotoneX)
  .digits(1);

const buildBandPath = area<TrendVertex>()
  .x(({ x }) => x)
  .y0(({ lowerY }) => lowerY)
  .y1(({ upperY }) => upperY)
  .curve(curveMonotoneX)
  .digits(1);

/** Draws each segment as a line with its band, and each gap between segments as a bare connector. */
export function buildTrendPaths(segments: readonly TrendVertex[][]) {
  const lines = segments.filter((segment) => segment.length >= 2);
  const gaps = segments.slice(1).map((segment, index) => [segments[index]!.at(-1)!, segment[0]!] as const);
  return {
    trendPath: lines.map((segment) => buildLinePath(segment)).join(''),
    bandPath: lines.map((segment) => buildBandPath(segment)).join(''),
    gapPath: buildSegmentsPath(gaps),
  };
}
