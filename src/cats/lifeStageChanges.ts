import { recalculateTarget } from '../calories/recalculateTarget';
import { getDailyTarget } from '../calories/targetRepository';
import type { Database } from '../database/database';
import type { Reader, Transaction } from '../database/statements';
import type { LocalDate } from '../utils/localDate';
import type { Cat } from './cat';
import { listCats } from './catRepository';
import { suggestLifeStage } from './lifeStage';

type LifeStageNotice = { previousKcal: number; currentKcal: number };

async function advanceLifeStage(transaction: Transaction, cat: Cat, today: LocalDate): Promise<void> {
  const lifeStage = suggestLifeStage(cat, today);
  // A device date that moves backwards must not make a dieting adult a kitten, which cannot have that goal.
  if (lifeStage === cat.lifeStage || (lifeStage === 'kitten' && cat.goal === 'lose')) return;

  const previousTarget = await getDailyTarget(transaction, cat.id, today);
  await transaction.updateRow('cats', cat.id, { lifeStage });
  const currentKcal = await recalculateTarget(transaction, { ...cat, lifeStage }, today);
  if (previousTarget && previousTarget.kcalTarget !== currentKcal) {
    await transaction.run(
      'INSERT OR REPLACE INTO lifeStageNotices (catId, previousKcal, currentKcal) VALUES (?, ?, ?)',
      [cat.id, previousTarget.kcalTarget, currentKcal],
    );
  }
}

/** Moves each automatic life stage to the one for `today`, and leaves a notice if that changes the target. */
export function advanceLifeStages(database: Database, today: LocalDate): Promise<void> {
  return database.write(async (transaction) => {
    for (const cat of await listCats(transaction)) {
      if (!cat.lifeStageManual) await advanceLifeStage(transaction, cat, today);
    }
  });
}

export function getLifeStageNotice(reader: Reader, catId: string): Promise<LifeStageNotice | null> {
  return reader.getFirst('SELECT previousKcal, currentKcal FROM lifeStageNotices WHERE catId = ?', [catId]);
}

export async function deleteLifeStageNotice(transaction: Transaction, catId: string): Promise<void> {
  await transaction.run('DELETE FROM lifeStageNotices WHERE catId = ?', [catId]);
}

export function dismissLifeStageNotice(database: Database, catId: string): Promise<void> {
  return database.write((transaction) => deleteLifeStageNotice(transaction, catId));
}
