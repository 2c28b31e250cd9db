import { clampValue } from '../charts/plot';
import { findFirstIndex } from '../charts/series';
import type { DateWindow } from '../charts/timeAxis';
import { countDaysBetween, shiftDays, toDayIndex, type LocalDate } from '../utils/localDate';
import { toGrams } from '../utils/units';
import type { Reading } from './reading';
import { calculateWeeklyPercent, estimateTrend, MAX_GAP_DAYS, type Trend, type TrendPoint } from './trend';

export type RapidLoss = {
  /** Positive. */
  weeklyLossPercent: number;
  isConfirmedByTrend: boolean;
};

export type PastRapidLoss = { weeklyLossPercent: number; date: LocalDate };

export type WeightDrift = {
  direction: 'gain' | 'loss';
  /** Negative for a loss, like `changeKg`. */
  changePercent: number;
  changeKg: number;
  sinceDate: LocalDate;
};

type WindowMean = { dayIndex: number; grams: number };

const DAYS_PER_WEEK = 7;
export const MAX_WEEKLY_LOSS_PERCENT = 2;
const SUDDEN_DROP_PERCENT = 10;
/** The trend lags the onset of a loss, so half the limit confirms it. */
const CONFIRMING_WEEKLY_LOSS_PERCENT = MAX_WEEKLY_LOSS_PERCENT / 2;
const DRIFT_WINDOW_DAYS = 183;
/** Covers a yearly check-up that is a month late. */
const MAX_DRIFT_WINDOW_DAYS = 396;
const DRIFT_PERCENT = 4;
const MIN_DRIFT_READING_COUNT = 3;
const MIN_DRIFT_DAYS = 28;
/** The check repeats at every weigh-in, so bands that merely do not overlap would flag too many stable cats. */
const MIN_BAND_SEPARATION_RATIO = 1.013;
/** Each of the last two readings must show this much of the drift, unless a gap separates them. */
const CORROBORATING_PERCENT = 3;

/** Detects a loss of more than 2% a week. `trend` is that of `readings`; it is estimated if omitted. */
export function detectRapidLoss(readings: readonly Reading[], trend?: Trend): RapidLoss | null {
  if (readings.length < 2) return null;
  const weeklyLossPercent = measureLossAt(readings, readings.length - 1);
  if (weeklyLossPercent <= MAX_WEEKLY_LOSS_PERCENT) return null;

  const { weeklyChangePercent, isPaceSignificant } = trend ?? estimateTrend(readings);
  const isConfirmedByTrend =
    isPaceSignificant && (weeklyChangePercent ?? 0) <= -CONFIRMING_WEEKLY_LOSS_PERCENT;
  return { weeklyLossPercent, isConfirmedByTrend };
}

/**
 * Finds the fastest rapid loss that ends in `window`, before the latest reading, in time linear in `window`.
 * The trend must confirm it, because any long history has drops that are only noise.
 */
export function findPastRapidLoss(
  readings: readonly Reading[],
  { points }: Trend,
  window: DateWindow,
): PastRapidLoss | null {
  const startIndex = Math.max(
    1,
    findFirstIndex(readings, ({ date }) => date >= window.from),
  );
  const endIndex = Math.min(
    readings.length - 1,
    findFirstIndex(readings, ({ date }) => date > window.to),
  );
  let fastestLoss: PastRapidLoss | null = null;
  for (let index = startIndex; index < endIndex; index += 1) {
    const point = points[index]!;
    if (calculateWeeklyPercent(points[index - 1]!, point) > -CONFIRMING_WEEKLY_LOSS_PERCENT) continue;
    const weeklyLossPercent = measureLossAt(readings, index);
    if (weeklyLossPercent > (fastestLoss?.weeklyLossPercent ?? MAX_WEEKLY_LOSS_PERCENT))
      fastestLoss = { weeklyLossPercent, date: point.date };
  }
  return fastestLoss;
}

/** Detects a trend that moved 4% within six months. `trend` is that of `readings`; it is estimated if omitted. */
export function detectWeightDrift(readings: readonly Reading[], trend?: Trend): WeightDrift | null {
  if (readings.length < MIN_DRIFT_READING_COUNT) return null;
  // The window of a rarely weighed cat extends to its previous reading.
  const recentPoints = getWindow(
    (trend ?? estimateTrend(readings)).points,
    readings.length - 1,
    clampValue(countLastIntervalDays(readings), [DRIFT_WINDOW_DAYS, MAX_DRIFT_WINDOW_DAYS]) + 1,
  );
  const latest = recentPoints[recentPoints.length - 1]!;
  const lowest = recentPoints.reduce((best, point) => (point.trendKg <= best.trendKg ? point : best));
  const highest = recentPoints.reduce((best, point) => (point.trendKg >= best.trendKg ? point : best));
  // After a rise and a fall, the later movement is the current one.
  const [earlier, later] = lowest.date < highest.date ? [lowest, highest] : [highest, lowest];
  const start = [later, earlier].find((point) => isDrift(point, latest, readings));
  return start ? describeDrift(start, latest) : null;
}

