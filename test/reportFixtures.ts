import { insertFoods } from '../src/foods/foodRepository';
import type { Food } from '../src/foods/food';
import type { DataContext } from '../src/services/dataContext';
import { shiftDays, toLocalDate } from '../src/utils/localDate';
import { buildFood } from './foodFixtures';

type MealSeed = { daysAgo: number; kcal: number; food?: Partial<Food> };

/** Returns the visible text of a report, with single spaces between its elements. */
export function extractText(html: string): string {
  return html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Inserts each meal at noon, with a food of its own that has 100 kcal per 100 g. */
export function seedMealsByKcal(
  { database, clock, createId }: DataContext,
  catId: string,
  meals: MealSeed[],
) {
  return database.write(async (transaction) => {
    for (const { daysAgo, kcal, food: fields } of meals) {
      const food = buildFood({
        id: createId(),
        name: 'Kibble',
        brand: null,
        type: 'dry',
        kcalPer100g: 100,
        ...fields,
      });
      await insertFoods(transaction, [food]);
      await transaction.insertRows('meals', [
        {
          id: createId(),
          catId,
          foodId: food.id,
          foodName: food.name,
          foodType: food.type,
          kcalPer100g: food.kcalPer100g,
          grams: kcal,
          kcal,
          date: shiftDays(toLocalDate(clock.now()), -daysAgo),
          time: '12:00',
          createdAt: clock.now().toISOString(),
        },
      ]);
    }
  });
}
