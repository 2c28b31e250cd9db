import { z } from 'zod';

import { calculateKcal } from '../../meals/meal';
import type { Confirmation } from '../../services/dialogs';
import { parseDecimal } from '../../utils/decimal';
import { rejectField } from '../../utils/formSchemas';
import { countCharacters } from '../../utils/text';
import { parseBarcodeField } from '../barcodeField';
import {
  convertToKcalPer100g,
  ENERGY_UNITS,
  getEnergyFactor,
  isPlausibleDensity,
  parseEnergy,
  PLAUSIBLE_KCAL_PER_100G,
  type EnergyUnit,
} from '../energy';
import {
  FOOD_TYPES,
  KCAL_PER_100G_RANGE,
  SERVING_UNITS,
  type FoodInput,
  type FoodType,
  type ServingUnit,
} from '../food';

const MAX_TEXT_LENGTH = 80;
const SERVING_GRAMS_RANGE = { min: 1, max: 1000 };

const DEFAULT_SERVING_UNITS: Record<FoodType, ServingUnit> = { dry: 'cup', wet: 'can', treat: 'pouch' };
const TYPE_NOUNS: Record<FoodType, string> = { dry: 'dry food', wet: 'wet food', treat: 'a treat' };

const fieldsSchema = z.object({
  name: z.string().trim(),
  brand: z.string().trim(),
  type: z.enum(FOOD_TYPES),
  energy: z.string(),
  energyUnit: z.enum(ENERGY_UNITS),
  servingGrams: z.string().trim(),
  /** Null until the owner chooses one, so that it follows `type`. */
  servingUnit: z.enum(SERVING_UNITS).nullable(),
  barcode: z.string().trim(),
});

export type FoodFormValues = z.infer<typeof fieldsSchema>;

export function createFoodFormDefaults(food: Partial<FoodInput>): FoodFormValues {
  return {
    name: food.name ?? '',
    brand: food.brand ?? '',
    type: food.type ?? 'dry',
    energy: String(food.kcalPer100g ?? ''),
    energyUnit: 'kcalPer100g',
    servingGrams: String(food.servingGrams ?? ''),
    servingUnit: food.servingUnit ?? null,
    barcode: food.barcode ?? '',
  };
}

export function getServingUnit({ servingUnit, type }: FoodFormValues): ServingUnit {
  return servingUnit ?? DEFAULT_SERVING_UNITS[type];
}

export function getEnergyUnitLabels(values: FoodFormValues): Record<EnergyUnit, string> {
  return {
    kcalPer100g: 'kcal/100 g',
    kcalPerKg: 'kcal/kg',
    kjPer100g: 'kJ/100 g',
    kcalPerServing: `kcal/${getServingUnit(values)}`,
  };
}

function filterByRange(value: number | null, { min, max }: { min: number; max: number }): number | null {
  return value !== null && value >= min && value <= max ? value : null;
}

function getServingGrams(values: FoodFormValues): number | null {
  return filterByRange(parseDecimal(values.servingGrams), SERVING_GRAMS_RANGE);
}

function getKcalPer100g(values: FoodFormValues): number | null {
  const kcalPer100g = convertToKcalPer100g(values.energy, values.energyUnit, getServingGrams(values));
  return filterByRange(kcalPer100g, KCAL_PER_100G_RANGE);
}

function parseText(field: 'name' | 'brand', text: string, context: z.RefinementCtx): string {
  if (countCharacters(text) <= MAX_TEXT_LENGTH) return text;
  return rejectField(context, field, `Keep the ${field} to ${MAX_TEXT_LENGTH} characters or fewer.`);
}

function parseServingGrams(values: FoodFormValues, context: z.RefinementCtx): number | null {
  if (values.servingGrams === '' && values.energyUnit !== 'kcalPerServing') return null;
  const { min, max } = SERVING_GRAMS_RANGE;
  const message = `Enter the weight of one ${getServingUnit(values)}, from ${min} to ${max} g.`;
  return getServingGrams(values) ?? rejectField(context, 'servingGrams', message);
}

/** A serving weight typed in ounces also puts the density out of range, so the message names both fields. */
function describeEnergyRange(values: FoodFormValues, factor: number): string {
  const min = Math.ceil(KCAL_PER_100G_RANGE.min / factor);
  const max = Math.floor(KCAL_PER_100G_RANGE.max / factor);
  const range = `${min} to ${max} ${getEnergyUnitLabels(values)[values.energyUnit]}`;
  if (values.energyUnit !== 'kcalPerServing') return `Enter a number from ${range}.`;
  return `Enter a number from ${range}, or check that the ${getServingUnit(values)}’s weight is in grams (3 oz is 85 g).`;
}

function parseKcalPer100g(values: FoodFormValues, context: z.RefinementCtx): number {
  const kcalPer100g = getKcalPer100g(values);
  if (kcalPer100g !== null) return kcalPer100g;

  const factor = getEnergyFactor(values.energyUnit, getServingGrams(values));
  if (factor !== null) return rejectField(context, 'energy', describeEnergyRange(values, factor));
  // parseServingGrams has rejected the weight, without which the range of `energy` is unknown.
  const isNumber = parseEnergy(values.energy, values.energyUnit) !== null;
  return isNumber ? z.NEVER : rejectField(context, 'energy', 'Enter the number on the label.');
}

/** Parses the fields in one transform, so that a submission reports every error at once. */
export const foodFormSchema = fieldsSchema.transform((values, context): FoodInput => {
  const servingGrams = parseServingGrams(values, context);
  return {
    name: parseText('name', values.name, context) || rejectField(context, 'name', 'Enter the food’s name.'),
    brand: parseText('brand', values.brand, context) || null,
    type: values.type,
    kcalPer100g: parseKcalPer100g(values, context),
    servingGrams,
    servingUnit: servingGrams === null ? null : getServingUnit(values),
    barcode: values.barcode === '' ? null : parseBarcodeField(values.barcode, context),
  };
});

/** "91.8 kcal/100 g · 78 kcal/can", or null while the energy is invalid. */
export function describeEnergy(values: FoodFormValues): string | null {
  const kcalPer100g = getKcalPer100g(values);
  if (kcalPer100g === null) return null;
  const labels = getEnergyUnitLabels(values);
  const density = `${kcalPer100g} ${labels.kcalPer100g}`;
  const servingGrams = getServingGrams(values);
  if (servingGrams === null) return density;
  return `${density} · ${Math.round(calculateKcal(servingGrams, kcalPer100g))} ${labels.kcalPerServing}`;
}

/** Returns null when the density is plausible for the type, or when both are unchanged from `previous`. */
export function createDensityConfirmation(
  { kcalPer100g, type }: FoodInput,
  previous: Partial<FoodInput>,
): Confirmation | null {
  const isUnchanged = kcalPer100g === previous.kcalPer100g && type === previous.type;
  if (isUnchanged || isPlausibleDensity(kcalPer100g, type)) return null;
  const { min, max } = PLAUSIBLE_KCAL_PER_100G[type];
  return {
    title: `That is ${kcalPer100g > max ? 'high' : 'low'} for ${TYPE_NOUNS[type]}`,
    message: `This works out at ${kcalPer100g} kcal/100 g, and ${TYPE_NOUNS[type]} usually has ${min} to ${max}. Check the type and the unit on the label.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Check again',
  };
}
