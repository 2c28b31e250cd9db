import type { createBrowserNotifications } from '../../dev/standIns/notifications';
import { test, type App } from '../support/app';
import { captureScreen } from '../support/captureScreen';

type BrowserNotifications = ReturnType<typeof createBrowserNotifications>;

const RESTORED_SETTINGS = {
  feedingEnabled: true,
  feedingTime: '07:30',
  weighEnabled: true,
  weighDay: 3,
  weighTime: '19:00',
};

/** Sets the permission to not requested, and makes the owner refuse the next request. */
function resetPermission(app: App) {
  return app.page.evaluate(() => {
    const notifications = tabbyweight.services.notifications as BrowserNotifications;
    notifications.setPermission('undetermined');
    notifications.setPromptAnswer('denied');
  });
}

test('The reminder offer and the Reminders section', async ({ app }) => {
  await app.seedCat();
  await app.expectText('Would reminders help?');
  await captureScreen(app, 'reminder-offer', { height: 1000 });
  await app.press('Turn on reminders');
  await captureScreen(app, 'reminder-offer-accepted', { isBrief: true });
  await app.press('Change times');
  await app.press('Weigh-in day: Sunday');
  await captureScreen(app, 'reminders-on', { height: 1000 });
  await app.press('Friday', 'radio');
  await app.pickValue('Feeding time', '07:15');
  await app.expectText('7:15 AM');
  await app.press('Feeding reminder', 'switch');
  await app.press('Weigh-in reminder', 'switch');
  await captureScreen(app, 'reminders-off', { isBrief: true });
});

test('Restored reminders without the permission', async ({ app }) => {
  await resetPermission(app);
  await app.setPreferences({ reminders: RESTORED_SETTINGS });
  await app.seedCat();
  await app.expectText('Reminders need your permission');
  await captureScreen(app, 'reminder-offer-restored', { height: 1000, isBrief: true });
  await app.navigate('/settings');
  await captureScreen(app, 'reminders-undetermined', { isBrief: true });
  await app.press('Allow notifications');
  await app.expectText('Notifications are off');
  await captureScreen(app, 'reminders-denied', { height: 1000 });
});
