import { assertFeatureAllowed } from '../../premium/gates';
import type { DataContext } from '../../services/dataContext';
import { listCats } from '../catRepository';

/** Keeps every record. A read-only cat can be archived too. */
export function archiveCat({ database }: DataContext, catId: string): Promise<void> {
  return database.write((transaction) => transaction.updateRow('cats', catId, { archived: true }));
}

/** Counts as adding a cat. Does nothing unless `catId` is archived, as after a double tap. */
export function unarchiveCat({ database, preferences }: DataContext, catId: string): Promise<void> {
  return database.write(async (transaction) => {
    const cats = await listCats(transaction);
    if (!cats.some(({ id, archived }) => id === catId && archived)) return;
    assertFeatureAllowed(preferences, cats, 'addCat');
    await transaction.updateRow('cats', catId, { archived: false });
  });
}
