import { useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';
import type { Preference } from './preferences';

export function usePreference<Value>(preference: Preference<Value>): Value {
  const { preferences } = useServices();
  return useSyncExternalStore(preferences.subscribe, () => preferences.get(preference));
}
