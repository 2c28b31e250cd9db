import { useNavigation } from 'expo-router';
import { useRef } from 'react';

import { useServices } from '../services/ServicesContext';
import type { Unsubscribe } from '../utils/emitter';
import { ENTITLEMENT } from './entitlement';
import type { GatedFeature } from './gates';
import { openPaywall } from './paywall/paywallReason';
import { useIsFeatureAllowed } from './useGates';

/**
 * Returns a function that runs `action` if `feature` is allowed. Otherwise it opens the paywall,
 * and runs `action` if the owner returns from there with premium.
 */
export function useRunGated(feature: GatedFeature): (action: () => void) => void {
  const { preferences } = useServices();
  const navigation = useNavigation();
  const isAllowed = useIsFeatureAllowed(feature);
  const unsubscribeRef = useRef<Unsubscribe>(null);

  return (action) => {
    if (isAllowed) return action();
    // A double tap must not queue `action` twice.
    unsubscribeRef.current?.();
    // The listener belongs to the screen, because a purchase can unmount the locked control.
    unsubscribeRef.current = navigation.addListener('focus', () => {
      unsubscribeRef.current?.();
      if (preferences.get(ENTITLEMENT).premium) action();
    });
    openPaywall(feature);
  };
}
