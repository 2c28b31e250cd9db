import type { CatProfile } from '../cats/cat';
import type { Confirmation } from '../services/dialogs';
import { formatShortDate } from '../utils/dateFormat';
import type { LocalDate } from '../utils/localDate';
import { formatWeightDifference, toGrams, type WeightUnit } from '../utils/units';
import type { Reading } from './reading';
import { formatPreciseWeight } from './weightText';

const LARGE_CHANGE_PERCENT = 10;

const ADVICE_BY_POSITION = {
  previous: 'Check the number, or weigh again to be sure.',
  next: 'Check the number and the date.',
};

/** The weigh-in that a new weight is compared with, and its position relative to the new one. */
type Reference = { weightKg: number; position: 'previous' | 'next' };

function isLargeChange(referenceKg: number, weightKg: number): boolean {
  const referenceGrams = toGrams(referenceKg);
  return 100 * Math.abs(toGrams(weightKg) - referenceGrams) > LARGE_CHANGE_PERCENT * referenceGrams;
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

/** Returns the question to ask before saving `weightKg`, or null if it is within 10% of `reference`. */
export function createLargeChangeConfirmation(
  cat: Pick<CatProfile, 'name' | 'lifeStage'>,
  reference: Reference,
  weightKg: number,
  unit: WeightUnit,
): Confirmation | null {
  if (!isLargeChange(reference.weightKg, weightKg)) return null;
  const isHeavier = weightKg > reference.weightKg;
  const isGain = reference.position === 'previous' ? isHeavier : !isHeavier;
  const percent = Math.round(100 * Math.abs(weightKg / reference.weightKg - 1));
  const advice =
    isGain && cat.lifeStage === 'kitten'
      ? 'Fast growth is normal for a kitten.'
      : ADVICE_BY_POSITION[reference.position];
  return {
    title: `Save ${formatPreciseWeight(weightKg, unit)}?`,
    message: `That is ${percent}% ${isHeavier ? 'more' : 'less'} than ${cat.name}’s ${reference.position} weigh-in of ${formatPreciseWeight(reference.weightKg, unit)}. ${advice}`,
    confirmLabel: 'Save',
    cancelLabel: 'Go back',
  };
}
