import type { Action } from '../components/Notice';
import { usePreference } from '../preferences/usePreference';
import { ENTITLEMENT, hasLapsed } from './entitlement';
import { openPaywall, type PaywallReason } from './paywall/paywallReason';

/** Returns the action that opens the paywall, worded for a former subscriber or for a new one. */
export function useUpgradeAction(reason?: PaywallReason): Action {
  const label = hasLapsed(usePreference(ENTITLEMENT)) ? 'Renew Premium' : 'Get Premium';
  return { label, onPress: () => openPaywall(reason) };
}
