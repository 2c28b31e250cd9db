import { z } from 'zod';

import type { LocalDate } from '../utils/localDate';

const dateSchema = z.string().date();

/** Returns the route parameter `dateParam`, or `today` if it is absent, malformed or in the future. */
export function parseMealDate(dateParam: string | undefined, today: LocalDate): LocalDate {
  const { data: date } = dateSchema.safeParse(dateParam);
  return date && date < today ? date : today;
}
