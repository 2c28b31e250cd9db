export const FOOD_TYPES = ['dry', 'wet', 'treat'] as const;
export type FoodType = (typeof FOOD_TYPES)[number];

export const SERVING_UNITS = ['can', 'pouch', 'tray', 'cup'] as const;
export type ServingUnit = (typeof SERVING_UNITS)[number];

export const FOOD_TYPE_LABELS: Record<FoodType, string> = { dry: 'Dry', wet: 'Wet', treat: 'Treat' };

export const KCAL_PER_100G_RANGE = { min: 1, max: 700 };

export type Food = {
  id: string;
  /** `scanned` and `custom` foods belong to the owner; a `scanned` one was created after a lookup miss. */
  source: 'builtin' | 'scanned' | 'custom';
  name: string;
  brand: string | null;
  type: FoodType;
  kcalPer100g: number;
  /** The result of `normalizeBarcode`. */
  barcode: string | null;
  /** True when `kcalPer100g` is calculated or a median, not a label figure. */
  isEstimate: boolean;
  /** The weight of one `servingUnit`. Both are null or both are set. */
  servingGrams: number | null;
  servingUnit: ServingUnit | null;
  /** A hidden food is excluded from search and lookup, and exists only because meals reference it. */
  hidden: boolean;
  updatedAt: string;
};

/** The fields that the owner enters. */
export type FoodInput = Omit<Food, 'id' | 'source' | 'isEstimate' | 'hidden' | 'updatedAt'>;
