import { useState, type PropsWithChildren } from 'react';

import type { GatedFeature } from './gates';
import { PaywallScreen } from './PaywallScreen';
import { useIsFeatureAllowed } from './useGates';

/** Shows the paywall in place of a route's `children` until `feature` is allowed. */
export function PremiumGate({ feature, children }: PropsWithChildren<{ feature: GatedFeature }>) {
  const isAllowed = useIsFeatureAllowed(feature);
  // Saving the first cat closes the gate while its form is still on the screen.
  const [wasAllowed, setWasAllowed] = useState(isAllowed);
  if (isAllowed && !wasAllowed) setWasAllowed(true);
  return wasAllowed ? children : <PaywallScreen />;
}
