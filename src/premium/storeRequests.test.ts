import { createFakeBilling } from '../../dev/billing/fakeBilling';
import { createFakeKeyValueStorage } from '../../test/fakes/storage';
import { grantPremium } from '../../test/grantPremium';
import { loadPreferences } from '../preferences/preferences';
import { createUnavailableBilling } from '../services/phone/billing';
import { ENTITLEMENT, hasLapsed } from './entitlement';
import {
  loadProducts,
  PRODUCTS_TIMEOUT_MS,
  purchaseProduct,
  refreshEntitlement,
  restorePurchase,
  TRANSACTION_TIMEOUT_MS,
} from './storeRequests';

const NOW = '2027-01-10T15:00:00.000Z';

async function createContext() {
  const storage = createFakeKeyValueStorage();
  return {
    storage,
    preferences: await loadPreferences(storage),
    billing: createFakeBilling(createFakeKeyValueStorage()),
    clock: { now: () => new Date(NOW) },
  };
}

function getEntitlement({ preferences }) {
  return preferences.get(ENTITLEMENT);
}

/** Makes the next call of `method` wait, and returns the function that resolves it. */
function deferResponse(billing, method) {
  let resolveResponse;
  jest.spyOn(billing, method).mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  return resolveResponse;
}

async function advanceAndResolve(pendingResult, durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return pendingResult;
}

let context;
beforeEach(async () => {
  jest.useFakeTimers();
  context = await createContext();
});

describe('loadProducts', () => {
  test('lists yearly, monthly and lifetime in that order', async () => {
    expect(await loadProducts(context.billing)).toMatchObject([
      { id: 'yearly' },
      { id: 'monthly' },
      { id: 'lifetime' },
    ]);
  });

  test('reports a store without products as unavailable', async () => {
    jest.spyOn(context.billing, 'getProducts').mockResolvedValue([]);
    expect(await loadProducts(context.billing)).toBe('unavailable');
  });

  test.each([
    ['hang', 'timeout'],
    ['unreachable', 'unreachable'],
  ])('store mode %s gives %s', async (mode, expected) => {
    context.billing.setMode(mode);
    expect(await advanceAndResolve(loadProducts(context.billing), PRODUCTS_TIMEOUT_MS)).toBe(expected);
  });
});

describe('purchaseProduct', () => {
  test.each(['monthly', 'yearly', 'lifetime'] as const)('%s grants premium', async (productId) => {
    expect(await purchaseProduct(context, productId)).toBe('purchased');
    expect(getEntitlement(context)).toEqual({ premium: true, productId, lastVerifiedAt: NOW });
  });

  test.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['defer', 'pending'],
    ['hang', 'purchaseTimeout'],
    ['unreachable', 'unreachable'],
    ['unavailable', 'unavailable'],
  ])('store mode %s gives %s and leaves the free tier', async (mode, expected) => {
    context.billing.setMode(mode);
    expect(await advanceAndResolve(purchaseProduct(context, 'yearly'), TRANSACTION_TIMEOUT_MS)).toBe(
      expected,
    );
    expect(getEntitlement(context)).toEqual(ENTITLEMENT.defaultValue);
  });

  test('a response after the timeout still grants premium', async () => {
    const resolvePurchase = deferResponse(context.billing, 'purchase');
    await advanceAndResolve(purchaseProduct(context, 'yearly'), TRANSACTION_TIMEOUT_MS);

    resolvePurchase('purchased');
    await jest.advanceTimersByTimeAsync(0);

    expect(getEntitlement(context).premium).toBe(true);
  });

  test('a failed write is distinguished from a failed purchase', async () => {
    jest.spyOn(context.storage, 'multiSet').mockRejectedValueOnce(new Error('ENOSPC'));
    expect(await purchaseProduct(context, 'yearly')).toBe('notSaved');
  });

  test('the next refresh recovers a purchase whose write failed', async () => {
    jest.spyOn(context.storage, 'multiSet').mockRejectedValueOnce(new Error('ENOSPC'));
    await purchaseProduct(context, 'yearly');

    await refreshEntitlement(context);

    expect(getEntitlement(context).premium).toBe(true);
  });
});

describe('restorePurchase', () => {
  test('an account without a purchase has nothing to restore', async () => {
    expect(await restorePurchase(context)).toBe('nothingToRestore');
    expect(getEntitlement(context).premium).toBe(false);
  });

  test('restores the product of the store account', async () => {
    await context.billing.grantProduct('monthly');
    await context.billing.simulateReinstall();

    expect(await restorePurchase(context)).toBe('restored');
    expect(getEntitlement(context)).toMatchObject({ premium: true, productId: 'monthly' });
  });

  test.each([
    ['hang', 'timeout'],
    ['unreachable', 'unreachable'],
  ])('store mode %s gives %s and keeps premium', async (mode, expected) => {
    await grantPremium(context);
    context.billing.setMode(mode);

    expect(await advanceAndResolve(restorePurchase(context), TRANSACTION_TIMEOUT_MS)).toBe(expected);
    expect(getEntitlement(context).premium).toBe(true);
  });
});

describe('refreshEntitlement', () => {
  test('an unreachable store leaves the cached entitlement as it is', async () => {
    await grantPremium(context);
    const expected = getEntitlement(context);
    await context.billing.lapsePurchase();
    context.billing.setMode('unreachable');

    await refreshEntitlement(context);

    expect(getEntitlement(context)).toEqual(expected);
  });

  test('the response of the store ends premium', async () => {
    await grantPremium(context);
    await context.billing.lapsePurchase();

    await refreshEntitlement(context);

    expect(hasLapsed(getEntitlement(context))).toBe(true);
  });

  test('an owner who never purchased has not lapsed', async () => {
    await refreshEntitlement(context);
    expect(hasLapsed(getEntitlement(context))).toBe(false);
  });

  test('a response that predates a purchase does not revoke it', async () => {
    const resolveEntitlement = deferResponse(context.billing, 'currentEntitlement');
    const pendingRefresh = refreshEntitlement(context);
    await purchaseProduct(context, 'yearly');

    resolveEntitlement(null);
    await pendingRefresh;

    expect(getEntitlement(context).premium).toBe(true);
  });
});

describe('the production billing', () => {
  beforeEach(() => {
    context.billing = createUnavailableBilling();
  });

  test('has no prices', async () => {
    expect(await loadProducts(context.billing)).toBe('unavailable');
  });

  test('never grants premium', async () => {
    expect(await purchaseProduct(context, 'lifetime')).toBe('unavailable');
    expect(await restorePurchase(context)).toBe('unavailable');
    await refreshEntitlement(context);

    expect(getEntitlement(context)).toEqual(ENTITLEMENT.defaultValue);
  });
});
