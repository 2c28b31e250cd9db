import { runFilter, type Fit, type Series } from './smoother';

/** Candidates for the process variance are powers of ten with an exponent in this range. */
const MIN_EXPONENT = -11;
const MAX_EXPONENT = -4;
/** Normal prior on the exponent, which decides when there are few readings. */
const PRIOR_EXPONENT = -7;
const PRIOR_DEVIATION = 1.5;
/** Share of the flexibility that stays uniform, so that a flat stretch can still begin to bend. */
const UNIFORM_FLEXIBILITY = 0.1;

/** Maximizes the posterior: climbs in powers of ten, then interpolates the peak with a parabola. */
export function selectProcessVariance(series: Series): number {
  const getLogPosterior = (exponent: number) =>
    runFilter(series, 10 ** exponent).logLikelihood -
    ((exponent - PRIOR_EXPONENT) / PRIOR_DEVIATION) ** 2 / 2;

  let exponent = PRIOR_EXPONENT;
  let below = getLogPosterior(exponent - 1);
  let current = getLogPosterior(exponent);
  let above = getLogPosterior(exponent + 1);
  while (above > current && exponent < MAX_EXPONENT) {
    exponent += 1;
    [below, current, above] = [current, above, getLogPosterior(exponent + 1)];
  }
  while (below > current && exponent > MIN_EXPONENT) {
    exponent -= 1;
    [below, current, above] = [getLogPosterior(exponent - 1), below, current];
  }
  const isPeak = current > below && current > above;
  const peakOffset = isPeak ? (above - below) / (2 * (2 * current - above - below)) : 0;
  return 10 ** (exponent + peakOffset);
}

/** Moves flexibility to the intervals where `fit` bends, so that a diet's start does not roughen a stable year. */
export function adaptFlexibilities({ intervalDays }: Series, { curvatures }: Fit): Float64Array {
  let squaredSum = 0;
  let totalDays = 0;
  for (let index = 0; index < curvatures.length; index += 1) {
    squaredSum += curvatures[index]! ** 2 * intervalDays[index]!;
    totalDays += intervalDays[index]!;
  }
  const meanSquare = squaredSum / totalDays || 1;
  return curvatures.map(
    (curvature) => UNIFORM_FLEXIBILITY + ((1 - UNIFORM_FLEXIBILITY) * curvature * curvature) / meanSquare,
  );
}
