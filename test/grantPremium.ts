import type { FakeBilling } from '../dev/billing/fakeBilling';
import type { Preferences } from '../src/preferences/preferences';
import { ENTITLEMENT } from '../src/premium/entitlement';

/** A context from createTestContext has no store. */
type Context = { preferences: Preferences; billing?: FakeBilling };

/** Gives the owner premium, as after a purchase. */
export async function grantPremium({ preferences, billing }: Context) {
  await billing?.grantProduct('lifetime');
  await preferences.set(ENTITLEMENT, { premium: true, productId: 'lifetime', lastVerifiedAt: null });
}

/** Ends premium, as after the store has reported an expired subscription. */
export async function lapsePremium({ preferences, billing }: Context) {
  await billing?.lapsePurchase();
  await preferences.set(ENTITLEMENT, { premium: false, productId: 'yearly', lastVerifiedAt: null });
}
