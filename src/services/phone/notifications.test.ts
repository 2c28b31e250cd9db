import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneNotifications } from './notifications';

// The mock has no push-token function, so a call to one would throw.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const ANDROID_ASKABLE = { status: 'denied', granted: false, canAskAgain: true };
const REMINDER = {
  id: 'feeding-2027-01-10',
  kind: 'feeding',
  date: '2027-01-10',
  timestamp: Date.parse('2027-01-10T18:00Z'),
  catIds: ['miso'],
  title: 'Feeding time',
  body: 'No meal is logged for Miso yet today.',
};
const REQUEST = { identifier: REMINDER.id, content: { data: REMINDER }, trigger: { type: 'timeInterval' } };
const RESPONSE = { notification: { request: REQUEST, date: REMINDER.timestamp } };
const removeSubscription = jest.fn();

function emitResponse(response) {
  expo.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  expo.setNotificationChannelAsync.mockResolvedValue({ importance: 5 });
  expo.getPermissionsAsync.mockResolvedValue(GRANTED);
  expo.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeSubscription });
});

describe('permission', () => {
  test.each([
    ['granted', 'granted', GRANTED],
    ['not requested on iOS', 'undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['not requested on Android 13', 'undetermined', ANDROID_ASKABLE],
    ['refused permanently', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['granted with notifications disabled', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('%s is %s', async (_case, expectedPermission, response) => {
    expo.getPermissionsAsync.mockResolvedValue(response);
    expect(await createPhoneNotifications().getPermission()).toBe(expectedPermission);
  });

  test('a first refusal on Android 13 is denied', async () => {
    expo.getPermissionsAsync.mockResolvedValue(ANDROID_ASKABLE);
    expect(await createPhoneNotifications().requestPermission()).toBe('denied');
  });

  test('a blocked Android channel is denied', async () => {
    expo.setNotificationChannelAsync.mockResolvedValue({ importance: 2 });
    expect(await createPhoneNotifications().getPermission()).toBe('denied');
  });

  test('the Android channel is created before the request', async () => {
    await createPhoneNotifications().requestPermission();
    expect(expo.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      expo.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('iOS gets no channel', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await createPhoneNotifications().requestPermission();
    expect(expo.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('a request notifies its subscribers', async () => {
    const notifications = createPhoneNotifications();
    const listener = jest.fn();
    notifications.subscribeToPermissionRequests(listener);
    await notifications.requestPermission();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  test('a reminder is a one-shot date trigger on the created channel', async () => {
    await createPhoneNotifications().schedule(REMINDER);
    const [channelId] = expo.setNotificationChannelAsync.mock.lastCall;
    expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: REMINDER.id,
      content: { title: REMINDER.title, body: REMINDER.body, sound: true, data: REMINDER },
      trigger: { type: 'date', date: REMINDER.timestamp, channelId },
    });
  });

  test('pending reminders are read from the data of their requests', async () => {
    expo.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
    expect(await createPhoneNotifications().listPending()).toEqual([REMINDER]);
  });

  test('delivered reminders are read from the presented notifications', async () => {
    expo.getPresentedNotificationsAsync.mockResolvedValue([RESPONSE.notification]);
    expect(await createPhoneNotifications().listDelivered()).toEqual([REMINDER]);
  });

  test.each([
    ['cancel', 'cancelScheduledNotificationAsync'],
    ['dismiss', 'dismissNotificationAsync'],
  ])('%s passes the id to %s', async (methodName, expoFunctionName) => {
    await createPhoneNotifications()[methodName](REMINDER.id);
    expect(expo[expoFunctionName]).toHaveBeenCalledWith(REMINDER.id);
  });

  test('a reminder that fires in the foreground is shown', async () => {
    createPhoneNotifications();
    const [{ handleNotification }] = expo.setNotificationHandler.mock.lastCall;
    expect(await handleNotification(RESPONSE.notification)).toMatchObject({ shouldShowBanner: true });
  });
});

describe('taps', () => {
  test('a tap in the running app is reported', () => {
    const listener = jest.fn();
    createPhoneNotifications().subscribeToTaps(listener);
    emitResponse(RESPONSE);
    expect(listener.mock.calls).toEqual([[REMINDER]]);
  });

  test('the launching tap is reported once, also when its event follows', () => {
    const listener = jest.fn();
    expo.getLastNotificationResponse.mockReturnValue(RESPONSE);
    createPhoneNotifications().subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[REMINDER]]);
    emitResponse(RESPONSE);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a reported tap is cleared, so that a reload does not repeat it', () => {
    expo.getLastNotificationResponse.mockReturnValue(RESPONSE);
    createPhoneNotifications().subscribeToTaps(jest.fn());
    expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('a later delivery with the same id is a new tap', () => {
    const listener = jest.fn();
    createPhoneNotifications().subscribeToTaps(listener);
    emitResponse(RESPONSE);
    emitResponse({ notification: { request: REQUEST, date: REMINDER.timestamp + 3_600_000 } });
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('unsubscribing removes the native listener', () => {
    const unsubscribe = createPhoneNotifications().subscribeToTaps(jest.fn());
    unsubscribe();
    expect(removeSubscription).toHaveBeenCalled();
  });
});
