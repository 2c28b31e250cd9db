import {
  PRODUCT_IDS,
  StoreUnavailableError,
  type Billing,
  type Product,
  type ProductId,
  type PurchaseStatus,
  type StoreEntitlement,
} from '../services/billing';
import type { DataContext } from '../services/dataContext';
import { ENTITLEMENT } from './entitlement';

export const PRODUCTS_TIMEOUT_MS = 15_000;
/** A purchase or a restore waits for the owner, who may have to sign in to the store. */
export const TRANSACTION_TIMEOUT_MS = 30_000;

type StoreContext = Pick<DataContext, 'preferences' | 'clock'> & { billing: Billing };

export type StoreFailure = 'timeout' | 'unreachable' | 'unavailable';
export type StoreOutcome =
  PurchaseStatus | StoreFailure | 'purchaseTimeout' | 'restored' | 'nothingToRestore' | 'notSaved';

/** Resolves to the result of `request` or to the cause of its failure. `request` continues after a timeout. */
async function runStoreRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result | StoreFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<'timeout'>((resolve) => {
    timer = setTimeout(() => resolve('timeout'), timeoutMs);
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    return error instanceof StoreUnavailableError ? 'unavailable' : 'unreachable';
  } finally {
    clearTimeout(timer);
  }
}

/** Caches the store's response, and resolves to false if the write fails. */
async function saveEntitlement({ preferences, clock }: StoreContext, response: StoreEntitlement) {
  const cached = preferences.get(ENTITLEMENT);
  if (!response && !cached.premium) return true;
  try {
    await preferences.set(ENTITLEMENT, {
      premium: response !== null,
      productId: response?.productId ?? cached.productId,
      lastVerifiedAt: clock.now().toISOString(),
    });
    return true;
  } catch {
    return false;
  }
}

/** Resolves to at least one product, in the order of `PRODUCT_IDS`. */
export function loadProducts(billing: Billing): Promise<Product[] | StoreFailure> {
  return runStoreRequest(async () => {
    const storeProducts = await billing.getProducts();
    const products = PRODUCT_IDS.flatMap((id) => storeProducts.find((product) => product.id === id) ?? []);
    return products.length > 0 ? products : 'unavailable';
  }, PRODUCTS_TIMEOUT_MS);
}

/** Resolves to `purchaseTimeout` after a timeout, because the owner may still be charged. */
export async function purchaseProduct(context: StoreContext, productId: ProductId): Promise<StoreOutcome> {
  const outcome = await runStoreRequest(async () => {
    const status = await context.billing.purchase(productId);
    if (status !== 'purchased') return status;
    return (await saveEntitlement(context, { productId })) ? 'purchased' : 'notSaved';
  }, TRANSACTION_TIMEOUT_MS);
  return outcome === 'timeout' ? 'purchaseTimeout' : outcome;
}

export function restorePurchase(context: StoreContext): Promise<StoreOutcome> {
  return runStoreRequest(async () => {
    const response = await context.billing.restore();
    const isSaved = await saveEntitlement(context, response);
    if (!response) return 'nothingToRestore';
    return isSaved ? 'restored' : 'notSaved';
  }, TRANSACTION_TIMEOUT_MS);
}

/** Updates the cached entitlement from the store. Without a response, the cache stays as it is. */
export async function refreshEntitlement(context: StoreContext): Promise<void> {
  const cachedAtRequest = context.preferences.get(ENTITLEMENT);
  const response = await context.billing.currentEntitlement().catch(() => undefined);
  // The store's payment sheet triggers a foreground refresh, whose response can predate the purchase.
  const isOutdated = context.preferences.get(ENTITLEMENT) !== cachedAtRequest;
  if (response !== undefined && !isOutdated) await saveEntitlement(context, response);
}
