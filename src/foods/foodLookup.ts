import type { Database } from '../database/database';
import { normalizeBarcode } from './barcode';
import type { Food } from './food';
import { findFoodByBarcode } from './foodRepository';

export type FoodLookup = { byBarcode(code: string): Promise<Food | null> };

/** Looks `code` up among the owner's foods and the catalog, without a network. */
export function createFoodLookup(database: Database): FoodLookup {
  return {
    async byBarcode(code) {
      const barcode = normalizeBarcode(code);
      return barcode === null ? null : database.read((reader) => findFoodByBarcode(reader, barcode));
    },
  };
}
