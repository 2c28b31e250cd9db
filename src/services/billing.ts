export const PRODUCT_IDS = ['yearly', 'monthly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export type Product = {
  id: ProductId;
  /** The price as the store formats it, with its currency. */
  displayPrice: string;
  /** The same price as a number, used only to compare products. */
  amount: number;
};

/** `pending` awaits an approval or a payment outside the app. */
export type PurchaseStatus = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** The purchase that currently grants premium, or null if the store confirms that there is none. */
export type StoreEntitlement = { productId: ProductId } | null;

/** The device or the build has no store, so a retry cannot succeed. */
export class StoreUnavailableError extends Error {}

/** The app store. A method rejects if it gets no answer from the store; docs/billing.md has the contract. */
export type Billing = {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseStatus>;
  /** Re-reads the purchases of the store account, and may ask the owner to sign in. */
  restore(): Promise<StoreEntitlement>;
  /** Never shows a prompt. */
  currentEntitlement(): Promise<StoreEntitlement>;
};
