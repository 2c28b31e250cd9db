import catalogJson from '../../assets/foods.json';
import type { Food } from './food';

/** `source` credits the origin of the figures; see docs/food-data.md. */
type CatalogEntry = Omit<Food, 'source' | 'hidden' | 'updatedAt'> & { source: string };

export type FoodCatalog = {
  version: string;
  updatedAt: string;
  entries: CatalogEntry[];
};

/** The content hash of assets/foods.json. catalog.test.ts fails with the new value when the file changes. */
const FOOD_CATALOG_VERSION = '94fad6f04757';

/** catalog.test.ts validates every entry, so the app does not repeat that at launch. */
export const FOOD_CATALOG: FoodCatalog = {
  version: FOOD_CATALOG_VERSION,
  updatedAt: '2027-01-10T00:00:00.000Z',
  entries: catalogJson as CatalogEntry[],
};
