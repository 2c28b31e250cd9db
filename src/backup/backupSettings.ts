import { z } from 'zod';

import { SELECTED_CAT_ID } from '../cats/selectedCat';
import type { Preference, Preferences } from '../preferences/preferences';
import { REMINDER_SETTINGS } from '../reminders/reminderPreferences';
import { WEIGHT_UNIT } from '../settings/weightUnit';
import { CHART_RANGE } from '../weight/chart/chartRangePreference';

const SETTINGS: Preference<unknown>[] = [WEIGHT_UNIT, CHART_RANGE, SELECTED_CAT_ID, REMINDER_SETTINGS];

/** A setting that the file lacks takes its default, so that a later release can add settings. */
export const settingsSchema = z.object(
  Object.fromEntries(SETTINGS.map(({ key, schema, defaultValue }) => [key, schema.default(defaultValue)])),
);

export function readSettings(preferences: Preferences): Record<string, unknown> {
  return Object.fromEntries(SETTINGS.map((setting) => [setting.key, preferences.get(setting)]));
}
