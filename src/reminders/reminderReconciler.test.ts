import { seedCat } from '../../dev/scenarios/seedCat';
import { createTestContext } from '../../test/createTestContext';
import { createFakeNotifications } from '../../test/fakes/notifications';
import { resetTimeZone, setTimeZone } from '../../test/timeZone';
import { ENTITLEMENT } from '../premium/entitlement';
import { logWeight } from '../weight/weightCommands';
import { REMINDER_SETTINGS, updateReminderSettings } from './reminderPreferences';
import { createReminderReconciler } from './reminderReconciler';

const TODAY = '2027-01-10';
const PREMIUM = { premium: true, productId: 'lifetime', lastVerifiedAt: null };
const UNWEIGHED = { weighIns: [{ daysAgo: 3, weightKg: 4 }] };

/** At 08:00 on a Sunday, with both reminders enabled. `mealDayCount: 1` seeds a meal at 07:30. */
async function createFixture(seeds: object[] = [UNWEIGHED]) {
  const context = { ...(await createTestContext()), notifications: createFakeNotifications() };
  context.clock.setTime(`${TODAY}T08:00`);
  context.notifications.setPermission('granted');
  await updateReminderSettings(context.preferences, { feedingEnabled: true, weighEnabled: true });
  const cats = [];
  for (const seed of seeds) cats.push(await seedCat(context, seed));
  const reconcileReminders = createReminderReconciler(context);
  return {
    ...context,
    cats,
    reconcileReminders,
    runSql: (sql) => context.database.write((transaction) => transaction.run(sql)),
    async getNextReminder(kind = 'feeding') {
      await reconcileReminders();
      return (await context.notifications.listPending()).find((reminder) => reminder.kind === kind);
    },
    async deliverUntil(time) {
      await reconcileReminders();
      context.clock.setTime(time);
      context.notifications.deliverUntil(time);
    },
    async listDeliveredIds() {
      await reconcileReminders();
      return (await context.notifications.listDelivered()).map(({ id }) => id).sort();
    },
  };
}

afterEach(resetTimeZone);

describe('pending reminders', () => {
  test('a meal before the reminder leaves none today and one tomorrow', async () => {
    const fixture = await createFixture([{ mealDayCount: 1 }]);
    expect((await fixture.getNextReminder()).timestamp).toBe(Date.parse('2027-01-11T18:00'));
  });

  test('deleting that meal restores the reminder of today', async () => {
    const fixture = await createFixture([{ mealDayCount: 1 }]);
    await fixture.reconcileReminders();
    await fixture.runSql('DELETE FROM meals');
    expect((await fixture.getNextReminder()).timestamp).toBe(Date.parse(`${TODAY}T18:00`));
  });

  test('a weigh-in cancels the weigh-in reminder of that day', async () => {
    const fixture = await createFixture();
    await fixture.reconcileReminders();
    await logWeight(fixture, fixture.cats[0].id, { date: TODAY, weightKg: 4, note: null });
    expect((await fixture.getNextReminder('weighIn')).date).toBe('2027-01-17');
  });

  test('follow a renamed cat', async () => {
    const fixture = await createFixture();
    await fixture.reconcileReminders();
    await fixture.runSql(`UPDATE cats SET name = 'Mochi'`);
    expect((await fixture.getNextReminder()).body).toContain('Mochi');
  });

  test('move to the same wall-clock time after a time zone change', async () => {
    setTimeZone('America/New_York');
    const fixture = await createFixture();
    expect((await fixture.getNextReminder()).timestamp).toBe(Date.parse(`${TODAY}T23:00Z`));
    setTimeZone('Europe/Berlin');
    expect((await fixture.getNextReminder()).timestamp).toBe(Date.parse(`${TODAY}T17:00Z`));
  });

  test('never exceed 60 while the plan advances', async () => {
    const { notifications, clock, reconcileReminders } = await createFixture();
    await reconcileReminders();
    const { schedule } = notifications;
    const pendingCounts = [];
    jest.spyOn(notifications, 'schedule').mockImplementation(async (reminder) => {
      await schedule(reminder);
      pendingCounts.push((await notifications.listPending()).length);
    });
    clock.setTime('2027-01-24T08:00');
    await reconcileReminders();
    expect(Math.max(...pendingCounts)).toBe(60);
  });

  test.each(['denied', 'undetermined'])(
    'are not scheduled while the permission is %s',
    async (permission) => {
      const fixture = await createFixture();
      fixture.notifications.setPermission(permission);
      expect(await fixture.getNextReminder()).toBeUndefined();
    },
  );
});

