import type { StoreMode } from '../../dev/billing/fakeBilling';
import type { App } from './app';

export function setStoreMode(app: App, mode: StoreMode) {
  return app.page.evaluate((storeMode) => tabbyweight.services.billing.setMode(storeMode), mode);
}

/** Ends the purchase in the store, then returns the app to the foreground by setting its clock. */
export function lapsePurchase(app: App) {
  return app.page.evaluate(async () => {
    const { billing, clock } = tabbyweight.services;
    await billing.lapsePurchase();
    clock.setTime(clock.now());
  });
}
