import { usePreference } from '../preferences/usePreference';
import { createRequiredContext } from '../utils/createRequiredContext';
import type { Cat } from './cat';
import { findSelectedCat, SELECTED_CAT_ID } from './selectedCat';

/** All cats, archived ones included, oldest profile first. */
export const [CatsProvider, useCats] = createRequiredContext<readonly Cat[]>('Cats');

/** The cat that the tabs show. Available only inside them. */
export const [TabCatProvider, useTabCat] = createRequiredContext<Cat>('TabCat');

export function useSelectedCat(): Cat | null {
  return findSelectedCat(useCats(), usePreference(SELECTED_CAT_ID));
}
