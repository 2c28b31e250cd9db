import { z } from 'zod';

import { parseDecimal } from '../../utils/decimal';
import { createEntryDateSchema, noteSchema, rejectField } from '../../utils/formSchemas';
import type { LocalDate } from '../../utils/localDate';
import { convertToKg, type WeightUnit } from '../../utils/units';
import type { WeightEntry, WeightInput } from '../weightEntry';
import { isWeightInRange, parseWeightFields, toWeightText, WEIGHT_RANGE_LABELS } from '../weightText';

const MAX_PERSON_WEIGHT: Record<WeightUnit, number> = { kg: 300, lb: 660 };

const measurementFields = z.object({
  method: z.enum(['scale', 'holding']),
  weight: z.string(),
  ounces: z.string(),
  combinedWeight: z.string(),
  ownerWeight: z.string(),
});

type Measurement = z.infer<typeof measurementFields>;
export type WeightFormValues = Measurement & { date: LocalDate; note: string };
type WeightFormOptions = {
  unit: WeightUnit;
  birthDate: LocalDate;
  today: LocalDate;
  entry: WeightEntry | null;
};

function parsePersonWeight(
  values: Measurement,
  field: 'combinedWeight' | 'ownerWeight',
  unit: WeightUnit,
  context: z.RefinementCtx,
) {
  const value = parseDecimal(values[field]);
  if (value !== null && value >= 1 && value <= MAX_PERSON_WEIGHT[unit]) return value;
  rejectField(context, field, `Enter a weight from 1 to ${MAX_PERSON_WEIGHT[unit]} ${unit}.`);
  return null;
}

function parseHeldWeightKg(values: Measurement, unit: WeightUnit, context: z.RefinementCtx): number {
  const combinedWeight = parsePersonWeight(values, 'combinedWeight', unit, context);
  const ownerWeight = parsePersonWeight(values, 'ownerWeight', unit, context);
  if (combinedWeight === null || ownerWeight === null) return z.NEVER;
  const weightKg = convertToKg(combinedWeight - ownerWeight, unit);
  if (isWeightInRange(weightKg)) return weightKg;
  return rejectField(
    context,
    'combinedWeight',
    `This must be ${WEIGHT_RANGE_LABELS[unit]} more than your weight alone.`,
  );
}

function parseScaleWeightKg(
  values: Measurement,
  { unit, entry }: WeightFormOptions,
  context: z.RefinementCtx,
): number {
  const { weightKg, error } = parseWeightFields(values, unit, entry?.weightKg);
  return error ? rejectField(context, error.field, error.message) : weightKg;
}

/** Parses the weight fields alone, so that the preview does not depend on the date and the note. */
export function createMeasurementSchema(options: WeightFormOptions) {
  return measurementFields.transform((values, context) => ({
    weightKg:
      values.method === 'holding'
        ? parseHeldWeightKg(values, options.unit, context)
        : parseScaleWeightKg(values, options, context),
  }));
}

export function createWeightFormSchema(
  options: WeightFormOptions,
): z.ZodType<WeightInput, z.ZodTypeDef, WeightFormValues> {
  const { birthDate, today, entry } = options;
  return createMeasurementSchema(options).and(
    z.object({ date: createEntryDateSchema(birthDate, today, entry?.date), note: noteSchema }),
  );
}

export function createWeightFormDefaults({ unit, today, entry }: WeightFormOptions): WeightFormValues {
  return {
    method: 'scale',
    weight: toWeightText(entry?.weightKg ?? null, unit),
    ounces: '',
    combinedWeight: '',
    ownerWeight: '',
    date: entry?.date ?? today,
    note: entry?.note ?? '',
  };
}
