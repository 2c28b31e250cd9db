import { PREMIUM_KEY_PREFIX } from '../../src/premium/entitlement';
import {
  StoreUnavailableError,
  type Billing,
  type Product,
  type ProductId,
  type PurchaseStatus,
} from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export type StoreMode = 'grant' | 'refuse' | 'cancel' | 'defer' | 'hang' | 'unreachable' | 'unavailable';

type Account = {
  productId: ProductId | null;
  /** False after a reinstall, until the next restore or purchase. */
  isOnDevice: boolean;
};

export type FakeBilling = ReturnType<typeof createFakeBilling>;

/** The prefix protects the account from Delete all when it shares its storage with the preferences. */
export const STORE_ACCOUNT_KEY = `${PREMIUM_KEY_PREFIX}fakeStoreAccount`;

const PRODUCTS: Product[] = [
  { id: 'monthly', displayPrice: '$2.99', amount: 2.99 },
  { id: 'yearly', displayPrice: '$19.99', amount: 19.99 },
  { id: 'lifetime', displayPrice: '$49.99', amount: 49.99 },
];

const PURCHASE_STATUSES: Partial<Record<StoreMode, PurchaseStatus>> = {
  refuse: 'refused',
  cancel: 'cancelled',
  defer: 'pending',
};

/** A store that responds according to its mode, and keeps one account's purchase in `storage`. */
export function createFakeBilling(storage: KeyValueStorage) {
  let mode: StoreMode = 'grant';
  let pendingProductId: ProductId | null = null;

  async function readAccount(): Promise<Account> {
    const json = (await storage.multiGet([STORE_ACCOUNT_KEY]))[0]?.[1];
    return json ? JSON.parse(json) : { productId: null, isOnDevice: true };
  }

  async function updateAccount(changes: Partial<Account>) {
    await storage.multiSet([[STORE_ACCOUNT_KEY, JSON.stringify({ ...(await readAccount()), ...changes })]]);
  }

  async function simulateConnection() {
    if (mode === 'hang') await new Promise(() => undefined);
    if (mode === 'unreachable') throw new Error('The fake store is in mode "unreachable".');
    if (mode === 'unavailable') throw new StoreUnavailableError('The fake store is in mode "unavailable".');
  }

  function grantProduct(productId: ProductId) {
    return updateAccount({ productId, isOnDevice: true });
  }

  async function readEntitlement() {
    const { productId, isOnDevice } = await readAccount();
    return productId && isOnDevice ? { productId } : null;
  }

  const billing: Billing = {
    async getProducts() {
      await simulateConnection();
      return PRODUCTS;
    },
    async purchase(productId) {
      if (mode === 'hang' || mode === 'defer') pendingProductId = productId;
      await simulateConnection();
      const status = PURCHASE_STATUSES[mode] ?? 'purchased';
      if (status === 'purchased') await grantProduct(productId);
      return status;
    },
    async restore() {
      await simulateConnection();
      await updateAccount({ isOnDevice: true });
      return readEntitlement();
    },
    async currentEntitlement() {
      await simulateConnection();
      return readEntitlement();
    },
  };

  return {
    ...billing,
    grantProduct,
    getMode: () => mode,
    setMode(nextMode: StoreMode) {
      mode = nextMode;
    },
    /** Ends the purchase, as an expiry or a refund does. */
    lapsePurchase: () => updateAccount({ productId: null }),
    /** Completes the last hung or deferred purchase without notifying the app, and returns to mode `grant`. */
    async completePendingPurchase() {
      if (pendingProductId) await grantProduct(pendingProductId);
      pendingProductId = null;
      mode = 'grant';
    },
    /** The account keeps its purchase, but the device needs a restore to learn of it. */
    simulateReinstall: () => updateAccount({ isOnDevice: false }),
  };
}
