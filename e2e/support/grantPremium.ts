import type { App } from './app';

/** Gives the owner premium, as after a purchase. */
export async function grantPremium(app: App) {
  await app.page.evaluate(() => tabbyweight.services.billing.grantProduct('lifetime'));
  await app.setPreferences({
    'premium.entitlement': { premium: true, productId: 'lifetime', lastVerifiedAt: null },
  });
}
