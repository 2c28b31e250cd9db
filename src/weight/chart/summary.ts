import { sliceByDate } from '../../charts/series';
import type { DateWindow } from '../../charts/timeAxis';
import { countDaysBetween, shiftDays, type LocalDate } from '../../utils/localDate';
import {
  calculateWeeklyPercent,
  MAX_GAP_DAYS,
  MIN_PACE_SPAN_DAYS,
  type Trend,
  type TrendPoint,
} from '../trend';

/** A slower change than this, in percent a week, counts as steady. */
const STEADY_PERCENT = 0.1;
/** A pace within the noise counts as steady up to this, and as unclear above it. */
const STEADY_NOISE_PERCENT = 0.3;
const MAX_ARRIVAL_DAYS = 730;

type RangeChange = { differenceKg: number; sinceDate: LocalDate };
export type Pace =
  { kind: 'tooEarly' | 'stale' | 'unclear' | 'steady' } | { kind: 'changing'; weeklyPercent: number };
export type Arrival =
  { kind: 'unknown' | 'notApproaching' | 'distant' } | { kind: 'estimated'; date: LocalDate };

/** Returns the change of the trend from the first to the last weigh-in of `window`, if it has two. */
export function calculateRangeChange(points: readonly TrendPoint[], window: DateWindow): RangeChange | null {
  const visiblePoints = sliceByDate(points, window);
  const [first, last] = [visiblePoints[0], visiblePoints.at(-1)];
  if (!first || !last || first === last) return null;
  return { differenceKg: last.trendKg - first.trendKg, sinceDate: first.date };
}

/** Whether the latest weigh-in is too old to say anything about the cat `today`. */
export function isHistoryStale(latestDate: LocalDate, today: LocalDate): boolean {
  return countDaysBetween(latestDate, today) > MAX_GAP_DAYS;
}

export function classifyPace(
  { points, weeklyChangePercent, isPaceSignificant }: Trend,
  today: LocalDate,
): Pace {
  const latest = points.at(-1);
  if (latest && isHistoryStale(latest.date, today)) return { kind: 'stale' };
  if (weeklyChangePercent === null) return { kind: 'tooEarly' };
  const steadyPercent = isPaceSignificant ? STEADY_PERCENT : STEADY_NOISE_PERCENT;
  if (Math.abs(weeklyChangePercent) < steadyPercent) return { kind: 'steady' };
  return isPaceSignificant ? { kind: 'changing', weeklyPercent: weeklyChangePercent } : { kind: 'unclear' };
}

/** Classifies the trend's mean pace from the first to the last of `points`. */
export function classifyAveragePace(points: readonly TrendPoint[]): Pace {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || countDaysBetween(first.date, last.date) < MIN_PACE_SPAN_DAYS)
    return { kind: 'tooEarly' };
  const weeklyPercent = calculateWeeklyPercent(first, last);
  return Math.abs(weeklyPercent) < STEADY_PERCENT ? { kind: 'steady' } : { kind: 'changing', weeklyPercent };
}

/**
 * Extends the current pace, compounded weekly, to `targetWeightKg`.
 * `latestWeightKg` decides on which side of the target the cat is, as it does for the distance shown.
 */
export function estimateArrival(
  trend: Trend,
  { latestWeightKg, targetWeightKg }: { latestWeightKg: number; targetWeightKg: number },
  today: LocalDate,
): Arrival {
  const pace = classifyPace(trend, today);
  const latest = trend.points.at(-1);
  if (pace.kind === 'steady') return { kind: 'notApproaching' };
  if (pace.kind !== 'changing' || !latest) return { kind: 'unknown' };

  if (Math.sign(pace.weeklyPercent) !== Math.sign(targetWeightKg - latestWeightKg))
    return { kind: 'notApproaching' };

  const weekCount = Math.log(targetWeightKg / latest.trendKg) / Math.log1p(pace.weeklyPercent / 100);
  const daysFromToday = Math.round(weekCount * 7) - countDaysBetween(latest.date, today);
  if (daysFromToday > MAX_ARRIVAL_DAYS) return { kind: 'distant' };
  return { kind: 'estimated', date: shiftDays(today, Math.max(0, daysFromToday)) };
}
