import { calculateCalorieTarget } from '../../calories/calorieTarget';
import type { Cat } from '../../cats/cat';
import type { Reader } from '../../database/statements';
import { formatShortDate } from '../../utils/dateFormat';
import type { LocalDate } from '../../utils/localDate';
import { formatWeight, type WeightUnit } from '../../utils/units';
import { describeWeightChange } from '../weightChange';
import type { WeightEntry } from '../weightEntry';
import { getAdjacentWeightEntries, listWeightEntries } from '../weightRepository';

/** Loads the entries that a weigh-in on `date` is compared with. */
export async function loadWeightContext(
  reader: Reader,
  catId: string,
  date: LocalDate,
  editedEntry: WeightEntry | null,
) {
  const latestEntries = await listWeightEntries(reader, catId, 2);
  return {
    ...(await getAdjacentWeightEntries(reader, catId, date, editedEntry)),
    latestKg: latestEntries[0]?.weightKg,
    latestOtherKg: latestEntries.find(({ id }) => id !== editedEntry?.id)?.weightKg,
  };
}

export function describePreviousWeight(
  cat: Cat,
  previous: WeightEntry | null,
  unit: WeightUnit,
  today: LocalDate,
): string {
  if (!previous) return `For ${cat.name}`;
  const day = previous.date === today ? 'earlier today' : `on ${formatShortDate(previous.date, today)}`;
  return `${cat.name} weighed ${formatWeight(previous.weightKg, unit)} ${day}`;
}

type ResultInput = Awaited<ReturnType<typeof loadWeightContext>> & {
  cat: Cat;
  weightKg: number;
  unit: WeightUnit;
  today: LocalDate;
};

/** Describes the change that saving `weightKg` would record, and its effect on today's target. */
export function describeWeightResult({
  cat,
  weightKg,
  unit,
  today,
  previous,
  next,
  latestKg,
  latestOtherKg,
}: ResultInput) {
  const calculateKcal = (basisKg = weightKg) =>
    calculateCalorieTarget({ ...cat, weightKg: basisKg }).kcalTarget;
  const currentKcal = calculateKcal(latestKg);
  const resultingKcal = calculateKcal(next ? latestOtherKg : weightKg);
  return {
    title: previous
      ? describeWeightChange(previous, weightKg, unit, today)
      : `${cat.name}’s earliest weigh-in`,
    message:
      resultingKcal === currentKcal
        ? `The daily target stays at ${currentKcal} kcal.`
        : `The daily target changes from ${currentKcal} to ${resultingKcal} kcal.`,
  };
}
