import { writeForCat } from '../cats/writeForCat';
import { getFood } from '../foods/foodRepository';
import type { DataContext } from '../services/dataContext';
import { RuleError } from '../utils/errors';
import { calculateKcal, type Meal, type MealInput } from './meal';

export function logMeal(
  context: DataContext,
  catId: string,
  foodId: string,
  input: MealInput,
): Promise<Meal> {
  return writeForCat(context, catId, async (transaction) => {
    const food = await getFood(transaction, foodId);
    if (!food) throw new RuleError(`No food has foodId ${foodId}.`, 'This food has been deleted.');
    const meal: Meal = {
      ...input,
      id: context.createId(),
      catId,
      foodId,
      foodName: food.name,
      foodType: food.type,
      kcalPer100g: food.kcalPer100g,
      kcal: calculateKcal(input.grams, food.kcalPer100g),
      createdAt: context.clock.now().toISOString(),
    };
    await transaction.insertRows('meals', [meal]);
    return meal;
  });
}

/** Calculates `kcal` from the density that `meal` stores, not from the food's current density. */
export function updateMeal(context: DataContext, meal: Meal, input: MealInput): Promise<void> {
  const kcal = calculateKcal(input.grams, meal.kcalPer100g);
  return writeForCat(context, meal.catId, (transaction) =>
    transaction.updateRow('meals', meal.id, { ...input, kcal }),
  );
}

export async function deleteMeal(context: DataContext, meal: Meal): Promise<void> {
  await writeForCat(context, meal.catId, (transaction) =>
    transaction.run('DELETE FROM meals WHERE id = ?', [meal.id]),
  );
}

/** Undoes `deleteMeal`. */
export function restoreMeal(context: DataContext, meal: Meal): Promise<void> {
  return writeForCat(context, meal.catId, (transaction) => transaction.insertRows('meals', [meal]));
}
