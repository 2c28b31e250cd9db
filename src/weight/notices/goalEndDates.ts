import { findGoalOfFactor } from '../../calories/calorieTarget';
import { getDailyTarget } from '../../calories/targetRepository';
import type { Goal } from '../../cats/cat';
import { listGoalChanges } from '../../cats/catRepository';
import type { Reader } from '../../database/statements';
import { shiftDays, type LocalDate } from '../../utils/localDate';

/** For each goal that the cat had before, the date of the latest change away from it. */
export type GoalEndDates = Partial<Record<Goal, LocalDate>>;

export async function loadGoalEndDates(reader: Reader, catId: string): Promise<GoalEndDates> {
  const changes = await listGoalChanges(reader, catId);
  if (!changes[0]) return {};
  // The first goal has no row, so the target of its last day supplies it.
  const target = await getDailyTarget(reader, catId, shiftDays(changes[0].date, -1));
  let previousGoal = target && findGoalOfFactor(target.factor);
  const endDates: GoalEndDates = {};
  for (const { date, goal } of changes) {
    if (previousGoal) endDates[previousGoal] = date;
    previousGoal = goal;
  }
  return endDates;
}
