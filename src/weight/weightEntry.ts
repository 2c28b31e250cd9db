import type { DataContext } from '../services/dataContext';
import type { Reading } from './reading';

export const MIN_WEIGHT_KG = 0.2;
export const MAX_WEIGHT_KG = 15;

export type WeightInput = Reading & { note: string | null };
export type WeightEntry = WeightInput & { id: string; catId: string; createdAt: string };

export function createWeightEntry(
  { createId, clock }: DataContext,
  catId: string,
  input: WeightInput,
): WeightEntry {
  return { ...input, id: createId(), catId, createdAt: clock.now().toISOString() };
}
