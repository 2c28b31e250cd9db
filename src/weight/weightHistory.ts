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

/** Keeps the newest entry of each date, in date order. `entries` is newest first. */
function toReadings(entries: readonly WeightEntry[]): WeightEntry[] {
  return entries.filter(({ date }, index) => date !== entries[index - 1]?.date).reverse();
}

export async function loadWeightHistory(reader: Reader, catId: string): Promise<WeightHistory> {
  const entries = await listWeightEntries(reader, catId);
  const readings = toReadings(entries);
  return { entries, readings, trend: estimateTrend(readings) };
}
