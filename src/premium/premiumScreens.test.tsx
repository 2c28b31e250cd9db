import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { lapsePremium } from '../../test/grantPremium';
import {
  chooseOption,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
  resumeApp,
  selectRows,
} from '../../test/renderApp';
import { SELECTED_CAT_ID } from '../cats/selectedCat';
import { ENTITLEMENT } from './entitlement';
import { PRODUCTS_TIMEOUT_MS, TRANSACTION_TIMEOUT_MS } from './storeRequests';

const TWO_CATS = [{}, { id: 'biscuit', name: 'Biscuit' }];
const READ_ONLY_MESSAGE = 'Biscuit is read-only without Premium. Nothing has been deleted.';

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

function queryReadOnlyBanner() {
  return screen.queryByRole('button', { name: `${READ_ONLY_MESSAGE} Renew Premium` });
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function renderPaywall(mode, url = '/paywall') {
  return renderApp({ url, prepare: async ({ billing }) => billing.setMode(mode) });
}

function selectBiscuit({ preferences }) {
  return preferences.set(SELECTED_CAT_ID, 'biscuit');
}

function renderLapsed(url = '/') {
  const prepare = (context) => Promise.all([lapsePremium(context), selectBiscuit(context)]);
  return renderApp({ url, cats: TWO_CATS, prepare });
}

describe('the paywall', () => {
  test('names the feature that led there', async () => {
    await renderPaywall('grant', '/paywall?feature=report');
    expectText('A second report needs Premium.');
  });

  test('ignores an unknown feature in a link', async () => {
    await renderPaywall('grant', '/paywall?feature=constructor');
    expectText('More for your cats');
  });

  test('closes to Today from a link', async () => {
    await renderPaywall('grant');
    await pressControl('Close');
    expect(screen).toHavePathname('/');
  });

  test('purchases the chosen plan and confirms it', async () => {
    const app = await renderPaywall('grant');

    await chooseOption('Lifetime, $49.99 once');
    await pressControl('Continue');

    expectText('Premium is active');
    expect(app.preferences.get(ENTITLEMENT).productId).toBe('lifetime');
  });

  test('starts one purchase on a double tap', async () => {
    const purchase = jest.spyOn((await renderPaywall('grant')).billing, 'purchase');
    const button = screen.getByRole('button', { name: 'Continue' });

    await act(async () => [fireEvent.press(button), fireEvent.press(button)]);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('shows a spinner until the prices time out', async () => {
    await renderPaywall('hang');
    expect(screen.getByRole('button', { name: 'Loading prices' })).toBeBusy();

    await advanceTime(PRODUCTS_TIMEOUT_MS);

    expectText('The store is taking too long');
  });

  test('loads the prices on a retry', async () => {
    const app = await renderPaywall('unreachable');
    expectText('The store cannot be reached');
    app.billing.setMode('grant');

    await pressControl('Try again');

    expectText('$19.99');
  });

  test('a retry clears the failure of an earlier restore', async () => {
    const app = await renderPaywall('unreachable');
    await pressControl('Restore purchase');
    app.billing.setMode('grant');

    await pressControl('Try again');

    expect(screen.queryByText('The store cannot be reached')).toBeNull();
  });

  test('shows no price if the store is unavailable', async () => {
    await renderPaywall('unavailable');
    expectText('The store is not available');
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test.each([
    ['cancel', 'Purchase cancelled'],
    ['refuse', 'The store declined the purchase'],
    ['defer', 'Waiting for approval'],
    ['unreachable', 'The store cannot be reached'],
    ['hang', 'The store has not answered yet'],
  ] as const)('a purchase in store mode %s shows "%s" and can be retried', async (mode, expectedTitle) => {
    (await renderPaywall('grant')).billing.setMode(mode);

    await pressControl('Continue');
    await advanceTime(TRANSACTION_TIMEOUT_MS);

    expectText(expectedTitle);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  test.each(['cancel', 'refuse'] as const)('announces the outcome of store mode %s once', async (mode) => {
    await renderPaywall(mode);
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressControl('Continue');

    expect(announceSpy).toHaveBeenCalledTimes(1);
  });

  test('a purchase that could not be saved offers a restore instead of a second purchase', async () => {
    const app = await renderPaywall('grant');
    jest.spyOn(app.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControl('Continue');
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();

    await pressControl('Restore purchase');

    expectText('Premium is active');
  });

  test('a purchase that completes after the timeout is picked up at the next foreground', async () => {
    const app = await renderPaywall('grant');
    app.billing.setMode('hang');
    await pressControl('Continue');
    await advanceTime(TRANSACTION_TIMEOUT_MS);
    await app.billing.completePendingPurchase();

    await resumeApp(app);

    expectText('Premium is active');
  });
});

describe('continuing after the paywall', () => {
  async function openPaywallByUnarchiving() {
    const app = await renderApp({ url: '/cats', cats: [{}, { name: 'Biscuit', archived: true }] });
    await pressControl('Options for Biscuit');
    await pressControl('Unarchive Biscuit');
    return app;
  }

  const selectArchivedNames = (app) => selectRows(app, 'SELECT name FROM cats WHERE archived');

  test('a gated route shows its screen after a purchase', async () => {
    await renderApp({ url: '/cat-editor' });
    await pressControl('Continue');
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test('a gated action runs after a purchase', async () => {
    const app = await openPaywallByUnarchiving();

    await pressControl('Continue');

    expect(screen).toHavePathname('/cats');
    expect(await selectArchivedNames(app)).toEqual([]);
  });

  test('a gated action is dropped once the paywall is closed', async () => {
    const app = await openPaywallByUnarchiving();
    await pressControl('Close');

    await pressControl('Add cat');
    await pressControl('Continue');
    act(() => router.back());
    await flushUpdates();

    expect(await selectArchivedNames(app)).toEqual([{ name: 'Biscuit' }]);
  });
});

describe('a lapse', () => {
  test('is noticed at start-up', async () => {
    const prepare = (context) => Promise.all([context.billing.lapsePurchase(), selectBiscuit(context)]);
    await renderApp({ cats: TWO_CATS, isPremium: true, prepare });
    expect(queryReadOnlyBanner()).toBeOnTheScreen();
  });

  test('leaves the records of a read-only cat visible', async () => {
    await renderLapsed();
    expectText('Target 240 kcal');
    expect(screen.queryByRole('button', { name: 'Log weight' })).toBeNull();
  });

  test('ends with a renewal from the banner', async () => {
    await renderLapsed();

    await pressControl(/Renew Premium/);
    await pressControl('Continue');

    expect(queryReadOnlyBanner()).toBeNull();
    expect(screen.getByRole('button', { name: 'Log weight' })).toBeOnTheScreen();
  });

  test('replaces a linked form until the owner renews', async () => {
    await renderLapsed('/log-weight');
    expect(screen.queryByLabelText('Weight in kg')).toBeNull();

    await pressControl('Renew Premium');
    await pressControl('Continue');

    expect(screen.getByLabelText('Weight in kg')).toBeOnTheScreen();
  });

  test('refuses the save of an open form and keeps what was typed', async () => {
    const app = await renderApp({
      url: '/log-weight',
      cats: TWO_CATS,
      isPremium: true,
      prepare: selectBiscuit,
    });
    await enterText('Weight in kg', '4.1');
    await app.billing.lapsePurchase();
    await resumeApp(app);

    await pressControl('Save');

    expectText(READ_ONLY_MESSAGE);
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('4.1');
  });
});

test('a link to the editor of an archived cat offers to unarchive it', async () => {
  await renderApp({ url: '/cat-editor?catId=miso', cats: [{ id: 'miso', archived: true }] });
  await pressControl('Unarchive Miso');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Miso');
});

describe('Settings', () => {
  test('names the active plan', async () => {
    await renderApp({ url: '/settings', isPremium: true });
    expectText('Lifetime plan, nothing renews');
  });

  test('says that premium has ended', async () => {
    await renderLapsed('/settings');
    expectText('Premium has ended');
  });

  test.each([
    ['grant', 'Nothing to restore'],
    ['unreachable', 'The store cannot be reached'],
  ])('a restore without a purchase in store mode %s shows "%s"', async (mode, expectedTitle) => {
    await renderPaywall(mode, '/settings');
    await pressControl('Restore purchase');
    expectText(expectedTitle);
  });

  test('drops "Nothing to restore" after a purchase', async () => {
    await renderApp({ url: '/settings' });
    await pressControl('Restore purchase');

    await pressControl(/Get Premium/);
    await pressControl('Continue');
    await pressControl('Done');

    expectText('Premium is active');
    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });
});
