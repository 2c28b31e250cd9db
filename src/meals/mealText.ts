import { roundToDigits } from '../utils/decimal';

/** "85 g" or "1.5 g". */
export function formatGrams(grams: number): string {
  return `${roundToDigits(grams, 2)} g`;
}

/** "80 kcal", or "0.4 kcal" for less than one. */
export function formatKcal(kcal: number): string {
  return `${roundToDigits(kcal, kcal < 1 ? 1 : 0)} kcal`;
}
