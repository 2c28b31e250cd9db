import type { Reader } from '../../database/statements';
import { FOOD_TYPES, type Food } from '../../foods/food';
import { getFood, listOwnerFoods } from '../../foods/foodRepository';
import { listLastAmounts } from '../mealRepository';

type RecentFood = { food: Food; lastGrams: number };

const MAX_RECENT_FOOD_COUNT = 12;

function hasCorrectedCopy({ source, name, brand, type }: Food, ownerFoods: readonly Food[]): boolean {
  return (
    source === 'builtin' &&
    ownerFoods.some((copy) => copy.name === name && copy.brand === brand && copy.type === type)
  );
}

/** Lists the foods of the cat's latest meals, newest first, without those that the owner deleted or corrected. */
export async function listRecentFoods(reader: Reader, catId: string): Promise<RecentFood[]> {
  const ownerFoods = await listOwnerFoods(reader);
  const recentFoods: RecentFood[] = [];
  for (const { foodId, grams } of await listLastAmounts(reader, catId)) {
    const food = await getFood(reader, foodId);
    if (food && !food.hidden && !hasCorrectedCopy(food, ownerFoods)) {
      recentFoods.push({ food, lastGrams: grams });
    }
    if (recentFoods.length === MAX_RECENT_FOOD_COUNT) break;
  }
  return recentFoods;
}

/** Lists the catalog's median entry for each food type. */
export async function listTypicalFoods(reader: Reader): Promise<Food[]> {
  const foods = await Promise.all(FOOD_TYPES.map((type) => getFood(reader, `typical-${type}`)));
  return foods.filter((food) => food !== null);
}