describe('cats', () => {
  const TWO_CATS = [{ mealDayCount: 1 }, { name: 'Biscuit' }];

  test('without a cat, nothing is scheduled', async () => {
    const fixture = await createFixture([]);
    expect(await fixture.getNextReminder()).toBeUndefined();
  });

  test('with premium, the unlogged second cat is named', async () => {
    const fixture = await createFixture(TWO_CATS);
    await fixture.preferences.set(ENTITLEMENT, PREMIUM);
    expect(await fixture.getNextReminder()).toMatchObject({ date: TODAY, catIds: [fixture.cats[1].id] });
  });

  test.each([
    ['deleted', (fixture) => fixture.runSql(`DELETE FROM cats WHERE name = 'Biscuit'`)],
    ['archived', (fixture) => fixture.runSql(`UPDATE cats SET archived = 1 WHERE name = 'Biscuit'`)],
    ['read-only', (fixture) => fixture.preferences.set(ENTITLEMENT, ENTITLEMENT.defaultValue)],
  ])('a cat that becomes %s gets no reminder', async (_state, changeCat) => {
    const fixture = await createFixture(TWO_CATS);
    await fixture.preferences.set(ENTITLEMENT, PREMIUM);
    await fixture.reconcileReminders();
    await changeCat(fixture);
    expect(await fixture.getNextReminder()).toMatchObject({
      date: '2027-01-11',
      catIds: [fixture.cats[0].id],
    });
  });
});

describe('delivered reminders', () => {
  test('stay while their entry is missing', async () => {
    const fixture = await createFixture();
    await fixture.deliverUntil(`${TODAY}T19:00`);
    expect(await fixture.listDeliveredIds()).toEqual([`feeding-${TODAY}`, `weighIn-${TODAY}`]);
  });

  test('logging dismisses only the reminder of that kind', async () => {
    const fixture = await createFixture();
    await fixture.deliverUntil(`${TODAY}T19:00`);
    await logWeight(fixture, fixture.cats[0].id, { date: TODAY, weightKg: 4, note: null });
    expect(await fixture.listDeliveredIds()).toEqual([`feeding-${TODAY}`]);
  });

  test('of an earlier day are dismissed', async () => {
    const fixture = await createFixture();
    await fixture.deliverUntil('2027-01-11T19:00');
    expect(await fixture.listDeliveredIds()).toEqual(['feeding-2027-01-11']);
  });
});

describe('runs', () => {
  test('an unchanged plan schedules and cancels nothing', async () => {
    const { notifications, reconcileReminders } = await createFixture();
    await reconcileReminders();
    const spies = [jest.spyOn(notifications, 'schedule'), jest.spyOn(notifications, 'cancel')];
    await reconcileReminders();
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('the first run of a process schedules the listed reminders again', async () => {
    const fixture = await createFixture();
    await fixture.reconcileReminders();
    const scheduleSpy = jest.spyOn(fixture.notifications, 'schedule');
    await createReminderReconciler(fixture)();
    expect(scheduleSpy).toHaveBeenCalledTimes(60);
  });

  test('overlapping runs schedule each reminder once', async () => {
    const { notifications, reconcileReminders } = await createFixture();
    const scheduleSpy = jest.spyOn(notifications, 'schedule');
    const runs = [];
    for (let index = 0; index < 10; index += 1) {
      runs.push(reconcileReminders());
      await Promise.resolve();
    }
    await Promise.all(runs);
    expect(scheduleSpy).toHaveBeenCalledTimes(60);
  });

  test('a change during a run is applied by the next one', async () => {
    const { notifications, preferences, reconcileReminders } = await createFixture();
    let laterRun;
    jest.spyOn(notifications, 'schedule').mockImplementationOnce(async () => {
      await preferences.set(REMINDER_SETTINGS, REMINDER_SETTINGS.defaultValue);
      laterRun = reconcileReminders();
    });
    await reconcileReminders();
    await laterRun;
    expect(await notifications.listPending()).toEqual([]);
  });

  test('a failed call rejects the run without stopping the other calls', async () => {
    const { notifications, reconcileReminders } = await createFixture();
    jest
      .spyOn(notifications, 'schedule')
      .mockRejectedValueOnce(new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE'));
    await expect(reconcileReminders()).rejects.toThrow('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    expect(await notifications.listPending()).toHaveLength(59);
  });

  test.each(['getPermission', 'listPending', 'listDelivered', 'schedule'])(
    'the run after a failed %s completes the plan',
    async (methodName) => {
      const { notifications, reconcileReminders } = await createFixture();
      jest.spyOn(notifications, methodName).mockRejectedValueOnce(new Error('Native call failed'));
      await expect(reconcileReminders()).rejects.toThrow('Native call failed');
      await reconcileReminders();
      expect(await notifications.listPending()).toHaveLength(60);
    },
  );
});

test('overlapping settings updates keep both changes', async () => {
  const { preferences } = await createTestContext();
  await Promise.all([
    updateReminderSettings(preferences, { feedingTime: '07:15' }),
    updateReminderSettings(preferences, { weighDay: 2 }),
  ]);
  expect(preferences.get(REMINDER_SETTINGS)).toMatchObject({ feedingTime: '07:15', weighDay: 2 });
});
