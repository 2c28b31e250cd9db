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
const SPIKE_THRESHOLD = 3;
const OUTLIER_ODDS = 0.04;
const OUTLIER_VARIANCE = 0.07 ** 2;
const OUTLIER_INFLATION = 4;

/** Returns the variance of each log weight if none were an outlier: body noise plus the scale's error. */
export function estimateNoiseVariances(weightsKg: Float64Array, intervalDays: Float64Array): Float64Array {
  const scaleVariance = estimateScaleVariance(weightsKg, intervalDays);
  return weightsKg.map((weightKg) => BODY_VARIANCE + scaleVariance / (weightKg * weightKg));
}

/** Winsorized variance, in kg², of each reading's distance from the line through its two neighbours. */
function estimateScaleVariance(weightsKg: Float64Array, intervalDays: Float64Array): number {
  const count = Math.max(0, weightsKg.length - 2);
  const squaredResiduals = new Float64Array(count);
  let bodyVarianceSum = 0;
  for (let index = 0; index < count; index += 1) {
    const weightKg = weightsKg[index + 1]!;
    const nextShare = intervalDays[index]! / (intervalDays[index]! + intervalDays[index + 1]!);
    const previousShare = 1 - nextShare;
    const residual = weightKg - previousShare * weightsKg[index]! - nextShare * weightsKg[index + 2]!;
    squaredResiduals[index] =
      (residual * residual) / (1 + previousShare * previousShare + nextShare * nextShare);
    bodyVarianceSum += BODY_VARIANCE * weightKg * weightKg;
  }

  const bodyVariance = bodyVarianceSum / Math.max(1, count);
  let scaleVariance = PRIOR_SCALE_VARIANCE_KG2;
  for (let iteration = 0; iteration < NOISE_ITERATION_COUNT; iteration += 1) {
    const cap = RESIDUAL_CAP ** 2 * (bodyVariance + scaleVariance);
    let sum = PRIOR_READING_COUNT * PRIOR_SCALE_VARIANCE_KG2 - bodyVarianceSum;
    for (let index = 0; index < count; index += 1) {
      const squaredResidual = squaredResiduals[index]!;
      sum += squaredResidual < cap ? squaredResidual : cap;
    }
    scaleVariance = Math.max(MIN_SCALE_VARIANCE_KG2, sum / (count + PRIOR_READING_COUNT));
  }
  return scaleVariance;
}

function getMedianOfThree(first: number, second: number, third: number): number {
  if (first < second === second < third) return second;
  return second < first === first < third ? first : third;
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
