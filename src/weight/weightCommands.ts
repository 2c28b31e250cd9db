import { recalculateTarget } from '../calories/recalculateTarget';
import { writeForCat } from '../cats/writeForCat';
import type { Transaction } from '../database/statements';
import type { DataContext } from '../services/dataContext';
import { RuleError } from '../utils/errors';
import { toLocalDate } from '../utils/localDate';
import { createWeightEntry, type WeightEntry, type WeightInput } from './weightEntry';
import { listWeightEntries } from './weightRepository';

/** Applies `change` and recalculates today's target in the same transaction. */
function changeWeights(
  context: DataContext,
  catId: string,
  change: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  return writeForCat(context, catId, async (transaction, cat) => {
    await change(transaction);
    await recalculateTarget(transaction, cat, toLocalDate(context.clock.now()));
  });
}

/** Inserts `entry` as it is, which also undoes its deletion. */
export function insertWeightEntry(context: DataContext, entry: WeightEntry): Promise<void> {
  return changeWeights(context, entry.catId, (transaction) =>
    transaction.insertRows('weightEntries', [entry]),
  );
}

export function logWeight(context: DataContext, catId: string, input: WeightInput): Promise<void> {
  return insertWeightEntry(context, createWeightEntry(context, catId, input));
}

export function updateWeightEntry(
  context: DataContext,
  entry: WeightEntry,
  input: WeightInput,
): Promise<void> {
  return changeWeights(context, entry.catId, (transaction) =>
    transaction.updateRow('weightEntries', entry.id, input),
  );
}

export function deleteWeightEntry(context: DataContext, entry: WeightEntry): Promise<void> {
  return changeWeights(context, entry.catId, async (transaction) => {
    await transaction.run('DELETE FROM weightEntries WHERE id = ?', [entry.id]);
    const remainingEntries = await listWeightEntries(transaction, entry.catId, 1);
    if (remainingEntries.length === 0) {
      throw new RuleError(
        `Weight entry ${entry.id} is the last one of catId ${entry.catId}.`,
        'The calorie target needs one weigh-in. You can edit this one instead.',
      );
    }
  });
}
