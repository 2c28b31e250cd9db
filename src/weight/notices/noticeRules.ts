import type { Cat } from '../../cats/cat';
import { getAdulthoodDate } from '../../cats/lifeStage';
import { findFirstIndex } from '../../charts/series';
import { countDaysBetween, type LocalDate } from '../../utils/localDate';
import { detectRapidLoss, detectWeightDrift, type RapidLoss, type WeightDrift } from '../alerts';
import { isHistoryStale } from '../chart/summary';
import type { Reading } from '../reading';
import type { Trend } from '../trend';

/** After this many days without a weigh-in, a weekly rate no longer describes the cat. */
const RAPID_LOSS_DISPLAY_DAYS = 31;
/** A dismissed drift returns once the trend has moved this much further. */
const DRIFT_GROWTH_RATIO = 0.02;
const INTENDED_DIRECTIONS = { maintain: null, lose: 'loss', gain: 'gain' };

/** `date` is that of the latest reading when the owner dismissed the notice. */
export type DriftDismissal = { direction: WeightDrift['direction']; date: LocalDate };

type WeightNotice =
  { kind: 'rapidLoss'; loss: RapidLoss } | { kind: 'drift'; drift: WeightDrift; latestDate: LocalDate };

type NoticeInput = {
  cat: Pick<Cat, 'birthDate' | 'lifeStage' | 'goal'>;
  readings: readonly Reading[];
  trend: Trend;
  /** The date of the latest goal change, if any. */
  goalDate: LocalDate | null;
  dismissal: DriftDismissal | null;
  today: LocalDate;
};

/** Looks for a drift only after growth and after the latest goal change, which ends a planned loss or gain. */
function findUnplannedDrift({ cat, readings, trend, goalDate }: NoticeInput): WeightDrift | null {
  if (cat.lifeStage === 'kitten') return null;
  const adulthoodDate = getAdulthoodDate(cat.birthDate);
  const startDate = goalDate !== null && goalDate > adulthoodDate ? goalDate : adulthoodDate;
  const startIndex = findFirstIndex(readings, ({ date }) => date >= startDate);
  const drift = detectWeightDrift(readings.slice(startIndex), {
    ...trend,
    points: trend.points.slice(startIndex),
  });
  return drift?.direction === INTENDED_DIRECTIONS[cat.goal] ? null : drift;
}

/** A dismissal covers its own drift until that grows, and no drift that starts later. */
function isDriftDismissed(drift: WeightDrift, { trend: { points }, dismissal }: NoticeInput): boolean {
  if (dismissal?.direction !== drift.direction || drift.sinceDate > dismissal.date) return false;
  const latest = points.at(-1)!;
  const dismissedPoint = points[findFirstIndex(points, ({ date }) => date >= dismissal.date)] ?? latest;
  const growthRatio = Math.sign(drift.changeKg) * (latest.trendKg / dismissedPoint.trendKg - 1);
  return growthRatio < DRIFT_GROWTH_RATIO;
}

/** Returns the one notice to show `today`. A rapid loss takes precedence over a drift. */
export function selectWeightNotice(input: NoticeInput): WeightNotice | null {
  const { readings, trend, today } = input;
  const latestDate = readings.at(-1)?.date;
  if (!latestDate || isHistoryStale(latestDate, today)) return null;

  const isRateCurrent = countDaysBetween(latestDate, today) <= RAPID_LOSS_DISPLAY_DAYS;
  const loss = isRateCurrent ? detectRapidLoss(readings, trend) : null;
  if (loss) return { kind: 'rapidLoss', loss };

  const drift = findUnplannedDrift(input);
  return drift && !isDriftDismissed(drift, input) ? { kind: 'drift', drift, latestDate } : null;
}
