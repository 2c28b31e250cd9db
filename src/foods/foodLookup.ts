import type { Database } from '../database/database';
import type { Food } from './food';
import { findFoodByBarcode } from './foodRepository';

export type FoodLookup = { byBarcode(code: string): Promise<Food | null> };

export function createFoodLookup(database: Database): FoodLookup {
  return { byBarcode: (code) => database.read((reader) => findFoodByBarcode(reader, code)) };
}
