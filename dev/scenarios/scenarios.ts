import type { DataContext } from '../../src/services/dataContext';
import { roundToDigits } from '../../src/utils/decimal';
import { shiftDays, toLocalDate, type LocalDate } from '../../src/utils/localDate';
import { getNoise } from './noise';
import { seedCat, type CatSeed } from './seedCat';

const TWENTY_YEARS_DAY_COUNT = 7300;

export const SCENARIO_LABELS = {
  empty: 'Nothing',
  diet: 'A dieting adult',
  kitten: 'A kitten',
  slowGain: 'A slow gain',
  oneMonth: 'One month of daily data',
  twentyYears: '20 years of daily data',
  threeCats: 'Three cats',
};

export type ScenarioName = keyof typeof SCENARIO_LABELS;

/** Lists the `daysAgo` values of a regular series that ends today, oldest first. */
function listDaysAgo(dayCount: number, intervalDays: number): number[] {
  const length = Math.ceil(dayCount / intervalDays);
  return Array.from({ length }, (_, index) => (length - 1 - index) * intervalDays);
}

function createWeighIns(dayCount: number, intervalDays: number, getWeightKg: (daysAgo: number) => number) {
  return listDaysAgo(dayCount, intervalDays).map((daysAgo) => ({
    daysAgo,
    weightKg: roundToDigits(getWeightKg(daysAgo) * (1 + 0.008 * getNoise(daysAgo)), 2),
    note: daysAgo % 70 === 0 ? 'Before breakfast' : undefined,
  }));
}

/** A cat with a weigh-in and four meals on each of `dayCount` days, and a monthly score. */
export function createDailySeed(today: LocalDate, dayCount = TWENTY_YEARS_DAY_COUNT): CatSeed {
  return {
    name: 'Juniper',
    birthDate: shiftDays(today, -dayCount - 400),
    weighIns: createWeighIns(
      dayCount,
      1,
      (daysAgo) => 4.6 + 0.5 * Math.sin(daysAgo / 900) + 0.1 * Math.sin(daysAgo / 58),
    ),
    scores: listDaysAgo(dayCount, 30).map((daysAgo) => ({
      daysAgo,
      score: Math.round(5 + 1.4 * Math.sin(daysAgo / 900)),
    })),
    mealDayCount: dayCount,
  };
}

function createSeeds(today: LocalDate): Record<ScenarioName, () => CatSeed[]> {
  const diet: CatSeed = {
    goal: 'lose',
    targetWeightKg: 5.2,
    weighIns: createWeighIns(245, 7, (daysAgo) => 5.82 * 1.009 ** (Math.min(daysAgo, 196) / 7)),
    scores: [8, 8, 7, 7, 7, 6].map((score, index) => ({ daysAgo: 224 - 42 * index, score })),
    mealDayCount: 120,
  };
  const kitten: CatSeed = {
    name: 'Pixel',
    sex: 'male',
    birthDate: shiftDays(today, -190),
    neuterDate: shiftDays(today, -30),
    weighIns: createWeighIns(170, 7, (daysAgo) => 4.4 * Math.exp(-3.4 * Math.exp(-(190 - daysAgo) / 85))),
    mealDayCount: 14,
  };
  const slowGain: CatSeed = {
    name: 'Biscuit',
    sex: 'male',
    weighIns: createWeighIns(365, 7, (daysAgo) => 4.5 * 1.004 ** (Math.max(0, 120 - daysAgo) / 7)),
    scores: [5, 5, 6].map((score, index) => ({ daysAgo: 300 - 145 * index, score })),
    mealDayCount: 30,
  };
  return {
    empty: () => [],
    diet: () => [diet],
    kitten: () => [kitten],
    slowGain: () => [slowGain],
    oneMonth: () => [createDailySeed(today, 30)],
    twentyYears: () => [createDailySeed(today)],
    threeCats: () => [diet, slowGain, kitten],
  };
}

/** Replaces all cats with those of the scenario. */
export async function loadScenario(context: DataContext, name: ScenarioName): Promise<void> {
  await context.database.write((transaction) => transaction.run('DELETE FROM cats'));
  for (const seed of createSeeds(toLocalDate(context.clock.now()))[name]()) await seedCat(context, seed);
}
