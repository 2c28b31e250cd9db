import * as fc from 'fast-check';

import { resetTimeZone, setTimeZone } from '../../test/timeZone';
import { countDaysBetween, shiftDays, toLocalDate, toLocalTime } from '../utils/localDate';
import { findReminderCat, isReminderApplicable, planReminders } from './reminderPlan';
import { REMINDER_SETTINGS } from './reminderPreferences';

const TODAY = '2027-01-10';
const MISO = { id: 'miso', name: 'Miso' };
const BISCUIT = { id: 'biscuit', name: 'Biscuit' };
const PIXEL = { id: 'pixel', name: 'Pixel' };
const WEEKLY_ONLY = { feedingEnabled: false, weighEnabled: true };

/** Defaults to Miso with the feeding reminder at 18:00, on a Sunday at 08:00. */
function buildState({ now = `${TODAY}T08:00`, cats = [MISO], meals = [], weighIns = [], ...schedule } = {}) {
  return {
    schedule: { ...REMINDER_SETTINGS.defaultValue, feedingEnabled: true, ...schedule },
    now: new Date(now),
    cats,
    loggedDays: { feeding: meals, weighIn: weighIns },
  };
}

function buildLoggedDays(...cats) {
  return cats.map(({ id }) => ({ catId: id, date: TODAY }));
}

function getFirstReminder(options) {
  return planReminders(buildState(options))[0];
}

afterEach(resetTimeZone);

describe('the feeding reminder', () => {
  test('fires today when no meal is logged', () => {
    expect(getFirstReminder({})).toMatchObject({
      timestamp: Date.parse(`${TODAY}T18:00`),
      title: 'Feeding time',
      body: 'No meal is logged for Miso yet today.',
    });
  });

  test('starts tomorrow when its time is the current instant', () => {
    expect(getFirstReminder({ now: `${TODAY}T18:00` }).date).toBe('2027-01-11');
  });

  test('is not suppressed by a weigh-in', () => {
    expect(getFirstReminder({ weighIns: buildLoggedDays(MISO) }).date).toBe(TODAY);
  });
});

describe('the weigh-in reminder', () => {
  test.each([
    [1, '2027-01-11'],
    [6, '2027-01-16'],
    [7, '2027-01-10'],
  ])('with the ISO weighDay %i first fires on %s', (weighDay, expectedDate) => {
    expect(getFirstReminder({ ...WEEKLY_ONLY, weighDay }).timestamp).toBe(
      Date.parse(`${expectedDate}T09:00`),
    );
  });

  test('moves to next week after a weigh-in on its day', () => {
    expect(getFirstReminder({ ...WEEKLY_ONLY, weighIns: buildLoggedDays(MISO) }).date).toBe('2027-01-17');
  });

  test('is not suppressed by a meal', () => {
    expect(getFirstReminder({ ...WEEKLY_ONLY, meals: buildLoggedDays(MISO) })).toMatchObject({
      date: TODAY,
      body: 'It’s time to weigh Miso.',
    });
  });
});

describe('with several cats', () => {
  const cats = [MISO, BISCUIT, PIXEL];

  test.each([
    ['Miso, Biscuit and Pixel', []],
    ['Miso and Pixel', [BISCUIT]],
    ['Biscuit', [MISO, PIXEL]],
  ])('a reminder names the unlogged cats: %s', (names, loggedCats) => {
    const { body } = getFirstReminder({ cats, meals: buildLoggedDays(...loggedCats) });
    expect(body).toBe(`No meal is logged for ${names} yet today.`);
  });

  test('a reminder is suppressed when every cat is logged', () => {
    expect(getFirstReminder({ cats, meals: buildLoggedDays(...cats) }).date).toBe('2027-01-11');
  });

  test('a delivered reminder applies while one of its cats is unlogged', () => {
    const state = buildState({ cats, meals: buildLoggedDays(MISO, PIXEL) });
    expect(isReminderApplicable(state, getFirstReminder({ cats }))).toBe(true);
  });

  test('a tap chooses the named cat that is still unlogged', () => {
    const state = buildState({ cats, meals: buildLoggedDays(MISO) });
    expect(findReminderCat(state, getFirstReminder({ cats }))).toBe(BISCUIT);
  });

  test('a tap chooses the first named cat when all are logged', () => {
    const state = buildState({ cats, meals: buildLoggedDays(BISCUIT, PIXEL) });
    expect(findReminderCat(state, getFirstReminder({ cats: [BISCUIT, PIXEL] }))).toBe(BISCUIT);
  });
});

