import { roundToDigits } from '../utils/decimal';

export type IntakeStatus = 'under' | 'within' | 'over';

/** A day is within target from 90% to 110%, both inclusive. */
export function classifyIntake(kcalEaten: number, kcalTarget: number): IntakeStatus {
  const percent = roundToDigits((100 * kcalEaten) / kcalTarget, 6);
  if (percent < 90) return 'under';
  return percent > 110 ? 'over' : 'within';
}
