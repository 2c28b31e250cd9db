import { roundToDigits } from './decimal';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const OUNCES_PER_POUND = 16;
const KG_PER_POUND = 0.45359237;

export function toGrams(weightKg: number): number {
  return Math.round(weightKg * 1000);
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? weightKg : weightKg / KG_PER_POUND;
}

/** Converts `value` in `unit` to kilograms, rounded to the gram. */
export function convertToKg(value: number, unit: WeightUnit): number {
  return toGrams(unit === 'kg' ? value : value * KG_PER_POUND) / 1000;
}

/** "5.8" */
export function formatWeightValue(weightKg: number, unit: WeightUnit): string {
  return roundToDigits(convertFromKg(weightKg, unit), 1).toFixed(1);
}

/** "5.8 kg" */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return `${formatWeightValue(weightKg, unit)} ${unit}`;
}

/** Formats the magnitude of a difference: "80 g" or "2.8 oz" under 1 kg, otherwise "1.6 kg". */
export function formatWeightDifference(differenceKg: number, unit: WeightUnit): string {
  const grams = toGrams(Math.abs(differenceKg));
  if (grams >= 1000) return formatWeight(grams / 1000, unit);
  if (unit === 'kg') return `${grams} g`;
  return `${roundToDigits(convertFromKg(grams / 1000, unit) * OUNCES_PER_POUND, 1)} oz`;
}

/** "−60 g", "+1.6 kg" or "0 g". */
export function formatSignedDifference(differenceKg: number, unit: WeightUnit): string {
  const magnitude = formatWeightDifference(differenceKg, unit);
  if (toGrams(Math.abs(differenceKg)) === 0) return magnitude;
  return `${differenceKg < 0 ? '−' : '+'}${magnitude}`;
}
