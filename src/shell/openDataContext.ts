import { advanceLifeStages } from '../cats/lifeStageChanges';
import { openDatabase } from '../database/database';
import { removeOrphanedFiles } from '../files/orphanedFiles';
import { syncFoodCatalog } from '../foods/catalogSync';
import { loadPreferences } from '../preferences/preferences';
import type { DataContext } from '../services/dataContext';
import type { Services } from '../services/services';
import { toLocalDate } from '../utils/localDate';

type StorageServices = Pick<
  Services,
  'openConnection' | 'keyValueStorage' | 'clock' | 'createId' | 'files' | 'locale'
>;

/** Opens the database and the preferences, and brings the stored data up to date. */
export async function openDataContext(services: StorageServices): Promise<DataContext> {
  const { clock, createId, files, locale } = services;
  const [database, preferences] = await Promise.all([
    services.openConnection().then(openDatabase),
    loadPreferences(services.keyValueStorage),
  ]);
  const context = { database, preferences, clock, createId, files, locale };
  // Each task runs again at the next start, and a full disk must not prevent reading the records.
  await Promise.allSettled([
    syncFoodCatalog(database),
    advanceLifeStages(database, toLocalDate(clock.now())),
    removeOrphanedFiles(context),
  ]);
  return context;
}
