import { createLinearScale } from '../../charts/plot';
import { sliceByDate } from '../../charts/series';
import type { DateWindow } from '../../charts/timeAxis';
import { toDayIndex, type LocalDate } from '../../utils/localDate';
import { MAX_GAP_DAYS, type TrendPoint } from '../trend';

function interpolatePoint(before: TrendPoint, after: TrendPoint, date: LocalDate): TrendPoint {
  const days = [toDayIndex(before.date), toDayIndex(after.date)] as const;
  const interpolateField = (key: 'trendKg' | 'lowerKg' | 'upperKg') =>
    createLinearScale(days, [before[key], after[key]])(toDayIndex(date));
  return {
    date,
    trendKg: interpolateField('trendKg'),
    lowerKg: interpolateField('lowerKg'),
    upperKg: interpolateField('upperKg'),
  };
}

/** Moves a point outside the window to its edge, along the line to the `neighbor` inside. */
function clipPoint(
  point: TrendPoint,
  neighbor: TrendPoint | undefined,
  { from, to }: DateWindow,
): TrendPoint {
  if (!neighbor || (point.date >= from && point.date <= to)) return point;
  return interpolatePoint(point, neighbor, point.date < from ? from : to);
}

/**
 * Cuts the whole-history trend to `window` and splits it at gaps. Where the history continues
 * outside the window, the first or last segment has a point on the window's edge.
 */
export function splitTrendSegments(trendPoints: readonly TrendPoint[], window: DateWindow): TrendPoint[][] {
  const points = sliceByDate(trendPoints, window, 1);
  const segments: TrendPoint[][] = [];
  let previousDay = -Infinity;
  points.forEach((point, index) => {
    const day = toDayIndex(point.date);
    if (day - previousDay > MAX_GAP_DAYS) segments.push([]);
    previousDay = day;
    const neighbor = points[point.date < window.from ? index + 1 : index - 1];
    // A reading exactly on the edge already ends the line there.
    const clippedPoint = clipPoint(point, neighbor, window);
    if (clippedPoint.date !== neighbor?.date) segments.at(-1)?.push(clippedPoint);
  });
  return segments.filter((segment) => segment.length > 0);
}
