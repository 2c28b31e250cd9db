import { toGrams } from '../utils/units';
import type { CatProfile } from './cat';

const MIN_UNCONFIRMED_TARGET_PERCENT = 70;

type Plan = Pick<CatProfile, 'goal' | 'targetWeightKg'>;

export function isPlanEdited(plan: Plan, storedPlan: Plan | undefined): boolean {
  return plan.goal !== storedPlan?.goal || plan.targetWeightKg !== storedPlan.targetWeightKg;
}

export function isTargetReached({ goal, targetWeightKg }: Plan, weightKg: number): boolean {
  if (targetWeightKg === null || goal === 'maintain') return false;
  return goal === 'lose' ? weightKg <= targetWeightKg : weightKg >= targetWeightKg;
}

export function isTargetFarBelow(targetWeightKg: number, weightKg: number): boolean {
  return 100 * toGrams(targetWeightKg) < MIN_UNCONFIRMED_TARGET_PERCENT * toGrams(weightKg);
}
