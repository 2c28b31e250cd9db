import { useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';
import { getHistoryStore } from './weightHistoryStore';

/** Like `useQuery`, but all callers share one load and one trend estimate for each change of the weigh-ins. */
export function useWeightHistory(catId: string) {
  const store = getHistoryStore(useServices().database, catId);
  return useSyncExternalStore(store.subscribe, store.getState);
}
