import type { Fit, Series } from './smoother';

/** A full bladder or a meal changes a cat's weight by about 1%, on any scale. */
const BODY_VARIANCE = 0.007 ** 2;
/** The scale's error is assumed to be this large until the readings show otherwise. */
const PRIOR_SCALE_VARIANCE_KG2 = 0.05 ** 2;
const PRIOR_READING_COUNT = 3;
const MIN_SCALE_VARIANCE_KG2 = 0.005 ** 2;
/** Residuals beyond this many standard deviations are capped when the noise is estimated. */
const RESIDUAL_CAP = 2.5;
const NOISE_ITERATION_COUNT = 3;
/** The noise is estimated from this many readings on each side, because owners change scales. */
const NOISE_WINDOW_RADIUS = 60;
/** Distance from the running median, in standard deviations. */
const SPIKE_THRESHOLD = 3;
/** Prior odds that a reading is an outlier, and the variance of an outlier's relative error. */
const OUTLIER_ODDS = 0.04;
const OUTLIER_VARIANCE = 0.07 ** 2;
/** An outlier's variance is this multiple of its squared residual: the further off, the less it counts. */
const OUTLIER_INFLATION = 4;

/** Returns the variance of each log weight if none were an outlier: body noise plus the scale's error. */
export function estimateNoiseVariances(weightsKg: Float64Array, intervalDays: Float64Array): Float64Array {
  const squaredResiduals = calculateSquaredResiduals(weightsKg, intervalDays);
  const bodyVariances = weightsKg.map((weightKg) => BODY_VARIANCE * weightKg * weightKg);
  let scaleVariances: Float64Array = new Float64Array(weightsKg.length).fill(PRIOR_SCALE_VARIANCE_KG2);
  for (let iteration = 0; iteration < NOISE_ITERATION_COUNT; iteration += 1) {
    scaleVariances = refineScaleVariances(squaredResiduals, bodyVariances, scaleVariances);
  }
  return weightsKg.map((weightKg, index) => BODY_VARIANCE + scaleVariances[index]! / (weightKg * weightKg));
}

/** Squared distance of each inner reading from the line through its neighbours, scaled to one reading's variance. */
function calculateSquaredResiduals(weightsKg: Float64Array, intervalDays: Float64Array): Float64Array {
  const squaredResiduals = new Float64Array(weightsKg.length);
  for (let index = 1; index < weightsKg.length - 1; index += 1) {
    const nextShare = intervalDays[index - 1]! / (intervalDays[index - 1]! + intervalDays[index]!);
    const previousShare = 1 - nextShare;
    const residual =
      weightsKg[index]! - previousShare * weightsKg[index - 1]! - nextShare * weightsKg[index + 1]!;
    squaredResiduals[index] =
      (residual * residual) / (1 + previousShare * previousShare + nextShare * nextShare);
  }
  return squaredResiduals;
}

/** Moving winsorized mean of the variance that body noise does not explain, shrunk to the prior. In kg². */
function refineScaleVariances(
  squaredResiduals: Float64Array,
  bodyVariances: Float64Array,
  scaleVariances: Float64Array,
): Float64Array {
  const lastInnerIndex = Math.max(0, squaredResiduals.length - 2);
  const prefixSums = new Float64Array(lastInnerIndex + 1);
  for (let index = 1; index <= lastInnerIndex; index += 1) {
    const bodyVariance = bodyVariances[index]!;
    const cap = RESIDUAL_CAP ** 2 * (bodyVariance + scaleVariances[index]!);
    prefixSums[index] = prefixSums[index - 1]! + Math.min(squaredResiduals[index]!, cap) - bodyVariance;
  }
  return scaleVariances.map((_, index) => {
    const start = index > NOISE_WINDOW_RADIUS ? index - NOISE_WINDOW_RADIUS : 0;
    const end = Math.min(lastInnerIndex, index + NOISE_WINDOW_RADIUS);
    const sum = prefixSums[end]! - prefixSums[start]! + PRIOR_READING_COUNT * PRIOR_SCALE_VARIANCE_KG2;
    return Math.max(MIN_SCALE_VARIANCE_KG2, sum / (end - start + PRIOR_READING_COUNT));
  });
}

function getMedianOfThree(first: number, second: number, third: number): number {
  return Math.max(Math.min(first, second), Math.min(Math.max(first, second), third));
}

/** Tukey's end-point rule: an end reading is compared with its neighbour and with the extrapolated line. */
function getEndMedian({ logWeights, intervalDays }: Series, index: number, step: 1 | -1): number {
  const offset = step === 1 ? 0 : -1;
  const near = logWeights[index + step]!;
  const far = getMedianOfThree(near, logWeights[index + 2 * step]!, logWeights[index + 3 * step]!);
  const intervalRatio = intervalDays[index + offset]! / intervalDays[index + offset + step]!;
  return getMedianOfThree(logWeights[index]!, near, near + 2 * intervalRatio * (near - far));
}

/** Inflates the variance of readings far from the running median of three, which follows ramps and steps. */
export function downweightSpikes(series: Series, baseVariances: Float64Array): Float64Array {
  const { logWeights } = series;
  const lastIndex = logWeights.length - 1;
  const getMedian = (index: number) => {
    if (index === 0) return getEndMedian(series, index, 1);
    if (index === lastIndex) return getEndMedian(series, index, -1);
    return getMedianOfThree(logWeights[index - 1]!, logWeights[index]!, logWeights[index + 1]!);
  };
  return baseVariances.map((variance, index) => {
    const squaredDistance = (logWeights[index]! - getMedian(index)) ** 2;
    return squaredDistance > SPIKE_THRESHOLD ** 2 * variance ? OUTLIER_INFLATION * squaredDistance : variance;
  });
}

/** Reweights each reading by its probability of being an outlier, in a mixture of two normal distributions. */
export function downweightOutliers(fit: Fit, baseVariances: Float64Array): Float64Array {
  const { deletionResiduals, predictionVariances } = fit;
  return baseVariances.map((variance, index) => {
    const residual = deletionResiduals[index]!;
    const squaredResidual = residual * residual;
    const inlierVariance = variance + predictionVariances[index]!;
    // The outlier probability is negligible for most readings, which saves the exponential.
    if (squaredResidual < 2 * inlierVariance) return variance;

    const outlierVariance = inlierVariance + OUTLIER_VARIANCE;
    const odds =
      OUTLIER_ODDS *
      Math.sqrt(inlierVariance / outlierVariance) *
      Math.exp((squaredResidual / 2) * (1 / inlierVariance - 1 / outlierVariance));
    const inlierProbability = 1 / (1 + odds);
    const inflatedVariance = variance + OUTLIER_INFLATION * squaredResidual;
    return 1 / (inlierProbability / variance + (1 - inlierProbability) / inflatedVariance);
  });
}
