import { parseDecimal, roundToDigits } from '../utils/decimal';
import { convertFromKg, convertToKg, OUNCES_PER_POUND, type WeightUnit } from '../utils/units';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './weightEntry';

export const WEIGHT_RANGE_LABELS: Record<WeightUnit, string> = { kg: '0.2 to 15 kg', lb: '0.45 to 33 lb' };

export const OUNCES_RANGE_MESSAGE = 'Enter ounces from 0 to 15.9.';

const INPUT_FRACTION_DIGITS: Record<WeightUnit, number> = { kg: 3, lb: 2 };

export function isWeightInRange(weightKg: number): boolean {
  return weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG;
}

export function describeWeightRange(unit: WeightUnit): string {
  return `Enter a weight from ${WEIGHT_RANGE_LABELS[unit]}.`;
}

/** Formats `weightKg` for an input field, with the precision that was typed. */
export function toWeightText(weightKg: number | null, unit: WeightUnit): string {
  return weightKg === null
    ? ''
    : String(roundToDigits(convertFromKg(weightKg, unit), INPUT_FRACTION_DIGITS[unit]));
}

/** Returns 0 for an empty `text`, and null unless it is a number below 16. */
export function parseOunces(text: string): number | null {
  const ounces = text.trim() === '' ? 0 : parseDecimal(text);
  return ounces !== null && ounces < OUNCES_PER_POUND ? ounces : null;
}

/**
 * Parses a cat's weight to kilograms, or returns null if it is malformed or out of range.
 * Text that still shows `storedKg` gives exactly `storedKg`, so pounds add no rounding error.
 */
export function parseWeightKg(
  text: string,
  unit: WeightUnit,
  { ounces = 0, storedKg = null }: { ounces?: number; storedKg?: number | null } = {},
): number | null {
  if (ounces === 0 && storedKg !== null && text === toWeightText(storedKg, unit)) return storedKg;
  const value = ounces > 0 && text.trim() === '' ? 0 : parseDecimal(text);
  if (value === null) return null;
  const weightKg = convertToKg(value + ounces / OUNCES_PER_POUND, unit);
  return isWeightInRange(weightKg) ? weightKg : null;
}
