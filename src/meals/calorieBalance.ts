import { classifyIntake, type IntakeStatus } from '../calories/intakeStatus';
import { roundToDigits } from '../utils/decimal';

type CalorieBalance = {
  status: IntakeStatus;
  /** Rounded, so that it and `kcalDifference` add up to the target on screen. */
  kcalEaten: number;
  /** The distance from the target, in either direction. */
  kcalDifference: number;
  /** Follows `kcalDifference`, as in "67 kcal remaining". */
  differenceLabel: string;
};

export function calculateBalance(exactKcal: number, kcalTarget: number, isToday: boolean): CalorieBalance {
  const kcalEaten = roundToDigits(exactKcal, 0);
  const shortfallLabel = isToday ? 'kcal remaining' : 'kcal under';
  return {
    status: classifyIntake(exactKcal, kcalTarget),
    kcalEaten,
    kcalDifference: Math.abs(kcalTarget - kcalEaten),
    differenceLabel: kcalEaten > kcalTarget ? 'kcal over' : shortfallLabel,
  };
}
