import { getISODay } from 'date-fns/getISODay';

import type { Cat } from '../cats/cat';
import { shiftDays, toInstant, toLocalDate, type LocalDate, type LocalTime } from '../utils/localDate';
import { REMINDER_KINDS, type Reminder, type ReminderKind } from './reminder';
import type { ReminderSchedule } from './reminderPreferences';
import { describeReminder } from './reminderWording';

/** 52 daily and at most 8 weekly reminders make 60 (iOS keeps 64). The last weekly one is 45 to 51 days ahead. */
const PLAN_DAY_COUNT = 52;

type NamedCat = Pick<Cat, 'id' | 'name'>;

export type LoggedDay = { catId: string; date: LocalDate };

export type ReminderState = {
  schedule: ReminderSchedule;
  now: Date;
  /** The editable cats, oldest profile first. */
  cats: readonly NamedCat[];
  /** The days that have a meal or a weigh-in, from today on. */
  loggedDays: Record<ReminderKind, readonly LoggedDay[]>;
};

/** Returns null if `kind` is disabled or does not occur on `date`. */
function getReminderTime(schedule: ReminderSchedule, kind: ReminderKind, date: LocalDate): LocalTime | null {
  if (kind === 'feeding') return schedule.feedingEnabled ? schedule.feedingTime : null;
  return schedule.weighEnabled && getISODay(toInstant(date)) === schedule.weighDay
    ? schedule.weighTime
    : null;
}

function listUnloggedCats({ cats, loggedDays }: ReminderState, kind: ReminderKind, date: LocalDate) {
  return cats.filter((cat) => !loggedDays[kind].some((day) => day.catId === cat.id && day.date === date));
}

function planReminder(state: ReminderState, kind: ReminderKind, date: LocalDate): Reminder | null {
  const time = getReminderTime(state.schedule, kind, date);
  const cats = listUnloggedCats(state, kind, date);
  if (time === null || cats.length === 0) return null;
  const catNames = cats.map(({ name }) => name);
  return {
    id: `${kind}-${date}`,
    kind,
    date,
    timestamp: toInstant(date, time).getTime(),
    catIds: cats.map(({ id }) => id),
    ...describeReminder(kind, catNames),
  };
}

/** Returns the reminders that should be pending, in date order. Each is at its wall-clock time in the device's zone. */
export function planReminders(state: ReminderState): Reminder[] {
  const today = toLocalDate(state.now);
  return Array.from({ length: PLAN_DAY_COUNT }, (_, dayOffset) => shiftDays(today, dayOffset))
    .flatMap((date) => REMINDER_KINDS.flatMap((kind) => planReminder(state, kind, date) ?? []))
    .filter(({ timestamp }) => timestamp > state.now.getTime());
}

/** A delivered reminder applies on its own date, while it is enabled and a cat that it names is unlogged. */
export function isReminderApplicable(state: ReminderState, { kind, date, catIds }: Reminder): boolean {
  if (date !== toLocalDate(state.now)) return false;
  return planReminder(state, kind, date)?.catIds.some((catId) => catIds.includes(catId)) ?? false;
}

/** Returns the first editable cat that a tapped reminder names, preferring one that is still unlogged today. */
export function findReminderCat(state: ReminderState, { kind, catIds }: Reminder): NamedCat | undefined {
  const unloggedCats = listUnloggedCats(state, kind, toLocalDate(state.now));
  return [...unloggedCats, ...state.cats].find(({ id }) => catIds.includes(id));
}
