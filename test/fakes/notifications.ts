import { createMemoryNotifications } from '../../dev/standIns/memoryNotifications';

/** As on a fresh install: the permission has not been requested, and the owner will grant it. */
export function createFakeNotifications() {
  return createMemoryNotifications('undetermined');
}
