import type { LocalDate } from '../utils/localDate';

/** The weight of one date. A series of readings is in date order, with one element per date. */
export type Reading = { date: LocalDate; weightKg: number };
