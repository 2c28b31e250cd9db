import type { Cat } from '../cats/cat';
import { getAdulthoodDate } from '../cats/lifeStage';
import type { Reader } from '../database/statements';
import { countDaysBetween, type LocalDate } from '../utils/localDate';
import { convertToKg, formatWeightValue, type WeightUnit } from '../utils/units';
import { getAdjacentWeightEntries, getLatestWeightEntry } from '../weight/weightRepository';
import type { BcsEntry } from './bcsEntry';
import { estimateIdealWeightKg } from './score';

async function getNearestWeightEntry(reader: Reader, catId: string, date: LocalDate) {
  const { previous, next } = await getAdjacentWeightEntries(reader, catId, date, null);
  if (!previous || !next) return previous ?? next;
  return countDaysBetween(previous.date, date) <= countDaysBetween(date, next.date) ? previous : next;
}

/**
 * Resolves to the estimated ideal weight of an overweight adult, rounded as `unit` displays it.
 * It starts from the weigh-in nearest to the score's `date`: from the latest one, the estimate would
 * fall with every gram lost. Resolves to null for a kitten, and once the cat has reached the estimate.
 */
export async function suggestTargetWeightKg(
  reader: Reader,
  cat: Cat,
  { date, score }: Pick<BcsEntry, 'date' | 'score'>,
  unit: WeightUnit,
): Promise<number | null> {
  if (cat.lifeStage === 'kitten' || date < getAdulthoodDate(cat.birthDate)) return null;
  const nearestEntry = await getNearestWeightEntry(reader, cat.id, date);
  const idealKg = nearestEntry && estimateIdealWeightKg(nearestEntry.weightKg, score);
  if (idealKg === null) return null;
  const targetKg = convertToKg(Number(formatWeightValue(idealKg, unit)), unit);
  const latestEntry = await getLatestWeightEntry(reader, cat.id);
  return targetKg < latestEntry.weightKg ? targetKg : null;
}
