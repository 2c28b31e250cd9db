import { useSyncExternalStore } from 'react';

import type { Cat } from '../cats/cat';
import { useCats } from '../cats/CatsContext';
import { useServices } from '../services/ServicesContext';
import { isCatEditable, isFeatureAllowed, type GatedFeature } from './gates';

export function useIsFeatureAllowed(feature: GatedFeature): boolean {
  const { preferences } = useServices();
  const cats = useCats();
  return useSyncExternalStore(preferences.subscribe, () => isFeatureAllowed(preferences, cats, feature));
}

export function useIsCatEditable(cat: Cat): boolean {
  const { preferences } = useServices();
  const cats = useCats();
  return useSyncExternalStore(preferences.subscribe, () => isCatEditable(preferences, cats, cat));
}
