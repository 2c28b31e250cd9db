import type { Reminder } from '../../src/reminders/reminder';
import type { NotificationPermission, Notifications } from '../../src/services/notifications';
import { createEmitter } from '../../src/utils/emitter';

/** A notification centre in memory. The methods after the interface's act as the system or the owner. */
export function createMemoryNotifications(initialPermission: NotificationPermission) {
  const pending = new Map<string, Reminder>();
  const delivered = new Map<string, Reminder>();
  const permissionRequests = createEmitter();
  let permission = initialPermission;
  let promptAnswer: NotificationPermission = 'granted';
  let tapListener: ((reminder: Reminder) => void) | null = null;
  let launchTap: Reminder | null = null;

  const notifications: Notifications = {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptAnswer;
      permissionRequests.emit();
      return permission;
    },
    subscribeToPermissionRequests: permissionRequests.subscribe,
    listPending: async () => [...pending.values()].sort((left, right) => left.timestamp - right.timestamp),
    schedule: async (reminder) => void pending.set(reminder.id, reminder),
    cancel: async (id) => void pending.delete(id),
    listDelivered: async () => [...delivered.values()],
    dismiss: async (id) => void delivered.delete(id),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => void (tapListener = null);
    },
  };

  return {
    ...notifications,
    setPermission: (value: NotificationPermission) => void (permission = value),
    setPromptAnswer: (value: NotificationPermission) => void (promptAnswer = value),
    /** Delivers and returns the pending reminders that fire at or before the local `time`. */
    deliverUntil(time: string) {
      const reminders = [...pending.values()].filter(({ timestamp }) => timestamp <= Date.parse(time));
      for (const reminder of reminders) {
        pending.delete(reminder.id);
        delivered.set(reminder.id, reminder);
      }
      return reminders;
    },
    /** Without a subscriber, the tap is held as the one that launches the app. */
    tapReminder(reminder: Reminder) {
      delivered.delete(reminder.id);
      if (tapListener) tapListener(reminder);
      else launchTap = reminder;
    },
  };
}