function countLastIntervalDays(readings: readonly Reading[]): number {
  return countDaysBetween(readings.at(-2)!.date, readings.at(-1)!.date);
}

function calculateChangePercent(startWeight: number, endWeight: number): number {
  return (100 * (endWeight - startWeight)) / startWeight;
}

function isDrift(start: TrendPoint, end: TrendPoint, readings: readonly Reading[]): boolean {
  const changePercent = calculateChangePercent(start.trendKg, end.trendKg);
  const bandSeparationRatio = Math.max(end.lowerKg / start.upperKg, start.lowerKg / end.upperKg);
  const corroboratingCount = countLastIntervalDays(readings) > MAX_GAP_DAYS ? 1 : 2;
  const isCorroborating = ({ weightKg }: Reading) =>
    Math.sign(changePercent) * calculateChangePercent(start.trendKg, weightKg) >= CORROBORATING_PERCENT;
  return (
    Math.abs(changePercent) >= DRIFT_PERCENT &&
    countDaysBetween(start.date, end.date) >= MIN_DRIFT_DAYS &&
    bandSeparationRatio >= MIN_BAND_SEPARATION_RATIO &&
    readings.slice(-corroboratingCount).every(isCorroborating)
  );
}

function describeDrift(start: TrendPoint, end: TrendPoint): WeightDrift {
  return {
    direction: end.trendKg > start.trendKg ? 'gain' : 'loss',
    changePercent: calculateChangePercent(start.trendKg, end.trendKg),
    changeKg: end.trendKg - start.trendKg,
    sinceDate: start.date,
  };
}

/** Returns the items of the `dayCount` days that end at the item at `endIndex`. */
function getWindow<Item extends { date: LocalDate }>(
  items: readonly Item[],
  endIndex: number,
  dayCount: number,
): Item[] {
  const startDate = shiftDays(items[endIndex]!.date, 1 - dayCount);
  let startIndex = endIndex;
  while (startIndex > 0 && items[startIndex - 1]!.date >= startDate) startIndex -= 1;
  return items.slice(startIndex, endIndex + 1);
}

function calculateWindowMean(readings: readonly Reading[]): WindowMean {
  return {
    dayIndex: readings.reduce((sum, { date }) => sum + toDayIndex(date), 0) / readings.length,
    grams: readings.reduce((sum, { weightKg }) => sum + toGrams(weightKg), 0) / readings.length,
  };
}

/** An interval under a week counts as one week, so that overnight noise is not extrapolated. */
function toWeeklyRate(percent: number, dayCount: number): number {
  return percent / Math.max(1, dayCount / DAYS_PER_WEEK);
}

function measureWeeklyLoss(earlierReadings: readonly Reading[], laterReadings: readonly Reading[]): number {
  const earlier = calculateWindowMean(earlierReadings);
  const later = calculateWindowMean(laterReadings);
  return toWeeklyRate(-calculateChangePercent(earlier.grams, later.grams), later.dayIndex - earlier.dayIndex);
}

/** Weekly loss from the previous 7-day window to the one that ends at `index`, or from the first reading if there is none. */
function measureWindowLoss(readings: readonly Reading[], index: number): number {
  const laterWindow = getWindow(readings, index, DAYS_PER_WEEK);
  const previousIndex = index - laterWindow.length;
  if (previousIndex < 0) return measureWeeklyLoss([readings[0]!], [readings[index]!]);
  return measureWeeklyLoss(getWindow(readings, previousIndex, DAYS_PER_WEEK), laterWindow);
}

/** Weekly loss between two readings if the drop exceeds `SUDDEN_DROP_PERCENT`, otherwise 0. */
function measureSuddenDrop(earlier: Reading, later: Reading): number {
  const dropPercent = -calculateChangePercent(toGrams(earlier.weightKg), toGrams(later.weightKg));
  return dropPercent > SUDDEN_DROP_PERCENT
    ? toWeeklyRate(dropPercent, countDaysBetween(earlier.date, later.date))
    : 0;
}

/** Weekly loss in percent at the reading at `index`, which is at least 1. */
function measureLossAt(readings: readonly Reading[], index: number): number {
  return Math.max(
    measureWindowLoss(readings, index),
    measureSuddenDrop(readings[index - 1]!, readings[index]!),
  );
}
