import type { Transaction } from '../database/statements';
import { removeOrphanedFiles, runWithFileCleanup } from '../files/orphanedFiles';
import { getFood, insertFoods } from '../foods/foodRepository';
import type { DataContext } from '../services/dataContext';
import { countRecords, mapPhotoFiles } from './backupCats';
import { CAT_TABLE_NAMES, type Backup, type BackupCat } from './backupFormat';
import { readSettings } from './backupSettings';
import { deleteOwnerRecords } from './deleteAllData';
import { createProgress, PHOTO_WORK, type Progress, type ProgressListener } from './progress';

/** Never overwrites a current photo, which a rollback would still need. Returns the stored name of each photo. */
async function writePhotos(
  { files, createId }: DataContext,
  photos: Backup['photos'],
  progress: Progress,
): Promise<Map<string, string>> {
  const storedNames = new Map<string, string>();
  for (const { fileName, base64 } of photos) {
    const currentBase64 =
      files.getSize('photos', fileName) === null ? null : await files.read('photos', fileName, 'base64');
    const isStored = currentBase64 === base64;
    const storedName = isStored || currentBase64 === null ? fileName : `${createId()}.jpg`;
    if (!isStored) await files.write('photos', storedName, base64, 'base64');
    storedNames.set(fileName, storedName);
    await progress.addWork(PHOTO_WORK);
  }
  return storedNames;
}

/** The current catalog takes precedence; a built-in food that it lacks is added hidden, for the meals that refer to it. */
async function insertBackupFoods(transaction: Transaction, foods: Backup['foods']): Promise<void> {
  const newFoods = [];
  for (const food of foods) {
    if (food.source !== 'builtin') newFoods.push(food);
    else if (!(await getFood(transaction, food.id))) newFoods.push({ ...food, hidden: true });
  }
  await insertFoods(transaction, newFoods);
}

async function insertBackupCat(transaction: Transaction, cat: BackupCat, progress: Progress): Promise<void> {
  const catId = cat.profile.id;
  await transaction.insertRows('cats', [cat.profile]);
  for (const tableName of CAT_TABLE_NAMES) {
    await progress.processBatches<object>(cat[tableName], (batch) =>
      transaction.insertRows(
        tableName,
        batch.map((record) => ({ ...record, catId })),
      ),
    );
  }
}

/** Replaces all records, photos and settings with those of `backup`, or on a failure changes none of them. */
export async function restoreBackup(
  context: DataContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database, preferences } = context;
  const previousSettings = readSettings(preferences);
  const progress = createProgress(countRecords(backup.cats) + backup.photos.length * PHOTO_WORK, onProgress);

  async function replaceData(transaction: Transaction) {
    const storedNames = await writePhotos(context, backup.photos, progress);
    await deleteOwnerRecords(transaction);
    await insertBackupFoods(transaction, backup.foods);
    for (const cat of backup.cats) {
      await insertBackupCat(
        transaction,
        mapPhotoFiles(cat, (fileName) => storedNames.get(fileName) ?? null),
        progress,
      );
    }
    await preferences.setMany(backup.settings);
  }

  try {
    await runWithFileCleanup(context, () => database.write(replaceData));
  } catch (error) {
    // Settings and files are outside the transaction, so they are rolled back here.
    await Promise.allSettled([preferences.setMany(previousSettings), removeOrphanedFiles(context)]);
    throw error;
  }
}
