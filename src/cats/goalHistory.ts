import { findGoalOfFactor } from '../calories/calorieTarget';
import { getDailyTarget } from '../calories/targetRepository';
import type { Transaction } from '../database/statements';
import { shiftDays } from '../utils/localDate';
import { setGoalChange, type GoalChange } from './catRepository';

/**
 * Records `change` unless its goal is the one of the day before. A cat's first goal has no row,
 * so that day's target supplies it; on the cat's first day, `change` replaces the first goal.
 */
export async function recordGoalChange(
  transaction: Transaction,
  catId: string,
  change: GoalChange,
): Promise<void> {
  await transaction.run('DELETE FROM goalChanges WHERE catId = ? AND date >= ?', [catId, change.date]);
  const target = await getDailyTarget(transaction, catId, shiftDays(change.date, -1));
  if (target && target.date < change.date && findGoalOfFactor(target.factor) !== change.goal) {
    await setGoalChange(transaction, catId, change);
  }
}
