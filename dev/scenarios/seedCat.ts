import { calculateCalorieTarget } from '../../src/calories/calorieTarget';
import type { Cat } from '../../src/cats/cat';
import { suggestLifeStage } from '../../src/cats/lifeStage';
import type { DataContext } from '../../src/services/dataContext';
import { shiftDays, shiftMonths, toLocalDate } from '../../src/utils/localDate';
import { createWeightEntry } from '../../src/weight/weightEntry';
import { insertSampleMeals } from './sampleMeals';

/** Defaults to Miso: five years old, neutered, maintaining, and weighed today at 4 kg. */
export type CatSeed = Partial<Cat> & {
  /** Oldest first, at most one a day. */
  weighIns?: { daysAgo: number; weightKg: number; note?: string }[];
  scores?: { daysAgo: number; score: number; note?: string }[];
  /** The number of days, ending today, that have sample meals. */
  mealDayCount?: number;
};

/** Inserts a cat and its history directly, without the premium gates. */
export async function seedCat(context: DataContext, seed: CatSeed = {}): Promise<Cat> {
  const { weighIns = [{ daysAgo: 0, weightKg: 4 }], scores = [], mealDayCount = 0, ...fields } = seed;
  const createdAt = context.clock.now().toISOString();
  const today = toLocalDate(context.clock.now());
  const profileFields = { birthDate: shiftMonths(today, -62), neutered: true, neuterDate: null, ...fields };
  const cat: Cat = {
    id: context.createId(),
    name: 'Miso',
    sex: 'female',
    lifeStage: suggestLifeStage(profileFields, today),
    lifeStageManual: false,
    goal: 'maintain',
    targetWeightKg: null,
    kcalOverride: null,
    photoFile: null,
    createdAt,
    archived: false,
    ...profileFields,
  };
  const catId = cat.id;
  const entries = weighIns.map(({ daysAgo, weightKg, note = null }) =>
    createWeightEntry(context, catId, { date: shiftDays(today, -daysAgo), weightKg, note }),
  );
  const targets = entries.map(({ date, weightKg }) => ({
    catId,
    date,
    ...calculateCalorieTarget({ ...cat, weightKg }),
  }));
  const bcsEntries = scores.map(({ daysAgo, score, note = null }) => ({
    id: context.createId(),
    catId,
    date: shiftDays(today, -daysAgo),
    score,
    note,
    createdAt,
  }));

  await context.database.write(async (transaction) => {
    await transaction.insertRows('cats', [cat]);
    await transaction.insertRows('weightEntries', entries);
    await transaction.insertRows('dailyTargets', targets);
    await transaction.insertRows('bcsEntries', bcsEntries);
    if (mealDayCount > 0) await insertSampleMeals(context, transaction, catId, targets, mealDayCount);
  });
  return cat;
}
