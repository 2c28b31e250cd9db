import type { App } from './app';

/** Gives the owner premium, as after a purchase. */
export function grantPremium(app: App) {
  return app.setPreferences({
    'premium.entitlement': { premium: true, productId: 'lifetime', lastVerifiedAt: null },
  });
}
