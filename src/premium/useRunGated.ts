import { router } from 'expo-router';

import type { GatedFeature } from './gates';
import { useIsFeatureAllowed } from './useGates';

/** Returns a function that runs `action` if `feature` is allowed, and otherwise opens the paywall. */
export function useRunGated(feature: GatedFeature): (action: () => void) => void {
  const isAllowed = useIsFeatureAllowed(feature);
  return (action) => (isAllowed ? action() : router.navigate({ pathname: '/paywall', params: { feature } }));
}