describe('daylight-saving time', () => {
  test.each([
    ['America/New_York', '2027-03-13', '18:00', '2027-03-13T23:00Z', '2027-03-14T22:00Z'],
    ['America/New_York', '2027-11-06', '18:00', '2027-11-06T22:00Z', '2027-11-07T23:00Z'],
    ['Australia/Sydney', '2027-04-03', '18:00', '2027-04-03T07:00Z', '2027-04-04T08:00Z'],
    ['Australia/Sydney', '2027-10-02', '18:00', '2027-10-02T08:00Z', '2027-10-03T07:00Z'],
  ])('in %s the day after %s keeps %s', (timeZone, date, feedingTime, ...expectedInstants) => {
    setTimeZone(timeZone);
    const plan = planReminders(buildState({ now: `${date}T08:00`, feedingTime }));
    expect(plan.slice(0, 2).map(({ timestamp }) => timestamp)).toEqual(expectedInstants.map(Date.parse));
  });

  test.each([
    ['America/New_York', '2027-03-08', '2027-03-14T13:00Z'],
    ['Australia/Sydney', '2027-03-29', '2027-04-03T23:00Z'],
  ])('in %s the weigh-in reminder after %s keeps 09:00', (timeZone, date, expectedInstant) => {
    setTimeZone(timeZone);
    expect(getFirstReminder({ ...WEEKLY_ONLY, now: `${date}T08:00` }).timestamp).toBe(
      Date.parse(expectedInstant),
    );
  });

  test.each([
    ['America/New_York', '2027-03-14'],
    ['Australia/Sydney', '2027-10-03'],
  ])('in %s the skipped 02:30 of %s becomes 03:30', (timeZone, date) => {
    setTimeZone(timeZone);
    const { timestamp } = getFirstReminder({ now: `${date}T00:00`, feedingTime: '02:30' });
    expect(timestamp).toBe(Date.parse(`${date}T03:30`));
  });

  test.each([
    ['America/New_York', '01:30', '2027-11-07T06:00Z', '2027-11-08'],
    ['Australia/Sydney', '02:30', '2027-04-03T16:00Z', '2027-04-05'],
  ])('in %s the repeated %s is not planned a second time', (timeZone, feedingTime, now, expectedDate) => {
    setTimeZone(timeZone);
    expect(getFirstReminder({ now, feedingTime }).date).toBe(expectedDate);
  });
});

describe('for any settings, records, instant and time zone', () => {
  const catArbitrary = fc.constantFrom(MISO, BISCUIT, PIXEL);
  // Hour 2 is left out because these zones skip it once a year; that case is tested above.
  const timeArbitrary = fc
    .tuple(
      fc.integer({ min: 0, max: 23 }).filter((hour) => hour !== 2),
      fc.integer({ min: 0, max: 59 }),
    )
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
  const entriesArbitrary = fc.array(
    fc.record({ cat: catArbitrary, dayOffset: fc.integer({ min: 0, max: 1 }) }),
  );
  const inputArbitrary = fc.record({
    timeZone: fc.constantFrom('America/New_York', 'Australia/Sydney', 'Europe/Berlin', 'Pacific/Kiritimati'),
    now: fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2031, 0) }),
    cats: fc.uniqueArray(catArbitrary),
    meals: entriesArbitrary,
    weighIns: entriesArbitrary,
    feedingEnabled: fc.boolean(),
    feedingTime: timeArbitrary,
    weighEnabled: fc.boolean(),
    weighDay: fc.integer({ min: 1, max: 7 }),
    weighTime: timeArbitrary,
  });

  function assertForAllPlans(assertPlan) {
    const property = fc.property(inputArbitrary, ({ timeZone, meals, weighIns, ...options }) => {
      setTimeZone(timeZone);
      const today = toLocalDate(new Date(options.now));
      const toLoggedDay = ({ cat, dayOffset }) => ({ catId: cat.id, date: shiftDays(today, dayOffset) });
      const state = buildState({
        ...options,
        meals: meals.map(toLoggedDay),
        weighIns: weighIns.map(toLoggedDay),
      });
      assertPlan(planReminders(state), { ...state, today });
    });
    fc.assert(property, { numRuns: 200 });
  }

  test('there are at most 60 reminders, with distinct ids', () => {
    assertForAllPlans((plan) => {
      expect(plan.length).toBeLessThanOrEqual(60);
      expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
    });
  });

  test('a kind reaches 45 days ahead exactly when it is enabled and there is a cat', () => {
    assertForAllPlans((plan, { schedule, cats, today }) => {
      const reachesDay45 = (kind) =>
        plan.some((reminder) => reminder.kind === kind && countDaysBetween(today, reminder.date) >= 45);
      expect(reachesDay45('feeding')).toBe(schedule.feedingEnabled && cats.length > 0);
      expect(reachesDay45('weighIn')).toBe(schedule.weighEnabled && cats.length > 0);
    });
  });

  test('each reminder is in the future', () => {
    assertForAllPlans((plan, { now }) => {
      expect(plan.filter(({ timestamp }) => timestamp <= now.getTime())).toEqual([]);
    });
  });

  test('each reminder is at its wall-clock time and weekday', () => {
    assertForAllPlans((plan, { schedule }) => {
      for (const { kind, date, timestamp } of plan) {
        const instant = new Date(timestamp);
        const expectedTime = kind === 'feeding' ? schedule.feedingTime : schedule.weighTime;
        expect(`${toLocalDate(instant)} ${toLocalTime(instant)}`).toBe(`${date} ${expectedTime}`);
        if (kind === 'weighIn') expect(instant.getDay()).toBe(schedule.weighDay % 7);
      }
    });
  });

  test('a reminder names a cat exactly when that cat is unlogged', () => {
    assertForAllPlans((plan, { cats, loggedDays }) => {
      for (const { kind, date, body } of plan.slice(0, 5)) {
        const loggedIds = loggedDays[kind].filter((day) => day.date === date).map(({ catId }) => catId);
        for (const { id, name } of cats) expect(body.includes(name)).toBe(!loggedIds.includes(id));
      }
    });
  });
});
