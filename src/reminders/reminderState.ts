import { listCats } from '../cats/catRepository';
import type { Reader } from '../database/statements';
import type { TableName } from '../database/tables';
import { isCatEditable } from '../premium/gates';
import type { DataContext } from '../services/dataContext';
import { toLocalDate, type LocalDate } from '../utils/localDate';
import type { LoggedDay, ReminderState } from './reminderPlan';
import { hasEnabledReminder, REMINDER_SETTINGS } from './reminderPreferences';

/** The tables that `loadReminderState` reads. */
export const REMINDER_TABLES: readonly TableName[] = ['cats', 'meals', 'weightEntries'];

/** The `catId` condition lets SQLite seek in the (catId, date) index instead of scanning the history. */
function listLoggedDays(reader: Reader, tableName: 'meals' | 'weightEntries', from: LocalDate) {
  return reader.getAll<LoggedDay>(
    `SELECT DISTINCT catId, date FROM ${tableName} WHERE catId IN (SELECT id FROM cats) AND date >= ?`,
    [from],
  );
}

/** Reads the planner's input. With both reminders disabled, it has no cats and runs no query. */
export async function loadReminderState({
  database,
  preferences,
  clock,
}: DataContext): Promise<ReminderState> {
  const schedule = preferences.get(REMINDER_SETTINGS);
  if (!hasEnabledReminder(schedule)) {
    return { schedule, now: clock.now(), cats: [], loggedDays: { feeding: [], weighIn: [] } };
  }
  return database.read(async (reader) => {
    const now = clock.now();
    const cats = await listCats(reader);
    return {
      schedule,
      now,
      cats: cats.filter((cat) => isCatEditable(preferences, cats, cat)),
      loggedDays: {
        feeding: await listLoggedDays(reader, 'meals', toLocalDate(now)),
        weighIn: await listLoggedDays(reader, 'weightEntries', toLocalDate(now)),
      },
    };
  });
}
