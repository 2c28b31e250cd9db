import { z } from 'zod';

import type { Preference, Preferences } from '../preferences/preferences';
import { createTaskQueue } from '../utils/taskQueue';
import { LOCAL_TIME_PATTERN } from '../utils/localDate';

const timeSchema = z.string().regex(LOCAL_TIME_PATTERN);

const scheduleSchema = z.object({
  feedingEnabled: z.boolean(),
  feedingTime: timeSchema,
  weighEnabled: z.boolean(),
  /** ISO weekday: 1 is Monday. */
  weighDay: z.number().int().min(1).max(7),
  weighTime: timeSchema,
});

export type ReminderSchedule = z.infer<typeof scheduleSchema>;

export const REMINDER_SETTINGS: Preference<ReminderSchedule> = {
  key: 'reminders',
  schema: scheduleSchema,
  defaultValue: {
    feedingEnabled: false,
    feedingTime: '18:00',
    weighEnabled: false,
    weighDay: 7,
    weighTime: '09:00',
  },
};

/** True once the owner has answered the offer on Today or changed a reminder in Settings. */
export const REMINDER_OFFER_ANSWERED: Preference<boolean> = {
  key: 'reminderOfferAnswered',
  schema: z.boolean(),
  defaultValue: false,
};

const enqueueUpdate = createTaskQueue();

export function hasEnabledReminder(schedule: ReminderSchedule): boolean {
  return schedule.feedingEnabled || schedule.weighEnabled;
}

/** Merges `changes` into the settings. Updates are queued, so that overlapping ones lose no field. */
export function updateReminderSettings(
  preferences: Preferences,
  changes: Partial<ReminderSchedule>,
): Promise<void> {
  return enqueueUpdate(() =>
    preferences.setMany({
      [REMINDER_SETTINGS.key]: { ...preferences.get(REMINDER_SETTINGS), ...changes },
      [REMINDER_OFFER_ANSWERED.key]: true,
    }),
  );
}
