import type { Reader } from '../database/statements';
import type { LocalDate } from '../utils/localDate';
import type { Meal } from './meal';

type LastAmount = Pick<Meal, 'foodId' | 'grams'>;

/** Bounds the scan for recent foods, so that its cost does not grow with the history. */
const RECENT_MEAL_COUNT = 60;

export function getMeal(reader: Reader, mealId: string): Promise<Meal | null> {
  return reader.getFirst('SELECT * FROM meals WHERE id = ?', [mealId]);
}

/** Lists the meals of one date in time order. */
export function listMeals(reader: Reader, catId: string, date: LocalDate): Promise<Meal[]> {
  return reader.getAll('SELECT * FROM meals WHERE catId = ? AND date = ? ORDER BY time, createdAt', [
    catId,
    date,
  ]);
}

/** Lists each food of the cat's latest meals once, with the grams of its newest meal, newest first. */
export function listLastAmounts(reader: Reader, catId: string): Promise<LastAmount[]> {
  // With max(), SQLite takes the other columns from the row that has the maximum.
  return reader.getAll(
    `SELECT foodId, grams, max(date || time || createdAt) AS sortKey
     FROM (SELECT foodId, grams, date, time, createdAt FROM meals WHERE catId = ?
           ORDER BY date DESC, time DESC LIMIT ${RECENT_MEAL_COUNT})
     GROUP BY foodId ORDER BY sortKey DESC`,
    [catId],
  );
}
