import { createMemoryNotifications } from './memoryNotifications';

/** Starts as granted: the permission is not persisted, and would otherwise be missing after each reload. */
export function createBrowserNotifications() {
  return createMemoryNotifications('granted');
}
