import type { Billing } from '../billing';

export function createUnavailableBilling(): Billing {
  return {};
}
