import { useCallback } from 'react';

import { listGoalChanges } from '../cats/catRepository';
import type { Reader } from '../database/statements';
import { useQuery } from '../database/useQuery';

/** Returns the goal changes in date order, or null unless they are loaded. They only annotate the weigh-ins. */
export function useGoalChanges(catId: string) {
  const state = useQuery(useCallback((reader: Reader) => listGoalChanges(reader, catId), [catId]));
  return state.status === 'ready' ? state.data : null;
}
