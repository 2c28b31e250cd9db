import { ENTITLEMENT } from '../src/premium/entitlement';

/** Gives the owner premium, as after a purchase. */
export async function grantPremium({ preferences }) {
  await preferences.set(ENTITLEMENT, { premium: true, productId: 'lifetime', lastVerifiedAt: null });
}
