import { roundToDigits } from '../utils/decimal';
import type { DayLog } from './dayLog';
import { sumKcal } from './meal';

/** Above this share of the daily target, Today shows a note about treats. */
export const MAX_TREAT_PERCENT = 10;

/** Returns null for a day without treats. */
export function describeTreatShare({ meals, kcalTarget }: DayLog): { label: string; isHigh: boolean } | null {
  const treats = meals.filter((meal) => meal.foodType === 'treat');
  if (treats.length === 0) return null;
  const percent = roundToDigits((100 * sumKcal(treats)) / kcalTarget, 1);
  // A whole number would hide that the share is above zero, or on which side of the limit it is.
  const needsFraction = [0, MAX_TREAT_PERCENT].includes(Math.round(percent));
  return {
    label: `Treats ${needsFraction ? percent : Math.round(percent)}% of target`,
    isHigh: percent > MAX_TREAT_PERCENT,
  };
}
