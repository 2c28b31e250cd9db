import { z } from 'zod';

import type { Preference } from '../preferences/preferences';
import { PRODUCT_IDS } from '../services/billing';

const entitlementSchema = z.object({
  premium: z.boolean(),
  /** Remains set after a lapse, which distinguishes a former subscriber. */
  productId: z.enum(PRODUCT_IDS).nullable(),
  lastVerifiedAt: z.string().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** Preferences with this prefix describe the purchase, so Delete all and backups leave them alone. */
export const PREMIUM_KEY_PREFIX = 'premium.';

/** The store's last response. */
export const ENTITLEMENT: Preference<Entitlement> = {
  key: `${PREMIUM_KEY_PREFIX}entitlement`,
  schema: entitlementSchema,
  defaultValue: { premium: false, productId: null, lastVerifiedAt: null },
};

export const FREE_REPORT_USED: Preference<boolean> = {
  key: `${PREMIUM_KEY_PREFIX}freeReportUsed`,
  schema: z.boolean(),
  defaultValue: false,
};

export function hasLapsed({ premium, productId }: Entitlement): boolean {
  return !premium && productId !== null;
}
