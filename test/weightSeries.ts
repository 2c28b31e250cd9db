import { shiftDays } from '../src/utils/localDate';
import type { Reading } from '../src/weight/reading';

export const SERIES_END_DATE = '2027-01-10';

/** Dates `weightsKg` at equal intervals, so that the last falls on `endDate`. */
export function buildReadings(weightsKg: number[], intervalDays = 7, endDate = SERIES_END_DATE): Reading[] {
  return weightsKg.map((weightKg, index) => ({
    date: shiftDays(endDate, (index + 1 - weightsKg.length) * intervalDays),
    weightKg,
  }));
}

/** Converts `weightsKg` to the weigh-ins of a cat seed, at equal intervals, so that the last is today's. */
export function buildWeighIns(weightsKg: number[], intervalDays = 7) {
  return weightsKg.map((weightKg, index) => ({
    daysAgo: intervalDays * (weightsKg.length - 1 - index),
    weightKg,
  }));
}

/** Lists `count` weights from `startKg`, each `stepPercent` above the one before, rounded to the gram. */
export function listCompoundedWeights(startKg: number, stepPercent: number, count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => Math.round(startKg * (1 + stepPercent / 100) ** index * 1000) / 1000,
  );
}
