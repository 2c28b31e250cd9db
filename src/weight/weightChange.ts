import type { CatProfile } from '../cats/cat';
import type { Confirmation } from '../services/dialogs';
import { formatShortDate } from '../utils/dateFormat';
import type { LocalDate } from '../utils/localDate';
import { formatWeight, formatWeightDifference, toGrams, type WeightUnit } from '../utils/units';
import type { Reading } from './reading';

const LARGE_CHANGE_PERCENT = 10;

function isLargeChange(previousKg: number, weightKg: number): boolean {
  const previousGrams = toGrams(previousKg);
  return 100 * Math.abs(toGrams(weightKg) - previousGrams) > LARGE_CHANGE_PERCENT * previousGrams;
}

/** "Down 60 g since Jan 3" */
export function describeWeightChange(
  previous: Reading,
  weightKg: number,
  unit: WeightUnit,
  today: LocalDate,
): string {
  const since = `since ${previous.date === today ? 'earlier today' : formatShortDate(previous.date, today)}`;
  const changeGrams = toGrams(weightKg) - toGrams(previous.weightKg);
  if (changeGrams === 0) return `No change ${since}`;
  return `${changeGrams > 0 ? 'Up' : 'Down'} ${formatWeightDifference(changeGrams / 1000, unit)} ${since}`;
}

/** Returns the question to ask before saving `weightKg`, or null if it is within 10% of `previousKg`. */
export function createLargeChangeConfirmation(
  cat: Pick<CatProfile, 'name' | 'lifeStage'>,
  previousKg: number,
  weightKg: number,
  unit: WeightUnit,
): Confirmation | null {
  if (!isLargeChange(previousKg, weightKg)) return null;
  const isGain = weightKg > previousKg;
  const percent = Math.round(100 * Math.abs(weightKg / previousKg - 1));
  const advice =
    isGain && cat.lifeStage === 'kitten'
      ? 'Fast growth is normal for a kitten.'
      : 'Check the number, or weigh again to be sure.';
  return {
    title: `Save ${formatWeight(weightKg, unit)}?`,
    message: `That is ${percent}% ${isGain ? 'more' : 'less'} than ${cat.name}’s previous weigh-in of ${formatWeight(previousKg, unit)}. ${advice}`,
    confirmLabel: 'Save',
    cancelLabel: 'Go back',
  };
}
