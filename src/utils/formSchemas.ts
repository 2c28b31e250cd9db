import { z } from 'zod';

import { formatFullDate } from './dateFormat';
import type { LocalDate } from './localDate';
import { countCharacters } from './text';

export const MAX_NOTE_LENGTH = 500;

/** An optional note: trimmed, and null if empty. */
export const noteSchema = z
  .string()
  .trim()
  .refine(
    (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
    `Keep the note to ${MAX_NOTE_LENGTH} characters or fewer.`,
  )
  .transform((note) => note || null);

/**
 * The date of an entry: from the cat's birth until `today`.
 * An edited entry may keep `storedDate` even if a time zone change has made that date tomorrow.
 */
export function createEntryDateSchema(birthDate: LocalDate, today: LocalDate, storedDate?: LocalDate) {
  return z
    .string()
    .refine((date) => date <= today || date === storedDate, 'Choose today or an earlier date.')
    .refine(
      (date) => date >= birthDate,
      `Choose a date from the birth date, ${formatFullDate(birthDate)}, on.`,
    );
}

/** Reports `message` at `field` from inside a transform or a refinement. */
export function rejectField(context: z.RefinementCtx, field: string, message: string): never {
  context.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
}
