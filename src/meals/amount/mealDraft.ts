import type { Reader } from '../../database/statements';
import type { Food } from '../../foods/food';
import { getFood } from '../../foods/foodRepository';
import type { Meal } from '../meal';
import { getMeal, listLastAmounts } from '../mealRepository';

/** What the amount step starts from. `meal` is null for a new meal. */
export type MealDraft = { food: Food; grams: number | null; meal: Meal | null };

/** Starts from the amount of this food that the cat last had, if that was recently. */
export async function loadNewDraft(reader: Reader, catId: string, foodId: string): Promise<MealDraft | null> {
  const food = await getFood(reader, foodId);
  if (!food) return null;
  const lastAmounts = await listLastAmounts(reader, catId);
  return { food, grams: lastAmounts.find((amount) => amount.foodId === foodId)?.grams ?? null, meal: null };
}

/** The draft's `food` has the name, type and density that the meal stores. */
export async function loadStoredDraft(reader: Reader, mealId: string) {
  const meal = await getMeal(reader, mealId);
  const food = meal && (await getFood(reader, meal.foodId));
  if (!meal || !food) return null;
  const { foodName: name, foodType: type, kcalPer100g, grams } = meal;
  return { food: { ...food, name, type, kcalPer100g }, grams, meal } satisfies MealDraft;
}
