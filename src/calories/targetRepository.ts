import type { Reader, Transaction } from '../database/statements';
import type { LocalDate } from '../utils/localDate';
import type { CalorieTarget } from './calorieTarget';

export type DailyTarget = CalorieTarget & { date: LocalDate };

const SELECT_TARGETS = 'SELECT date, rer, factor, kcalTarget FROM dailyTargets WHERE catId = ?';

/** Returns the newest row on or before `date`, or the first row for an earlier date. */
export async function getDailyTarget(
  reader: Reader,
  catId: string,
  date: LocalDate,
): Promise<DailyTarget | null> {
  return (
    (await reader.getFirst<DailyTarget>(`${SELECT_TARGETS} AND date <= ? ORDER BY date DESC LIMIT 1`, [
      catId,
      date,
    ])) ?? reader.getFirst<DailyTarget>(`${SELECT_TARGETS} ORDER BY date LIMIT 1`, [catId])
  );
}

/** Also drops later rows, which exist if the device's date moved backwards and would restore an outdated target. */
export async function setDailyTarget(
  transaction: Transaction,
  catId: string,
  target: DailyTarget,
): Promise<void> {
  await transaction.run('DELETE FROM dailyTargets WHERE catId = ? AND date >= ?', [catId, target.date]);
  await transaction.insertRows('dailyTargets', [{ catId, ...target }]);
}
