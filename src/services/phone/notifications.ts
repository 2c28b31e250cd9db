import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '../../reminders/reminder';
import { createEmitter } from '../../utils/emitter';
import type { NotificationPermission, Notifications } from '../notifications';

const CHANNEL_ID = 'reminders';

/** Creates the Android channel if it is missing. An existing channel keeps the owner's importance. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return null;
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Feeding and weigh-in reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

/** iOS reports a date trigger as a time interval, so the whole reminder is stored in `data`. */
function toReminder({ identifier, content }: ExpoNotifications.NotificationRequest): Reminder {
  return { ...(content.data as Reminder), id: identifier };
}

async function scheduleReminder(reminder: Reminder) {
  await ensureChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: reminder.id,
    content: { title: reminder.title, body: reminder.body, sound: true, data: reminder },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.timestamp,
      channelId: CHANNEL_ID,
    },
  });
}

export function createPhoneNotifications(): Notifications {
  const permissionRequests = createEmitter();
  let wasPermissionRequested = false;
  let lastTapKey: string | undefined;

  // Without a handler, a notification that fires in the foreground is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function getPermission(): Promise<NotificationPermission> {
    const channel = await ensureChannel();
    const { status, granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (status === 'granted') {
      return channel?.importance === ExpoNotifications.AndroidImportance.NONE ? 'denied' : 'granted';
    }
    // Android 13+ reports `denied` with `canAskAgain` both before the first request and after one refusal.
    return canAskAgain && !granted && !wasPermissionRequested ? 'undetermined' : 'denied';
  }

  return {
    getPermission,
    subscribeToPermissionRequests: permissionRequests.subscribe,
    schedule: scheduleReminder,
    cancel: ExpoNotifications.cancelScheduledNotificationAsync,
    dismiss: ExpoNotifications.dismissNotificationAsync,

    async requestPermission() {
      await ensureChannel();
      await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      wasPermissionRequested = true;
      permissionRequests.emit();
      return getPermission();
    },

    async listPending() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(toReminder);
    },

    async listDelivered() {
      const presented = await ExpoNotifications.getPresentedNotificationsAsync();
      return presented.map(({ request }) => toReminder(request));
    },

    subscribeToTaps(listener) {
      // The launching tap can arrive both as the last response and as an event.
      function handleResponse({ notification: { request, date } }: ExpoNotifications.NotificationResponse) {
        ExpoNotifications.clearLastNotificationResponse();
        const tapKey = `${request.identifier}@${date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        listener(toReminder(request));
      }
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      const lastResponse = ExpoNotifications.getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse);
      return () => subscription.remove();
    },
  };
}
