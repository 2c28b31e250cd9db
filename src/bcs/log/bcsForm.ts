import { z } from 'zod';

import { photoSchema, toPhotoValue } from '../../files/photos';
import { createEntryDateSchema, noteSchema } from '../../utils/formSchemas';
import type { LocalDate } from '../../utils/localDate';
import type { BcsEntry } from '../bcsEntry';

export function createBcsFormSchema(birthDate: LocalDate, today: LocalDate, storedDate?: LocalDate) {
  return z.object({
    score: z
      .number()
      .nullable()
      .pipe(z.number({ message: 'Choose the score that fits best.' })),
    date: createEntryDateSchema(birthDate, today, storedDate),
    note: noteSchema,
    photo: photoSchema,
  });
}

export type BcsFormValues = z.input<ReturnType<typeof createBcsFormSchema>>;

/** A new entry starts without a score, so that the previous one does not bias the owner. */
export function createBcsFormDefaults(entry: BcsEntry | null, today: LocalDate): BcsFormValues {
  return {
    score: entry?.score ?? null,
    date: entry?.date ?? today,
    note: entry?.note ?? '',
    photo: toPhotoValue(entry?.photoFile ?? null),
  };
}
