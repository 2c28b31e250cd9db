import { insertFoods } from '../src/foods/foodRepository';
import { logMeal } from '../src/meals/mealCommands';
import { buildFood } from './foodFixtures';

/** Each id is the food's name. One gram of the kibble or the treat is exactly 4 kcal. */
export const KIBBLE = buildFood({ name: 'House kibble', kcalPer100g: 400 });
export const TREAT = buildFood({ name: 'Fish bites', type: 'treat', kcalPer100g: 400 });
export const CANNED_FOOD = buildFood({
  name: 'House stew',
  type: 'wet',
  kcalPer100g: 100,
  servingGrams: 85,
  servingUnit: 'can',
});

/** Stores the foods above and logs `meals`, which default to 30 g of kibble at 08:00 on 2027-01-10. */
export async function seedMeals(context, cat, meals) {
  await context.database.write((transaction) => insertFoods(transaction, [KIBBLE, TREAT, CANNED_FOOD]));
  const loggedMeals = [];
  for (const { food = KIBBLE, catId = cat.id, ...input } of meals) {
    const defaults = { grams: 30, date: '2027-01-10', time: '08:00' };
    loggedMeals.push(await logMeal(context, catId, food.id, { ...defaults, ...input }));
  }
  return loggedMeals;
}
