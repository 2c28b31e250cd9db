import { keepNewestPerDate } from '../charts/series';
import type { Reader } from '../database/statements';
import { estimateTrend, type Trend } from './trend';
import type { WeightEntry } from './weightEntry';
import { listWeightEntries } from './weightRepository';

export type WeightHistory = {
  /** Newest first. */
  entries: WeightEntry[];
  /** The newest entry of each date, oldest first. */
  readings: WeightEntry[];
  trend: Trend;
};

export async function loadWeightHistory(reader: Reader, catId: string): Promise<WeightHistory> {
  const entries = await listWeightEntries(reader, catId);
  const readings = keepNewestPerDate(entries);
  return { entries, readings, trend: estimateTrend(readings) };
}
