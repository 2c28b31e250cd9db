import { parseDecimal, parseDecimalOrZero, roundToDigits } from '../utils/decimal';
import { convertFromKg, convertToKg, OUNCES_PER_POUND, type WeightUnit } from '../utils/units';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './weightEntry';

export const WEIGHT_RANGE_LABELS: Record<WeightUnit, string> = { kg: '0.2 to 15 kg', lb: '0.45 to 33 lb' };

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

/** "0.42 kg", for a message that compares weights which one decimal could show as equal. */
export function formatPreciseWeight(weightKg: number, unit: WeightUnit): string {
  return `${toWeightText(weightKg, unit)} ${unit}`;
}

function toKgInRange(value: number | null, unit: WeightUnit): number | null {
  if (value === null) return null;
  const weightKg = convertToKg(value, unit);
  return isWeightInRange(weightKg) ? weightKg : null;
}

/**
 * Parses a cat's weight to kilograms, or returns null if it is malformed or out of range.
 * Text that still shows `storedKg` gives exactly `storedKg`, so pounds add no rounding error.
 */
export function parseWeightKg(text: string, unit: WeightUnit, storedKg: number | null = null): number | null {
  if (storedKg !== null && text === toWeightText(storedKg, unit)) return storedKg;
  return toKgInRange(parseDecimal(text), unit);
}

type WeightFieldsResult =
  | { weightKg: number; error?: undefined }
  | { weightKg: null; error: { field: 'weight' | 'ounces'; message: string } };

function rejectOunces(message: string): WeightFieldsResult {
  return { weightKg: null, error: { field: 'ounces', message } };
}

function requireWeight(weightKg: number | null, unit: WeightUnit): WeightFieldsResult {
  if (weightKg !== null) return { weightKg };
  return { weightKg, error: { field: 'weight', message: describeWeightRange(unit) } };
}

/** Parses the weight field and the ounces field beside it, which counts only if `unit` is lb. */
export function parseWeightFields(
  fields: { weight: string; ounces: string },
  unit: WeightUnit,
  storedKg?: number,
): WeightFieldsResult {
  const ounces = unit === 'lb' ? parseDecimalOrZero(fields.ounces) : 0;
  if (ounces === 0) return requireWeight(parseWeightKg(fields.weight, unit, storedKg), unit);
  if (ounces === null || ounces >= OUNCES_PER_POUND) return rejectOunces('Enter ounces from 0 to 15.9.');

  const pounds = parseDecimalOrZero(fields.weight);
  if (pounds === null) return requireWeight(null, unit);
  if (!Number.isInteger(pounds)) return rejectOunces('Use whole pounds with ounces, such as 9 lb 6 oz.');
  return requireWeight(toKgInRange(pounds + ounces / OUNCES_PER_POUND, unit), unit);
}
