import { z } from 'zod';

import { parseDecimal } from '../../utils/decimal';
import { createEntryDateSchema } from '../../utils/formSchemas';
import type { LocalDate } from '../../utils/localDate';
import { isValidGrams, MAX_GRAMS, MIN_GRAMS } from '../meal';

const GRAMS_MESSAGE = `Enter an amount from ${MIN_GRAMS} to ${MAX_GRAMS} g.`;

export const gramsSchema = z
  .string()
  .transform(parseDecimal)
  .pipe(z.number({ message: GRAMS_MESSAGE }).refine(isValidGrams, GRAMS_MESSAGE));

export function createMealFormSchema(birthDate: LocalDate, today: LocalDate, storedDate?: LocalDate) {
  return z.object({
    grams: gramsSchema,
    date: createEntryDateSchema(birthDate, today, storedDate),
    time: z.string(),
  });
}

export type MealFormValues = z.input<ReturnType<typeof createMealFormSchema>>;
