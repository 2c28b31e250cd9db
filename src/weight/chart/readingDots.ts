import { buildCirclesPath, clampValue, roundCoordinate, type Interval, type Point } from '../../charts/plot';
import { downsamplePoints } from '../../charts/series';

const COLUMN_WIDTH = 3;
const HOLLOW_DOTS = { radii: [2.5, 3.75] as Interval, radiusPerSpacing: 0.22 };
const DENSE_DOTS = { radii: [1.3, 2.1] as Interval, radiusPerSpacing: 0.45 };
/** With less distance than this between readings, hollow dots would hide the trend. */
const MIN_HOLLOW_SPACING = 8;
/** This few readings stay hollow at any spacing, because small dots would be hard to find. */
const MAX_SPARSE_COUNT = 12;

/** The median ignores gaps in the history. `points` has at least two elements. */
function findMedianSpacing(points: readonly Point[]): number {
  const spacings = points
    .slice(1)
    .map(({ x }, index) => x - points[index]!.x)
    .sort((first, second) => first - second);
  return spacings[spacings.length >> 1]!;
}

/** Downsamples `points` and draws them at a size that suits their spacing. */
export function buildReadingDots(points: readonly Point[]) {
  const dots = downsamplePoints(points, COLUMN_WIDTH);
  const spacing = findMedianSpacing(dots);
  const isDense = spacing < MIN_HOLLOW_SPACING && points.length > MAX_SPARSE_COUNT;
  const { radii, radiusPerSpacing } = isDense ? DENSE_DOTS : HOLLOW_DOTS;
  const radius = roundCoordinate(clampValue(spacing * radiusPerSpacing, radii));
  return { dots, isDense, readingsPath: buildCirclesPath(dots, radius) };
}
