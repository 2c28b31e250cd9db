import type { Notifications } from '../../src/services/notifications';

export function createBrowserNotifications(): Notifications {
  return {};
}
