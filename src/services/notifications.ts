import type { Reminder } from '../reminders/reminder';
import type { Unsubscribe } from '../utils/emitter';

/** `undetermined` means that a request can still show the system's prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The system's local notifications. Reminders are the only ones that the app posts. */
export type Notifications = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Calls `listener` after each `requestPermission`. A change in the system settings has no event. */
  subscribeToPermissionRequests(listener: () => void): Unsubscribe;
  listPending(): Promise<Reminder[]>;
  /** Replaces a pending reminder that has the same `id`. `timestamp` must be in the future. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  listDelivered(): Promise<Reminder[]>;
  dismiss(id: string): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (reminder: Reminder) => void): Unsubscribe;
};
