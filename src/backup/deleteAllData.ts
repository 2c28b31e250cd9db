import type { Transaction } from '../database/statements';
import { removeOrphanedFiles } from '../files/orphanedFiles';
import { PREMIUM_KEY_PREFIX } from '../premium/entitlement';
import type { DataContext } from '../services/dataContext';

/** Deletes every row except the food catalog. */
export async function deleteOwnerRecords(transaction: Transaction): Promise<void> {
  await transaction.run('DELETE FROM cats');
  await transaction.run("DELETE FROM foods WHERE source <> 'builtin' OR hidden");
}

/** Deletes all records, files and settings, but not the purchase. Each step can be repeated after a failure. */
export async function deleteAllData(context: DataContext): Promise<void> {
  await context.database.write(deleteOwnerRecords);
  await context.preferences.removeWhere((key) => !key.startsWith(PREMIUM_KEY_PREFIX));
  await removeOrphanedFiles(context);
  await context.database.compact();
}
