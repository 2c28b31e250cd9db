import type { CalorieInput } from './calorieTarget';

const LOW_TARGET_KCAL = 150;
const HIGH_TARGET_KCAL = 600;

const LIFE_STAGE_PHRASES = {
  kitten: 'a growing kitten',
  adult: 'a neutered adult',
  postNeuter: 'a recently neutered cat',
  senior: 'a senior cat',
};

export const GUIDELINE_SOURCES = [
  '2021 AAHA Nutrition and Weight Management Guidelines',
  'Merck Veterinary Manual',
];

/** Returns null for a target in the usual range. */
export function describeUnusualTarget(kcalTarget: number): string | null {
  if (kcalTarget < LOW_TARGET_KCAL) {
    return `This is below ${LOW_TARGET_KCAL} kcal a day. That is common for small cats and on a diet, but check it with your vet.`;
  }
  if (kcalTarget > HIGH_TARGET_KCAL) {
    return `This is above ${HIGH_TARGET_KCAL} kcal a day. That can suit a large or growing cat, but check it with your vet.`;
  }
  return null;
}

/** Completes "The factor for …". */
export function describeFactor({ lifeStage, neutered, goal }: CalorieInput): string {
  if (goal === 'lose') return 'gradual weight loss';
  const phrase =
    lifeStage === 'adult' && !neutered ? 'an adult who is not neutered' : LIFE_STAGE_PHRASES[lifeStage];
  return goal === 'gain' ? `${phrase}, plus 20% to gain weight` : phrase;
}
