import { recalculateTarget } from '../calories/recalculateTarget';
import type { Transaction } from '../database/statements';
import { runWithFileCleanup } from '../files/orphanedFiles';
import { storePhoto, type PhotoValue } from '../files/photos';
import { assertFeatureAllowed } from '../premium/gates';
import type { DataContext } from '../services/dataContext';
import { toLocalDate } from '../utils/localDate';
import { createWeightEntry } from '../weight/weightEntry';
import { getLatestWeightEntry } from '../weight/weightRepository';
import type { Cat, CatProfile } from './cat';
import { listCats } from './catRepository';
import { recordGoalChange } from './goalHistory';
import { deleteLifeStageNotice, getLifeStageNotice } from './lifeStageChanges';
import { SELECTED_CAT_ID } from './selectedCat';
import { writeForCat } from './writeForCat';

export type CatInput = { profile: CatProfile; weightKg: number; photo: PhotoValue };

function insertTodaysWeight(context: DataContext, transaction: Transaction, catId: string, weightKg: number) {
  const date = toLocalDate(context.clock.now());
  return transaction.insertRows('weightEntries', [
    createWeightEntry(context, catId, { date, weightKg, note: null }),
  ]);
}

async function applyChanges(context: DataContext, transaction: Transaction, cat: Cat, changes: Partial<Cat>) {
  const today = toLocalDate(context.clock.now());
  const changedCat = { ...cat, ...changes };
  await transaction.updateRow('cats', cat.id, changes);
  if (changedCat.goal !== cat.goal) {
    await recordGoalChange(transaction, cat.id, { date: today, goal: changedCat.goal });
  }
  const kcalTarget = await recalculateTarget(transaction, changedCat, today);
  const notice = await getLifeStageNotice(transaction, cat.id);
  if (notice && (changedCat.lifeStage !== cat.lifeStage || kcalTarget !== notice.currentKcal)) {
    await deleteLifeStageNotice(transaction, cat.id);
  }
}

/** Creates the cat with its first weigh-in and target, and selects it. */
export async function addCat(context: DataContext, { profile, weightKg, photo }: CatInput): Promise<void> {
  const { database, preferences, clock, createId } = context;
  const catId = createId();
  await runWithFileCleanup(context, () =>
    database.write(async (transaction) => {
      assertFeatureAllowed(preferences, await listCats(transaction), 'addCat');
      const photoFile = await storePhoto(context, photo);
      const cat = {
        ...profile,
        id: catId,
        photoFile,
        createdAt: clock.now().toISOString(),
        archived: false,
      };
      await transaction.insertRows('cats', [cat]);
      await insertTodaysWeight(context, transaction, cat.id, weightKg);
      await recalculateTarget(transaction, cat, toLocalDate(clock.now()));
    }),
  );
  // The cat is saved, so a failure to select it is not reported: a retry would add it twice.
  await preferences.set(SELECTED_CAT_ID, catId).catch(() => undefined);
}

/** A `weightKg` that differs from the latest weigh-in is logged as today's. */
export function updateCat(
  context: DataContext,
  catId: string,
  { profile, weightKg, photo }: CatInput,
): Promise<void> {
  return runWithFileCleanup(context, () =>
    writeForCat(context, catId, async (transaction, cat) => {
      const latestEntry = await getLatestWeightEntry(transaction, catId);
      if (weightKg !== latestEntry.weightKg) await insertTodaysWeight(context, transaction, catId, weightKg);
      await applyChanges(context, transaction, cat, {
        ...profile,
        photoFile: await storePhoto(context, photo),
      });
    }),
  );
}

export function switchToMaintain(context: DataContext, catId: string): Promise<void> {
  return writeForCat(context, catId, (transaction, cat) =>
    applyChanges(context, transaction, cat, { goal: 'maintain' }),
  );
}

/** Deletes the cat with all of its records and files. A read-only cat can be deleted too. */
export async function deleteCat(context: DataContext, catId: string): Promise<void> {
  await runWithFileCleanup(context, () =>
    context.database.write((transaction) => transaction.run('DELETE FROM cats WHERE id = ?', [catId])),
  );
}
