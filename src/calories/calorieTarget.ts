import type { CatProfile, Goal } from '../cats/cat';
import { roundToDigits } from '../utils/decimal';

export type CalorieInput = Pick<
  CatProfile,
  'lifeStage' | 'neutered' | 'goal' | 'targetWeightKg' | 'kcalOverride'
> & {
  weightKg: number;
};

/** `rer` is the resting energy requirement in kcal a day. */
export type CalorieTarget = { rer: number; factor: number; kcalTarget: number };

const LIFE_STAGE_FACTORS = { kitten: 2.5, adult: 1.2, postNeuter: 1.2, senior: 1.1 };
const INTACT_ADULT_FACTOR = 1.4;
const LOSE_FACTOR = 0.8;
const GAIN_MULTIPLIER = 1.2;
const ROUNDING_STEP_KCAL = 5;

/** Returns the weight at which the resting energy requirement is calculated. */
export function getBasisWeightKg({ goal, targetWeightKg, weightKg }: CalorieInput): number {
  return goal === 'lose' ? (targetWeightKg ?? weightKg) : weightKg;
}

function calculateFactor({ lifeStage, neutered, goal }: CalorieInput): number {
  if (goal === 'lose') return LOSE_FACTOR;
  const factor = lifeStage === 'adult' && !neutered ? INTACT_ADULT_FACTOR : LIFE_STAGE_FACTORS[lifeStage];
  return goal === 'gain' ? roundToDigits(factor * GAIN_MULTIPLIER, 2) : factor;
}

/** Returns the goal that produced `factor`. No two goals share a factor. */
export function findGoalOfFactor(factor: number): Goal {
  if (factor === LOSE_FACTOR) return 'lose';
  return [...Object.values(LIFE_STAGE_FACTORS), INTACT_ADULT_FACTOR].includes(factor) ? 'maintain' : 'gain';
}

export function calculateCalorieTarget(input: CalorieInput): CalorieTarget {
  const rer = 70 * getBasisWeightKg(input) ** 0.75;
  const factor = calculateFactor(input);
  const calculatedKcal = Math.round((rer * factor) / ROUNDING_STEP_KCAL) * ROUNDING_STEP_KCAL;
  return { rer, factor, kcalTarget: input.kcalOverride ?? calculatedKcal };
}
