import { z } from 'zod';

import type { Preference } from '../preferences/preferences';
import type { Cat } from './cat';

export const SELECTED_CAT_ID: Preference<string | null> = {
  key: 'selectedCatId',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** Falls back to the oldest unarchived cat if `selectedCatId` is archived or deleted. */
export function findSelectedCat(cats: readonly Cat[], selectedCatId: string | null): Cat | null {
  const activeCats = cats.filter((cat) => !cat.archived);
  return activeCats.find((cat) => cat.id === selectedCatId) ?? activeCats[0] ?? null;
}
