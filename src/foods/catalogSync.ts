import type { Database } from '../database/database';
import { FOOD_CATALOG, type FoodCatalog } from './catalog';
import { replaceBuiltinFoods } from './foodRepository';

const VERSION_KEY = 'foodCatalogVersion';

/** Loads `catalog` in one transaction, unless the database already holds its version. */
export function syncFoodCatalog(database: Database, catalog: FoodCatalog = FOOD_CATALOG): Promise<void> {
  const { version, updatedAt, entries } = catalog;
  return database.write(async (transaction) => {
    const stored = await transaction.getFirst<{ value: string }>('SELECT value FROM metadata WHERE key = ?', [
      VERSION_KEY,
    ]);
    if (stored?.value === version) return;
    await replaceBuiltinFoods(
      transaction,
      entries.map((entry) => ({ ...entry, source: 'builtin', hidden: false, updatedAt })),
    );
    await transaction.run('INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)', [
      VERSION_KEY,
      version,
    ]);
  });
}
