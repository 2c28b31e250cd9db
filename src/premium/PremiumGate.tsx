import { useState, type PropsWithChildren } from 'react';

import { hasFreeAllowance, type GatedFeature } from './gates';
import { Paywall } from './paywall/Paywall';
import { useIsFeatureAllowed } from './useGates';

/** Shows the paywall in place of a route's `children` while `feature` is not allowed. */
export function PremiumGate({ feature, children }: PropsWithChildren<{ feature: GatedFeature }>) {
  const isAllowed = useIsFeatureAllowed(feature);
  const [wasAllowed, setWasAllowed] = useState(isAllowed);
  if (isAllowed && !wasAllowed) setWasAllowed(true);
  // Saving the first cat or report exhausts the free allowance while its screen is still open.
  const isOpen = hasFreeAllowance(feature) ? wasAllowed : isAllowed;
  return isOpen ? children : <Paywall reason={feature} />;
}
