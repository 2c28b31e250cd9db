/** Parallel arrays with one element per reading. Variances are those of the log weight. */
export type Series = {
  /** Days until the next reading; 0 for the last one. */
  intervalDays: Float64Array;
  logWeights: Float64Array;
  noiseVariances: Float64Array;
  /** Relative variance of the slope's random walk over the interval that follows the reading. */
  flexibilities: Float64Array;
};

type FilterResult = {
  innovations: Float64Array;
  precisions: Float64Array;
  levelGains: Float64Array;
  slopeGains: Float64Array;
  logLikelihood: number;
  finalSlope: number;
  finalSlopeVariance: number;
};

export type Fit = {
  levels: Float64Array;
  levelVariances: Float64Array;
  /** Second derivative of the level, per day squared. */
  curvatures: Float64Array;
  /** Difference between each reading and its prediction from all other readings. */
  deletionResiduals: Float64Array;
  predictionVariances: Float64Array;
  finalSlope: number;
  finalSlopeVariance: number;
};

const INITIAL_LEVEL_VARIANCE = 1;
/** A young kitten gains about 2% a day. */
const INITIAL_SLOPE_VARIANCE = 0.02 ** 2;

/** Kalman filter for a level whose slope is a random walk with `processVariance` per day. */
export function runFilter(series: Series, processVariance: number): FilterResult {
  const { intervalDays, logWeights, noiseVariances, flexibilities } = series;
  const count = logWeights.length;
  const innovations = new Float64Array(count);
  const precisions = new Float64Array(count);
  const levelGains = new Float64Array(count);
  const slopeGains = new Float64Array(count);
  let level = logWeights[0]!;
  let slope = 0;
  let levelVariance = INITIAL_LEVEL_VARIANCE;
  let covariance = 0;
  let slopeVariance = INITIAL_SLOPE_VARIANCE;
  let deviance = 0;

  for (let index = 0; index < count; index += 1) {
    const noiseVariance = noiseVariances[index]!;
    const innovation = (innovations[index] = logWeights[index]! - level);
    const precision = (precisions[index] = 1 / (levelVariance + noiseVariance));
    const levelGain = (levelGains[index] = levelVariance * precision);
    const slopeGain = (slopeGains[index] = covariance * precision);
    deviance += innovation * innovation * precision - Math.log(precision);

    // Update with the reading.
    level += levelGain * innovation;
    slope += slopeGain * innovation;
    slopeVariance -= slopeGain * covariance;
    covariance = slopeGain * noiseVariance;
    levelVariance = levelGain * noiseVariance;

    // Predict the next reading.
    const days = intervalDays[index]!;
    const addedVariance = processVariance * flexibilities[index]! * days;
    level += slope * days;
    levelVariance += days * (2 * covariance + days * (slopeVariance + addedVariance / 3));
    covariance += days * (slopeVariance + addedVariance / 2);
    slopeVariance += addedVariance;
  }
  return {
    innovations,
    precisions,
    levelGains,
    slopeGains,
    logLikelihood: -deviance / 2,
    finalSlope: slope,
    finalSlopeVariance: slopeVariance,
  };
}

/** Disturbance smoother. The levels that it returns are those of a cubic smoothing spline. */
export function runSmoother(series: Series, processVariance: number): Fit {
  const { intervalDays, logWeights, noiseVariances, flexibilities } = series;
  const { innovations, precisions, levelGains, slopeGains, finalSlope, finalSlopeVariance } = runFilter(
    series,
    processVariance,
  );
  const count = logWeights.length;
  const levels = new Float64Array(count);
  const levelVariances = new Float64Array(count);
  const curvatures = new Float64Array(count);
  const deletionResiduals = new Float64Array(count);
  const predictionVariances = new Float64Array(count);
  // Score vector and information matrix of the later readings with respect to the state.
  let levelScore = 0;
  let slopeScore = 0;
  let levelInformation = 0;
  let crossInformation = 0;
  let slopeInformation = 0;

  for (let index = count - 1; index >= 0; index -= 1) {
    // Propagate back from the next reading.
    const days = intervalDays[index]!;
    curvatures[index] = processVariance * flexibilities[index]! * (slopeScore + (levelScore * days) / 2);
    slopeScore += days * levelScore;
    slopeInformation += days * (2 * crossInformation + days * levelInformation);
    crossInformation += days * levelInformation;

    // Include the reading.
    const levelGain = levelGains[index]!;
    const slopeGain = slopeGains[index]!;
    const precision = precisions[index]!;
    const levelTerm = levelInformation * levelGain + crossInformation * slopeGain;
    const slopeTerm = crossInformation * levelGain + slopeInformation * slopeGain;
    const score = innovations[index]! * precision - levelGain * levelScore - slopeGain * slopeScore;
    const information = precision + levelGain * levelTerm + slopeGain * slopeTerm;
    levelScore += score;
    levelInformation += information - 2 * levelTerm;
    crossInformation -= slopeTerm;

    const noiseVariance = noiseVariances[index]!;
    const predictionVariance = Math.abs(1 / information - noiseVariance);
    levels[index] = logWeights[index]! - noiseVariance * score;
    levelVariances[index] = predictionVariance * noiseVariance * information;
    deletionResiduals[index] = score / information;
    predictionVariances[index] = predictionVariance;
  }
  return {
    levels,
    levelVariances,
    curvatures,
    deletionResiduals,
    predictionVariances,
    finalSlope,
    finalSlopeVariance,
  };
}
