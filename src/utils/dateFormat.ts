import { format } from 'date-fns/format';

import { countDaysBetween, toInstant, type LocalDate, type LocalTime } from './localDate';

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

/** Formats `date` with a date-fns `pattern`. */
export function formatDate(date: LocalDate, pattern: string): string {
  return format(toInstant(date), pattern);
}

/** "Jan 3, 2027" */
export function formatFullDate(date: LocalDate): string {
  return formatDate(date, 'MMM d, yyyy');
}

/** "Jan 3", with the year if it differs from the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDate(date, 'MMM d') : formatFullDate(date);
}

/** "Today, Jan 10", "Yesterday, Jan 9" or "Sun, Jan 3". */
export function formatDayLabel(date: LocalDate, today: LocalDate): string {
  const dayName = RELATIVE_DAY_NAMES[countDaysBetween(date, today)] ?? formatDate(date, 'EEE');
  return `${dayName}, ${formatShortDate(date, today)}`;
}

/** "January 2027" */
export function formatMonth(date: LocalDate): string {
  return formatDate(date, 'MMMM yyyy');
}

/** "7:30 AM" or "07:30". */
export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  return uses24HourClock ? time : format(toInstant('2000-01-01', time), 'h:mm a');
}
