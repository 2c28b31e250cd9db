import type { Food } from '../../foods/food';
import { roundToDigits } from '../../utils/decimal';
import { isValidGrams } from '../meal';
import { formatGrams } from '../mealText';

const SERVING_FRACTIONS = [
  { fraction: 0.25, symbol: '¼', spokenName: 'Quarter' },
  { fraction: 0.5, symbol: '½', spokenName: 'Half' },
  { fraction: 1, symbol: '1', spokenName: 'Whole' },
];

/** Lists a quarter, half and whole serving, with the grams as `value`. Empty if the serving size is unknown. */
export function listPortions({ servingGrams, servingUnit }: Pick<Food, 'servingGrams' | 'servingUnit'>) {
  if (servingGrams === null) return [];
  const portions = SERVING_FRACTIONS.map(({ fraction, symbol, spokenName }) => {
    const grams = roundToDigits(servingGrams * fraction, 1);
    return {
      value: grams,
      label: `${symbol} ${servingUnit}`,
      accessibilityLabel: `${spokenName} ${servingUnit}, ${formatGrams(grams)}`,
    };
  });
  return portions.filter((portion) => isValidGrams(portion.value));
}

/** Returns the most whole grams that fit in `remainingKcal`. */
export function calculateGramsToFill(remainingKcal: number, kcalPer100g: number): number {
  return Math.max(0, Math.floor(roundToDigits((100 * remainingKcal) / kcalPer100g, 6)));
}
