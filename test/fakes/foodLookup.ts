import type { Food } from '../../src/foods/food';

/** A `FoodLookup` that returns fixed records. */
export function createFakeFoodLookup(foods: Food[] = []) {
  return { byBarcode: jest.fn(async (code: string) => foods.find((food) => food.barcode === code) ?? null) };
}
