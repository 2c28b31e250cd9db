import type { Cat } from '../../cats/cat';
import { getAdulthoodDate } from '../../cats/lifeStage';
import { findFirstIndex } from '../../charts/series';
import { countDaysBetween, type LocalDate } from '../../utils/localDate';
import { detectRapidLoss, detectWeightDrift, type RapidLoss, type WeightDrift } from '../alerts';
import { isHistoryStale } from '../chart/summary';
import type { Reading } from '../reading';
import type { Trend } from '../trend';
import type { GoalEndDates } from './goalEndDates';

/** After this many days without a weigh-in, a weekly rate no longer describes the cat. */
const RAPID_LOSS_DISPLAY_DAYS = 31;
/** A dismissed drift returns once the trend has moved this much further. */
const DRIFT_GROWTH_RATIO = 0.02;
const GOALS_BY_DIRECTION = { loss: 'lose', gain: 'gain' } as const;

/** `date` is that of the latest reading when the owner dismissed the notice. */
export type DriftDismissal = { direction: WeightDrift['direction']; date: LocalDate };

type WeightNotice =
  { kind: 'rapidLoss'; loss: RapidLoss } | { kind: 'drift'; drift: WeightDrift; latestDate: LocalDate };

type NoticeInput = {
  cat: Pick<Cat, 'birthDate' | 'lifeStage' | 'goal'>;
  readings: readonly Reading[];
  trend: Trend;
  goalEndDates: GoalEndDates;
  dismissal: DriftDismissal | null;
  today: LocalDate;
};

/** Looks for a drift from `startDate` on. If an earlier goal planned part of it, looks again from that goal's end. */
function findUnplannedDrift(input: NoticeInput, startDate: LocalDate): WeightDrift | null {
  const { cat, readings, trend, goalEndDates } = input;
  const startIndex = findFirstIndex(readings, ({ date }) => date >= startDate);
  const drift = detectWeightDrift(readings.slice(startIndex), {
    ...trend,
    points: trend.points.slice(startIndex),
  });
  if (!drift) return null;

  const planningGoal = GOALS_BY_DIRECTION[drift.direction];
  if (cat.goal === planningGoal) return null;
  const endDate = goalEndDates[planningGoal];
  return endDate && endDate > drift.sinceDate ? findUnplannedDrift(input, endDate) : drift;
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
  const { cat, readings, trend, today } = input;
  const latestDate = readings.at(-1)?.date;
  if (!latestDate || isHistoryStale(latestDate, today)) return null;

  const isRateCurrent = countDaysBetween(latestDate, today) <= RAPID_LOSS_DISPLAY_DAYS;
  const loss = isRateCurrent ? detectRapidLoss(readings, trend) : null;
  if (loss) return { kind: 'rapidLoss', loss };

  if (cat.lifeStage === 'kitten') return null;
  const drift = findUnplannedDrift(input, getAdulthoodDate(cat.birthDate));
  return drift && !isDriftDismissed(drift, input) ? { kind: 'drift', drift, latestDate } : null;
}
