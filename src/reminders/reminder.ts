import type { LocalDate } from '../utils/localDate';

export const REMINDER_KINDS = ['feeding', 'weighIn'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** A one-shot notification. */
export type Reminder = {
  /** Unique for each `kind` and `date`. */
  id: string;
  kind: ReminderKind;
  date: LocalDate;
  /** The fire time, in milliseconds since the epoch. */
  timestamp: number;
  /** The cats that `body` names. */
  catIds: string[];
  title: string;
  body: string;
};
