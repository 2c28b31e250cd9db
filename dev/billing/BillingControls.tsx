import type { createFakeBilling } from './fakeBilling';

export function BillingControls(_props: { billing: ReturnType<typeof createFakeBilling> }) {
  return null;
}
