import { getDailyTarget } from '../calories/targetRepository';
import type { Reader } from '../database/statements';
import type { LocalDate } from '../utils/localDate';
import type { Meal } from './meal';
import { listMeals } from './mealRepository';

/** The meals of one date, and the target that applied on that date. */
export type DayLog = { meals: Meal[]; kcalTarget: number };

export async function loadDayLog(reader: Reader, catId: string, date: LocalDate): Promise<DayLog> {
  const target = await getDailyTarget(reader, catId, date);
  if (!target) throw new Error(`No daily target has catId ${catId}.`);
  return { meals: await listMeals(reader, catId, date), kcalTarget: target.kcalTarget };
}
