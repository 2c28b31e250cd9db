import type { Cat } from '../cats/cat';
import type { Transaction } from '../database/statements';
import type { LocalDate } from '../utils/localDate';
import { getLatestWeightEntry } from '../weight/weightRepository';
import { calculateCalorieTarget } from './calorieTarget';
import { setDailyTarget } from './targetRepository';

/** Writes the target of `today` from the cat's profile and latest weigh-in. Earlier days keep theirs. */
export async function recalculateTarget(
  transaction: Transaction,
  cat: Cat,
  today: LocalDate,
): Promise<number> {
  const { weightKg } = await getLatestWeightEntry(transaction, cat.id);
  const target = calculateCalorieTarget({ ...cat, weightKg });
  await setDailyTarget(transaction, cat.id, { date: today, ...target });
  return target.kcalTarget;
}
