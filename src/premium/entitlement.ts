import { z } from 'zod';

import type { Preference } from '../preferences/preferences';

const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.string().nullable(),
  lastVerifiedAt: z.string().nullable(),
});

/** Preferences with this prefix describe the purchase, so Delete all and backups leave them alone. */
export const PREMIUM_KEY_PREFIX = 'premium.';

/** The store's last answer. */
export const ENTITLEMENT: Preference<z.infer<typeof entitlementSchema>> = {
  key: `${PREMIUM_KEY_PREFIX}entitlement`,
  schema: entitlementSchema,
  defaultValue: { premium: false, productId: null, lastVerifiedAt: null },
};

export const FREE_REPORT_USED: Preference<boolean> = {
  key: `${PREMIUM_KEY_PREFIX}freeReportUsed`,
  schema: z.boolean(),
  defaultValue: false,
};
