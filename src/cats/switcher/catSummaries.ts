import { getDailyTarget } from '../../calories/targetRepository';
import type { Reader } from '../../database/statements';
import { sumKcal } from '../../meals/meal';
import { listMeals } from '../../meals/mealRepository';
import type { LocalDate } from '../../utils/localDate';
import { getLatestWeightEntry } from '../../weight/weightRepository';
import type { Cat } from '../cat';
import { listCats } from '../catRepository';

export type CatSummary = {
  cat: Cat;
  weightKg: number;
  weightDate: LocalDate;
  kcalEaten: number;
  kcalTarget: number | null;
};

async function loadCatSummary(reader: Reader, cat: Cat, today: LocalDate): Promise<CatSummary> {
  const { weightKg, date } = await getLatestWeightEntry(reader, cat.id);
  const target = await getDailyTarget(reader, cat.id, today);
  const meals = await listMeals(reader, cat.id, today);
  return {
    cat,
    weightKg,
    weightDate: date,
    kcalEaten: sumKcal(meals),
    kcalTarget: target?.kcalTarget ?? null,
  };
}

/** Lists every cat, oldest profile first, with its latest weight and its calories on `today`. */
export async function listCatSummaries(reader: Reader, today: LocalDate): Promise<CatSummary[]> {
  const summaries: CatSummary[] = [];
  for (const cat of await listCats(reader)) summaries.push(await loadCatSummary(reader, cat, today));
  return summaries;
}
