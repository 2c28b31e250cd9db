import { toGrams } from '../utils/units';

export const MIN_SCORE = 1;
export const IDEAL_SCORE = 5;
export const MAX_SCORE = 9;
export const SCORES = [1, 2, 3, 4, 5, 6, 7, 8, 9];

const EXCESS_WEIGHT_RATIO_PER_POINT = 0.1;

/** Scores 1 to 3 and 8 to 9 prompt a suggestion to speak to the vet. */
export function needsVetAdvice(score: number): boolean {
  return score <= 3 || score >= 8;
}

/** Estimates the weight at the ideal score, to the gram. Returns null unless `score` is above ideal. */
export function estimateIdealWeightKg(weightKg: number, score: number): number | null {
  if (score <= IDEAL_SCORE) return null;
  return toGrams(weightKg / (1 + EXCESS_WEIGHT_RATIO_PER_POINT * (score - IDEAL_SCORE))) / 1000;
}
