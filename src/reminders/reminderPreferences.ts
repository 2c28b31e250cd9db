import { z } from 'zod';

import type { Preference } from '../preferences/preferences';

const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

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
