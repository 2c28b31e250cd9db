import { PRODUCTS_TIMEOUT_MS, TRANSACTION_TIMEOUT_MS } from '../../src/premium/storeRequests';
import { test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { grantPremium } from '../support/grantPremium';
import { lapsePurchase, setStoreMode } from '../support/store';

const BRIEF = { isBrief: true };

test('The paywall and a purchase', async ({ app }) => {
  await app.seedCat();
  await app.navigate('/paywall?feature=addCat');
  await app.expectText('Yearly');
  await captureScreen(app, 'paywall');
  await captureScreen(app, 'paywall-short-window', { height: 750 });
  await app.press('Close');
  await app.navigate('/paywall');
  await app.press(/^Lifetime/, 'radio');
  await app.press('Restore purchase');
  await captureScreen(app, 'paywall-nothing-to-restore', BRIEF);
  for (const mode of ['cancel', 'defer', 'refuse'] as const) {
    await setStoreMode(app, mode);
    await app.press('Continue');
    await captureScreen(app, `paywall-${mode}`, { isBrief: mode !== 'refuse' });
  }
  await setStoreMode(app, 'hang');
  await app.press('Continue');
  await captureScreen(app, 'paywall-purchasing', BRIEF);
  await app.page.getByText('has not answered yet').waitFor({ timeout: 2 * TRANSACTION_TIMEOUT_MS });
  await captureScreen(app, 'paywall-purchase-timeout', BRIEF);
  await setStoreMode(app, 'grant');
  await app.press('Continue');
  await captureScreen(app, 'paywall-success');
});

test('The paywall after a purchase that could not be saved', async ({ app }) => {
  await app.seedCat();
  await app.navigate('/paywall');
  await app.page.evaluate(() => {
    tabbyweight.services.preferences.set = () => Promise.reject(new Error('The storage is full.'));
  });
  await app.press('Continue');
  await app.expectText('Your purchase is safe');
  await captureScreen(app, 'paywall-not-saved');
});

test('The paywall without prices', async ({ app }) => {
  await app.seedCat();
  await setStoreMode(app, 'hang');
  await app.navigate('/paywall?feature=scanner');
  await captureScreen(app, 'paywall-loading', BRIEF);
  await app.page.getByText('taking too long').waitFor({ timeout: 2 * PRODUCTS_TIMEOUT_MS });
  await captureScreen(app, 'paywall-prices-timeout', BRIEF);
  for (const mode of ['unreachable', 'unavailable'] as const) {
    await setStoreMode(app, mode);
    await app.press('Try again');
    await captureScreen(app, `paywall-${mode}`, { isBrief: mode !== 'unavailable' });
  }
});

test('The cat switcher through a lapse', async ({ app }) => {
  await app.loadScenario('threeCats');
  await app.seedCat({ name: 'Sir Reginald Fluffington III', sex: 'male', archived: true });
  await grantPremium(app);
  await app.navigate('/cats');
  await app.expectText('Biscuit');
  await captureScreen(app, 'switcher');
  await app.press('Options for Miso');
  await captureScreen(app, 'switcher-details');
  await lapsePurchase(app);
  await app.press('Options for Biscuit');
  await captureScreen(app, 'switcher-lapsed');
  await app.press(/^Biscuit, /, 'radio');
  await captureScreen(app, 'read-only-banner');
  await app.navigate('/log-weight');
  await captureScreen(app, 'read-only-form');
  await app.press('Renew Premium');
  await app.press('Continue');
  await captureScreen(app, 'read-only-renewed', BRIEF);
});

test('The cat switcher with one cat or none', async ({ app }) => {
  await app.loadScenario('diet');
  await app.navigate('/cats');
  await app.expectText('Life stage');
  await captureScreen(app, 'switcher-one-cat', BRIEF);
  await app.press('Archive Miso');
  await app.expectText('Every cat is archived');
  await captureScreen(app, 'switcher-all-archived');
  await app.press('Delete Miso');
  await app.expectText('No cats yet');
  await captureScreen(app, 'switcher-empty', BRIEF);
});

test('Premium in Settings', async ({ app }) => {
  const options = { ...BRIEF, height: 1300 };
  await app.seedCat();
  await app.navigate('/settings');
  await app.press('Restore purchase');
  await captureScreen(app, 'premium-settings-nothing-to-restore', options);
  await grantPremium(app);
  await app.press('Restore purchase');
  await captureScreen(app, 'premium-settings-restored', options);
  await lapsePurchase(app);
  await setStoreMode(app, 'hang');
  await app.press('Restore purchase');
  await captureScreen(app, 'premium-settings-lapsed-restoring', options);
});
