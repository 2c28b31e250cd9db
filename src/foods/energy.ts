import { parseDecimal, roundToDigits } from '../utils/decimal';
import type { FoodType } from './food';

export const ENERGY_UNITS = ['kcalPer100g', 'kcalPerKg', 'kjPer100g', 'kcalPerServing'] as const;
export type EnergyUnit = (typeof ENERGY_UNITS)[number];

const KJ_PER_KCAL = 4.184;

/** Matches "3,600", "3.600" and "3 600", with an optional fraction after a different separator. */
const THOUSANDS_PATTERN = /^([1-9])([,.'’\s])(\d{3}(?:(?!\2)[,.]\d+)?)$/;

/** Each range contains every catalog figure of its type, with a margin. Treats include liquid ones. */
export const PLAUSIBLE_KCAL_PER_100G: Record<FoodType, { min: number; max: number }> = {
  dry: { min: 250, max: 550 },
  wet: { min: 30, max: 200 },
  treat: { min: 20, max: 600 },
};

/** Parses a label figure. A thousands separator is recognized only in units whose values reach 1,000. */
export function parseEnergy(text: string, unit: EnergyUnit): number | null {
  const allowsThousands = unit === 'kcalPerKg' || unit === 'kjPer100g';
  return parseDecimal(allowsThousands ? text.trim().replace(THOUSANDS_PATTERN, '$1$3') : text);
}

/** Returns how many kcal/100 g equal one `unit`, or null when `unit` needs a missing `servingGrams`. */
export function getEnergyFactor(unit: EnergyUnit, servingGrams: number | null): number | null {
  switch (unit) {
    case 'kcalPer100g':
      return 1;
    case 'kcalPerKg':
      return 1 / 10;
    case 'kjPer100g':
      return 1 / KJ_PER_KCAL;
    case 'kcalPerServing':
      return servingGrams ? 100 / servingGrams : null;
  }
}

/** Converts `text` in `unit` to kcal/100 g with one decimal. Returns null for unparsable input. */
export function convertToKcalPer100g(
  text: string,
  unit: EnergyUnit,
  servingGrams: number | null,
): number | null {
  const energy = parseEnergy(text, unit);
  const factor = getEnergyFactor(unit, servingGrams);
  return energy === null || factor === null ? null : roundToDigits(energy * factor, 1);
}

export function isPlausibleDensity(kcalPer100g: number, type: FoodType): boolean {
  const { min, max } = PLAUSIBLE_KCAL_PER_100G[type];
  return kcalPer100g >= min && kcalPer100g <= max;
}
