import type { FoodType } from '../foods/food';
import { roundToDigits } from '../utils/decimal';
import type { LocalDate, LocalTime } from '../utils/localDate';

export const MIN_GRAMS = 1;
export const MAX_GRAMS = 1000;

/** The fields that the owner edits. `date` and `time` are wall-clock values without a time zone. */
export type MealInput = { grams: number; date: LocalDate; time: LocalTime };

/** A meal copies its food's name, type and density, so that later changes to the food do not affect it. */
export type Meal = MealInput & {
  id: string;
  catId: string;
  foodId: string;
  foodName: string;
  foodType: FoodType;
  kcalPer100g: number;
  kcal: number;
  createdAt: string;
};

export function calculateKcal(grams: number, kcalPer100g: number): number {
  return roundToDigits((grams * kcalPer100g) / 100, 2);
}

export function sumKcal(items: readonly { kcal: number }[]): number {
  return items.reduce((total, { kcal }) => total + kcal, 0);
}

export function isValidGrams(grams: number): boolean {
  return grams >= MIN_GRAMS && grams <= MAX_GRAMS;
}
