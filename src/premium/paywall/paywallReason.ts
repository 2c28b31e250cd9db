import { router } from 'expo-router';

import { GATED_FEATURES } from '../gates';

const PAYWALL_REASONS = [...GATED_FEATURES, 'readOnlyCat'] as const;

/** What the owner tried to do when the paywall opened. */
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export function openPaywall(reason?: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: reason && { feature: reason } });
}

/** Returns undefined for a missing or unknown route parameter. */
export function parsePaywallReason(parameter: unknown): PaywallReason | undefined {
  return PAYWALL_REASONS.find((reason) => reason === parameter);
}
