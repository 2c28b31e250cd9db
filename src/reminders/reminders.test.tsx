import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { insertSampleMeals } from '../../dev/scenarios/sampleMeals';
import { createFakeServices } from '../../test/fakes/services';
import {
  chooseOption,
  enterText,
  flushUpdates,
  pickValue,
  pressControl,
  renderApp,
  resumeApp,
} from '../../test/renderApp';
import { SELECTED_CAT_ID } from '../cats/selectedCat';
import { REMINDER_SETTINGS, updateReminderSettings } from './reminderPreferences';

const BOTH_ENABLED = { feedingEnabled: true, weighEnabled: true };
const UNWEIGHED = { weighIns: [{ daysAgo: 3, weightKg: 4 }] };
const OFFER_TITLE = 'Would reminders help?';
const DENIED_TITLE = 'Notifications are off';
const SYNC_FAILURE = 'Your reminders could not be updated.';

async function enableReminders({ notifications, preferences }) {
  notifications.setPermission('granted');
  await updateReminderSettings(preferences, BOTH_ENABLED);
}

function restoreEnabledReminders({ preferences }) {
  return preferences.set(REMINDER_SETTINGS, { ...REMINDER_SETTINGS.defaultValue, ...BOTH_ENABLED });
}

async function runUpdate(update) {
  await act(async () => void (await update()));
  await flushUpdates();
}

function setSwitch(name, isOn) {
  return runUpdate(() => void fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn));
}

async function listPendingTimes(app, kind) {
  const pending = await app.notifications.listPending();
  return pending.filter((reminder) => reminder.kind === kind).map(({ timestamp }) => new Date(timestamp));
}

