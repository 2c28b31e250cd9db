import { StoreUnavailableError, type Billing } from '../billing';

async function rejectRequest(): Promise<never> {
  throw new StoreUnavailableError('This build has no store adapter; see docs/billing.md.');
}

/** The billing of a build without a store adapter: it has no prices and never grants premium. */
export function createUnavailableBilling(): Billing {
  return {
    getProducts: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    currentEntitlement: rejectRequest,
  };
}
