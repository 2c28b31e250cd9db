import { countDaysBetween, toDayIndex, type LocalDate } from '../utils/localDate';
import { downweightOutliers, downweightSpikes, estimateNoiseVariances } from './estimation/noise';
import { runSmoother, type Fit, type Series } from './estimation/smoother';
import { adaptFlexibilities, selectProcessVariance } from './estimation/smoothness';
import type { Reading } from './reading';

/** The estimated true weight on the date of a reading, with its 95% band. */
export type TrendPoint = { date: LocalDate; trendKg: number; lowerKg: number; upperKg: number };

export type Trend = {
  /** One point per reading. */
  points: TrendPoint[];
  /** The pace at the latest reading, or `null` with too few readings since the last gap. */
  weeklyChangePercent: number | null;
  /** Whether the pace differs from zero by more than the noise explains. */
  isPaceSignificant: boolean;
};

/** Between readings more than this many days apart, the weight is unknown. */
export const MAX_GAP_DAYS = 60;

const Z_SCORE_95 = 1.96;
/** A spline through contradictory readings overshoots; points stay within this factor of the extreme readings. */
const MAX_OVERSHOOT_RATIO = 1.25;
const MIN_PACE_READING_COUNT = 3;
export const MIN_PACE_SPAN_DAYS = 14;
/** With fewer readings, an outlier cannot be told from a change. */
const MIN_ROBUST_READING_COUNT = 4;

/** Fits a robust smoothing spline to the log weights, in linear time. See docs/trend.md. */
export function estimateTrend(readings: readonly Reading[]): Trend {
  if (readings.length === 0) return { points: [], weeklyChangePercent: null, isPaceSignificant: false };

  const fit = fitSeries(createSeries(readings));
  const points = createPoints(readings, fit);
  if (!hasPaceEvidence(readings)) return { points, weeklyChangePercent: null, isPaceSignificant: false };
  return {
    points,
    weeklyChangePercent: 100 * Math.expm1(7 * fit.finalSlope),
    isPaceSignificant: Math.abs(fit.finalSlope) > Z_SCORE_95 * Math.sqrt(fit.finalSlopeVariance),
  };
}

/** Returns the trend's mean change from `start` to the later `end`, in percent a week, compounded. */
export function calculateWeeklyPercent(start: TrendPoint, end: TrendPoint): number {
  return 100 * ((end.trendKg / start.trendKg) ** (7 / countDaysBetween(start.date, end.date)) - 1);
}

function createPoints(readings: readonly Reading[], { levels, levelVariances }: Fit): TrendPoint[] {
  const minKg =
    readings.reduce((min, { weightKg }) => Math.min(min, weightKg), Infinity) / MAX_OVERSHOOT_RATIO;
  const maxKg = readings.reduce((max, { weightKg }) => Math.max(max, weightKg), 0) * MAX_OVERSHOOT_RATIO;
  return readings.map(({ date, weightKg }, index) => {
    const fittedKg = readings.length > 2 ? Math.exp(levels[index]!) : weightKg;
    const trendKg = Math.min(maxKg, Math.max(minKg, fittedKg));
    const bandRatio = Math.exp(Z_SCORE_95 * Math.sqrt(levelVariances[index]!));
    return {
      date,
      trendKg,
      lowerKg: Math.max(minKg, trendKg / bandRatio),
      upperKg: Math.min(maxKg, trendKg * bandRatio),
    };
  });
}

function createSeries(readings: readonly Reading[]): Series {
  const count = readings.length;
  const weightsKg = new Float64Array(count);
  const intervalDays = new Float64Array(count);
  let previousDayIndex = 0;
  for (let index = 0; index < count; index += 1) {
    const { date, weightKg } = readings[index]!;
    const dayIndex = toDayIndex(date);
    weightsKg[index] = weightKg;
    if (index > 0) intervalDays[index - 1] = dayIndex - previousDayIndex;
    previousDayIndex = dayIndex;
  }
  return {
    intervalDays,
    logWeights: weightsKg.map(Math.log),
    noiseVariances: estimateNoiseVariances(weightsKg, intervalDays),
    flexibilities: new Float64Array(count).fill(1),
  };
}

/** Undoes the downweighting of each reading with a gap or an end on both sides, since no neighbour can contradict it. */
function restoreIsolatedVariances(
  { intervalDays, noiseVariances }: Series,
  variances: Float64Array,
): Float64Array {
  const lastIndex = variances.length - 1;
  const restoredVariances = variances.slice();
  let hasGapBefore = true;
  for (let index = 0; index <= lastIndex; index += 1) {
    const hasGapAfter = index === lastIndex || intervalDays[index]! > MAX_GAP_DAYS;
    if (hasGapBefore && hasGapAfter) restoredVariances[index] = noiseVariances[index]!;
    hasGapBefore = hasGapAfter;
  }
  return restoredVariances;
}

/** A pilot fit with uniform smoothness locates the outliers and the bends for the final fit. */
function fitSeries(series: Series): Fit {
  if (series.logWeights.length < MIN_ROBUST_READING_COUNT)
    return runSmoother(series, selectProcessVariance(series));

  const pilotSeries = {
    ...series,
    noiseVariances: restoreIsolatedVariances(series, downweightSpikes(series, series.noiseVariances)),
  };
  const processVariance = selectProcessVariance(pilotSeries);
  const pilotFit = runSmoother(pilotSeries, processVariance);
  const finalSeries = {
    ...series,
    noiseVariances: restoreIsolatedVariances(series, downweightOutliers(pilotFit, series.noiseVariances)),
    flexibilities: adaptFlexibilities(series, pilotFit),
  };
  return runSmoother(finalSeries, processVariance);
}

/** Whether the readings since the last gap are numerous enough and span enough days to give a pace. */
function hasPaceEvidence(readings: readonly Reading[]): boolean {
  let spanDays = 0;
  for (let index = readings.length - 2; index >= 0; index -= 1) {
    const intervalDays = countDaysBetween(readings[index]!.date, readings[index + 1]!.date);
    if (intervalDays > MAX_GAP_DAYS) return false;
    spanDays += intervalDays;
    if (spanDays >= MIN_PACE_SPAN_DAYS && readings.length - index >= MIN_PACE_READING_COUNT) return true;
  }
  return false;
}