describe('the offer on Today', () => {
  test('requests no permission before it is accepted', async () => {
    const app = await renderApp();
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
    expect(await app.notifications.getPermission()).toBe('undetermined');
  });

  test('schedules both reminders when accepted', async () => {
    const app = await renderApp();
    await pressControl('Turn on reminders');
    expect((await listPendingTimes(app, 'feeding'))[0]).toEqual(new Date('2027-01-10T18:00'));
    expect((await listPendingTimes(app, 'weighIn'))[0]).toEqual(new Date('2027-01-17T09:00'));
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('links to the system settings after a refused permission', async () => {
    const app = await renderApp();
    app.notifications.setPromptAnswer('denied');
    await pressControl('Turn on reminders');
    await pressControl('Open phone settings');
    expect(app.openSystemSettings).toHaveBeenCalled();
  });

  test('stays declined after a restart', async () => {
    const { services } = await renderApp();
    await pressControl('No thanks');
    screen.unmount();
    await renderApp({ services, cats: [] });
    expect(screen.getByText('Target 240 kcal')).toBeOnTheScreen();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('asks for the permission that restored reminders lack', async () => {
    const app = await renderApp({ prepare: restoreEnabledReminders });
    expect(await app.notifications.listPending()).toEqual([]);
    await pressControl('Allow notifications');
    expect(await listPendingTimes(app, 'feeding')).toHaveLength(52);
  });
});

describe('Settings', () => {
  test('turning a reminder on requests the permission and schedules only that reminder', async () => {
    const app = await renderApp({ url: '/settings' });
    await setSwitch('Feeding reminder', true);
    expect(await listPendingTimes(app, 'feeding')).toHaveLength(52);
    expect(await listPendingTimes(app, 'weighIn')).toEqual([]);
  });

  test('pressing the row of an enabled reminder cancels it', async () => {
    const app = await renderApp({ url: '/settings', prepare: enableReminders });
    await runUpdate(() => void fireEvent.press(screen.getByText('Feeding reminder')));
    expect(await listPendingTimes(app, 'feeding')).toEqual([]);
  });

  test('a new feeding time is shown and scheduled', async () => {
    const app = await renderApp({ url: '/settings', prepare: enableReminders });
    await pickValue('Feeding time', '07:15');
    expect(screen.getByText('7:15 AM')).toBeOnTheScreen();
    expect((await listPendingTimes(app, 'feeding'))[0]).toEqual(new Date('2027-01-11T07:15'));
  });

  test('a new weigh-in day and time are scheduled', async () => {
    const app = await renderApp({ url: '/settings', prepare: enableReminders });
    await pressControl('Weigh-in day: Sunday');
    await chooseOption('Wednesday');
    await pickValue('Weigh-in time', '20:30');
    expect((await listPendingTimes(app, 'weighIn'))[0]).toEqual(new Date('2027-01-13T20:30'));
  });

  test('a refused permission shows a banner that opens the system settings', async () => {
    const app = await renderApp({ url: '/settings' });
    app.notifications.setPromptAnswer('denied');
    await setSwitch('Weigh-in reminder', true);
    await pressControl('Open phone settings');
    expect(app.openSystemSettings).toHaveBeenCalled();
  });

  test('returning with the permission clears the banner and schedules the reminders', async () => {
    const app = await renderApp({ url: '/settings', prepare: enableReminders });
    app.notifications.setPermission('denied');
    await resumeApp(app);
    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
    app.notifications.setPermission('granted');
    await resumeApp(app);
    expect(screen.queryByText(DENIED_TITLE)).toBeNull();
    expect(await listPendingTimes(app, 'feeding')).toHaveLength(52);
  });

  test('restored reminders without the permission show a banner that requests it', async () => {
    const app = await renderApp({ url: '/settings', prepare: restoreEnabledReminders });
    await pressControl('Allow notifications');
    expect(screen.queryByRole('button', { name: 'Allow notifications' })).toBeNull();
    expect(await listPendingTimes(app, 'feeding')).toHaveLength(52);
  });

  test('a failed save is reported and leaves the switch off', async () => {
    const app = await renderApp({ url: '/settings' });
    jest.spyOn(app.keyValueStorage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    await setSwitch('Feeding reminder', true);
    expect(screen.getByText('That could not be saved. Please try again.')).toBeOnTheScreen();
    const valuePropName = Platform.OS === 'android' ? 'on' : 'value';
    expect(screen.getByRole('switch', { name: 'Feeding reminder' })).toHaveProp(valuePropName, false);
  });

  test('a failed permission request is reported', async () => {
    const app = await renderApp({ url: '/settings' });
    jest.spyOn(app.notifications, 'requestPermission').mockRejectedValue(new Error('Native call failed'));
    await setSwitch('Feeding reminder', true);
    expect(screen.getByText('Notifications could not be turned on. Please try again.')).toBeOnTheScreen();
  });
});

describe('synchronisation', () => {
  test('logging a meal dismisses the delivered reminder', async () => {
    const app = await renderApp({ prepare: enableReminders });
    app.notifications.deliverUntil('2027-01-10T18:00');
    await resumeApp(app, '2027-01-10T18:05');
    expect(await app.notifications.listDelivered()).toHaveLength(1);
    await runUpdate(() =>
      app.database.write((transaction) => insertSampleMeals(app, transaction, app.cat.id, [], 1)),
    );
    expect(await app.notifications.listDelivered()).toEqual([]);
  });

  test('returning to the foreground extends the plan', async () => {
    const app = await renderApp({ prepare: enableReminders });
    await resumeApp(app, '2027-03-01T12:00');
    expect((await listPendingTimes(app, 'feeding')).at(-1)).toEqual(new Date('2027-04-21T18:00'));
  });

  test('Delete all removes pending and delivered reminders', async () => {
    const app = await renderApp({ url: '/delete-all', prepare: enableReminders });
    app.notifications.deliverUntil('2027-01-10T18:00');
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete everything');
    expect(await app.notifications.listPending()).toEqual([]);
    expect(await app.notifications.listDelivered()).toEqual([]);
  });

  test('a failure is reported, and Try again schedules the reminders', async () => {
    const services = createFakeServices();
    const scheduleSpy = jest
      .spyOn(services.notifications, 'schedule')
      .mockRejectedValue(new Error('Native call failed'));
    const app = await renderApp({ services, prepare: enableReminders });
    expect(screen.getByText(SYNC_FAILURE)).toBeOnTheScreen();
    scheduleSpy.mockRestore();
    await pressControl('Try again');
    expect(await listPendingTimes(app, 'feeding')).toHaveLength(52);
  });

  test('consecutive failures are reported once', async () => {
    const services = createFakeServices();
    jest.spyOn(services.notifications, 'schedule').mockRejectedValue(new Error('Native call failed'));
    const app = await renderApp({ services, prepare: enableReminders });
    await runUpdate(() => jest.advanceTimersByTimeAsync(10_000));
    await resumeApp(app);
    expect(screen.queryByText(SYNC_FAILURE)).toBeNull();
  });
});

describe('a tap', () => {
  /** Miso is selected and fully logged, so today's reminders name only Biscuit. */
  async function deliverReminderForBiscuit(kind) {
    const app = await renderApp({
      cats: [{ mealDayCount: 1 }, { name: 'Biscuit', ...UNWEIGHED }],
      isPremium: true,
      async prepare(context) {
        await enableReminders(context);
        await updateReminderSettings(context.preferences, { weighTime: '17:00' });
      },
    });
    const reminder = app.notifications.deliverUntil('2027-01-10T18:00').find((item) => item.kind === kind);
    return { app, reminder, biscuitId: app.cats[1].id };
  }

  test.each([
    ['feeding', '/log-meal'],
    ['weighIn', '/log-weight'],
  ])('on the %s reminder opens %s and selects its cat', async (kind, pathname) => {
    const { app, reminder, biscuitId } = await deliverReminderForBiscuit(kind);
    await runUpdate(() => app.notifications.tapReminder(reminder));
    expect(screen).toHavePathnameWithParams(`${pathname}?catId=${biscuitId}`);
    expect(app.preferences.get(SELECTED_CAT_ID)).toBe(biscuitId);
  });

  test('that launches the app opens one form, over Today', async () => {
    const { app, reminder, biscuitId } = await deliverReminderForBiscuit('weighIn');
    screen.unmount();
    app.notifications.tapReminder(reminder);
    await renderApp({ services: app.services, cats: [] });
    expect(screen).toHavePathnameWithParams(`/log-weight?catId=${biscuitId}`);
    await pressControl('Close');
    await resumeApp(app);
    expect(screen).toHavePathname('/');
  });

  test('keeps the edits of a form that is open for another cat', async () => {
    const { app, reminder } = await deliverReminderForBiscuit('weighIn');
    await runUpdate(() => router.navigate('/log-weight'));
    await enterText('Weight in kg', '4.15');
    await runUpdate(() => app.notifications.tapReminder(reminder));
    await pressControl('Close');
    expect(screen.getByDisplayValue('4.15')).toBeOnTheScreen();
  });

  test('for a deleted cat stays on Today', async () => {
    const { app, reminder, biscuitId } = await deliverReminderForBiscuit('feeding');
    await runUpdate(() =>
      app.database.write((transaction) => transaction.run('DELETE FROM cats WHERE id = ?', [biscuitId])),
    );
    await runUpdate(() => app.notifications.tapReminder(reminder));
    expect(screen).toHavePathname('/');
  });
});
