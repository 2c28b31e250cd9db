import type { DailyTarget } from '../../src/calories/targetRepository';
import type { Transaction } from '../../src/database/statements';
import type { Food } from '../../src/foods/food';
import { getFood, insertFoods } from '../../src/foods/foodRepository';
import { calculateKcal } from '../../src/meals/meal';
import type { DataContext } from '../../src/services/dataContext';
import { shiftDays, toLocalDate, toLocalTime } from '../../src/utils/localDate';
import { getNoise } from './noise';

function createSampleFood(fields: Pick<Food, 'id' | 'name' | 'type' | 'kcalPer100g'> & Partial<Food>): Food {
  const defaults = {
    brand: null,
    barcode: null,
    isEstimate: false,
    servingGrams: null,
    servingUnit: null,
    hidden: false,
  };
  return { ...defaults, source: 'custom', updatedAt: '2026-01-01T00:00:00.000Z', ...fields };
}

const WET_FOOD = createSampleFood({
  id: 'sample-wet',
  name: 'Chicken pâté',
  type: 'wet',
  kcalPer100g: 94,
  servingGrams: 85,
  servingUnit: 'can',
});
const DRY_FOOD = createSampleFood({
  id: 'sample-dry',
  name: 'Indoor dry food',
  type: 'dry',
  kcalPer100g: 350,
});
const TREAT = createSampleFood({
  id: 'sample-treat',
  name: 'Salmon treats',
  type: 'treat',
  kcalPer100g: 400,
});

const DAILY_MEALS = [
  { time: '07:30', food: WET_FOOD, targetShare: 0.4 },
  { time: '12:15', food: DRY_FOOD, targetShare: 0.22 },
  { time: '14:40', food: TREAT, targetShare: 0.04 },
  { time: '18:30', food: WET_FOOD, targetShare: 0.34 },
];

/** Inserts four meals a day that add up to roughly each day's target, until the current time. */
export async function insertSampleMeals(
  { clock, createId }: DataContext,
  transaction: Transaction,
  catId: string,
  targets: readonly DailyTarget[],
  dayCount: number,
): Promise<void> {
  if (!(await getFood(transaction, WET_FOOD.id))) await insertFoods(transaction, [WET_FOOD, DRY_FOOD, TREAT]);
  const now = clock.now();
  const today = toLocalDate(now);
  const kcalByDate = new Map(targets.map(({ date, kcalTarget }) => [date, kcalTarget]));
  const firstDate = shiftDays(today, -dayCount);
  let kcalTarget = (targets.findLast(({ date }) => date <= firstDate) ?? targets[0])?.kcalTarget ?? 0;
  const meals = [];

  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const date = shiftDays(today, -daysAgo);
    kcalTarget = kcalByDate.get(date) ?? kcalTarget;
    const dayKcal = kcalTarget * (1 + 0.13 * getNoise(daysAgo));
    for (const { time, food, targetShare } of DAILY_MEALS) {
      if (daysAgo === 0 && time > toLocalTime(now)) continue;
      const { id: foodId, name: foodName, type: foodType, kcalPer100g } = food;
      const grams = Math.max(1, Math.round((100 * dayKcal * targetShare) / kcalPer100g));
      const kcal = calculateKcal(grams, kcalPer100g);
      const createdAt = `${date}T${time}:00.000Z`;
      meals.push({
        id: createId(),
        catId,
        foodId,
        foodName,
        foodType,
        kcalPer100g,
        grams,
        kcal,
        date,
        time,
        createdAt,
      });
    }
  }
  await transaction.insertRows('meals', meals);
}
