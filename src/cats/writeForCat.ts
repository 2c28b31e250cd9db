import type { Transaction } from '../database/statements';
import { assertCatEditable } from '../premium/gates';
import type { DataContext } from '../services/dataContext';
import { RuleError } from '../utils/errors';
import type { Cat } from './cat';
import { listCats } from './catRepository';

/** Runs `task` in a transaction, after checking that the cat exists and is not read-only. */
export function writeForCat<Result>(
  { database, preferences }: DataContext,
  catId: string,
  task: (transaction: Transaction, cat: Cat) => Promise<Result>,
): Promise<Result> {
  return database.write(async (transaction) => {
    const cats = await listCats(transaction);
    const cat = cats.find(({ id }) => id === catId);
    if (!cat) throw new RuleError(`No cat has catId ${catId}.`, 'This cat’s profile has been deleted.');
    assertCatEditable(preferences, cats, cat);
    return task(transaction, cat);
  });
}
