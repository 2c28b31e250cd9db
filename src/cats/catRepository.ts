import type { Reader, Transaction } from '../database/statements';
import type { LocalDate } from '../utils/localDate';
import type { Cat, Goal } from './cat';

type CatRow = Omit<Cat, 'neutered' | 'lifeStageManual' | 'archived'> & {
  neutered: number;
  lifeStageManual: number;
  archived: number;
};

export type GoalChange = { date: LocalDate; goal: Goal };

/** Lists all cats, archived ones included, oldest profile first. */
export async function listCats(reader: Reader): Promise<Cat[]> {
  const rows = await reader.getAll<CatRow>('SELECT * FROM cats ORDER BY createdAt, rowid');
  return rows.map((row) => ({
    ...row,
    neutered: row.neutered === 1,
    lifeStageManual: row.lifeStageManual === 1,
    archived: row.archived === 1,
  }));
}

export function listGoalChanges(reader: Reader, catId: string): Promise<GoalChange[]> {
  return reader.getAll('SELECT date, goal FROM goalChanges WHERE catId = ? ORDER BY date', [catId]);
}

export async function setGoalChange(
  transaction: Transaction,
  catId: string,
  { date, goal }: GoalChange,
): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO goalChanges (catId, date, goal) VALUES (?, ?, ?)', [
    catId,
    date,
    goal,
  ]);
}
