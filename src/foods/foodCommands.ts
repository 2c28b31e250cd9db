import type { DataContext } from '../services/dataContext';
import type { Food, FoodInput } from './food';
import { getFood, insertFoods, removeFoods, updateFood } from './foodRepository';

/** Inserts or overwrites `food`, which also undoes its deletion. */
export function storeFood({ database }: DataContext, food: Food): Promise<void> {
  return database.write(async (transaction) => {
    const isStored = (await getFood(transaction, food.id)) !== null;
    await (isStored ? updateFood(transaction, food) : insertFoods(transaction, [food]));
  });
}

/** Creates the owner's food, or updates the one with `id`. Resolves to its id. */
export async function saveOwnerFood(
  context: DataContext,
  input: FoodInput,
  { id = context.createId(), source }: { id?: string; source: Food['source'] },
): Promise<string> {
  const updatedAt = context.clock.now().toISOString();
  await storeFood(context, { ...input, id, source, isEstimate: false, hidden: false, updatedAt });
  return id;
}

export function deleteFood({ database }: DataContext, id: string): Promise<void> {
  return database.write((transaction) => removeFoods(transaction, 'id', id));
}
