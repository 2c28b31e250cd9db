import { listCats } from '../cats/catRepository';
import { writeForCat } from '../cats/writeForCat';
import type { Transaction } from '../database/statements';
import { runWithFileCleanup } from '../files/orphanedFiles';
import { storePhoto } from '../files/photos';
import { assertFeatureAllowed } from '../premium/gates';
import type { DataContext } from '../services/dataContext';
import type { BcsEntry, BcsInput } from './bcsEntry';

/** Everything that Undo needs, because the photo file is removed with its entry. */
type DeletedBcsEntry = { entry: BcsEntry; photoBase64: string | null };

function changeEntries<Result>(
  context: DataContext,
  catId: string,
  change: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runWithFileCleanup(context, () => writeForCat(context, catId, change));
}

/** Stores the photo and resolves to the editable columns. Only a newly picked photo needs premium. */
async function prepareColumns(
  context: DataContext,
  transaction: Transaction,
  { photo, ...columns }: BcsInput,
) {
  if (photo && 'pickedUri' in photo) {
    assertFeatureAllowed(context.preferences, await listCats(transaction), 'bcsPhotos');
  }
  return { ...columns, photoFile: await storePhoto(context, photo) };
}

async function readPhoto({ files }: DataContext, photoFile: string | null): Promise<string | null> {
  if (photoFile === null || files.getSize('photos', photoFile) === null) return null;
  return files.read('photos', photoFile, 'base64');
}

export function logBcs(context: DataContext, catId: string, input: BcsInput): Promise<void> {
  return changeEntries(context, catId, async (transaction) => {
    const columns = await prepareColumns(context, transaction, input);
    const createdAt = context.clock.now().toISOString();
    await transaction.insertRows('bcsEntries', [{ ...columns, id: context.createId(), catId, createdAt }]);
  });
}

export function updateBcsEntry(context: DataContext, entry: BcsEntry, input: BcsInput): Promise<void> {
  return changeEntries(context, entry.catId, async (transaction) =>
    transaction.updateRow('bcsEntries', entry.id, await prepareColumns(context, transaction, input)),
  );
}

/** Resolves to null if `entry` was already deleted, as on a double tap. */
export function deleteBcsEntry(context: DataContext, entry: BcsEntry): Promise<DeletedBcsEntry | null> {
  return changeEntries(context, entry.catId, async (transaction) => {
    const deletedCount = await transaction.run('DELETE FROM bcsEntries WHERE id = ?', [entry.id]);
    if (deletedCount === 0) return null;
    return { entry, photoBase64: await readPhoto(context, entry.photoFile) };
  });
}

export function restoreBcsEntry(
  context: DataContext,
  { entry, photoBase64 }: DeletedBcsEntry,
): Promise<void> {
  return writeForCat(context, entry.catId, async (transaction) => {
    await transaction.insertRows('bcsEntries', [entry]);
    if (entry.photoFile !== null && photoBase64 !== null) {
      await context.files.write('photos', entry.photoFile, photoBase64, 'base64');
    }
  });
}
