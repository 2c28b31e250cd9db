import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** A wall-clock time without a time zone, as `HH:mm`. */
export type LocalTime = string;

export const LOCAL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const MS_PER_DAY = 86_400_000;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toLocalTime(instant: Date): LocalTime {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant at `time` on `date` in the device's zone. Noon exists on every date. */
export function toInstant(date: LocalDate, time: LocalTime = '12:00'): Date {
  return new Date(`${date}T${time}:00`);
}

/** Returns the number of days since 1970-01-01, independent of the time zone. */
export function toDayIndex(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

function fromDayIndex(dayIndex: number): LocalDate {
  return new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
}

export function shiftDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

export function shiftMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(toInstant(date), monthCount));
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayIndex(to) - toDayIndex(from);
}

/** Counts completed calendar months. */
export function countMonthsBetween(from: LocalDate, to: LocalDate): number {
  return differenceInMonths(toInstant(to), toInstant(from));
}
