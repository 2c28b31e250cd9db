import { getDailyTarget, type DailyTarget } from '../calories/targetRepository';
import type { Cat } from '../cats/cat';
import { listGoalChanges, type GoalChange } from '../cats/catRepository';
import type { DateWindow } from '../charts/timeAxis';
import type { Reader } from '../database/statements';
import type { Food } from '../foods/food';
import { shiftDays, type LocalDate } from '../utils/localDate';
import type { Reading } from '../weight/reading';
import { toReadings } from '../weight/weightHistory';
import { getLatestWeightEntry } from '../weight/weightRepository';
import { calculateCompliance, getFinishedDays, type Compliance, type DailyIntake } from './compliance';

/** Weigh-ins of this many days before the period anchor the trend. The limit keeps the cost independent of older history. */
const TREND_LEAD_IN_DAYS = 183;

const IN_WINDOW = 'catId = ? AND date BETWEEN ? AND ?';
const NEWEST_FIRST = 'ORDER BY date DESC, createdAt DESC, rowid DESC';

export type ReportScore = { date: LocalDate; score: number };
export type FoodTotal = Pick<Food, 'name' | 'brand' | 'type'> & { kcal: number };

export type ReportData = {
  cat: Cat;
  period: DateWindow;
  today: LocalDate;
  /** From the lead-in to the end of the period. */
  readings: Reading[];
  /** The weigh-in that the current plan is based on. It can be outside the period. */
  latestReading: Reading;
  goalChanges: GoalChange[];
  /** The scores of the period, oldest first. */
  scores: ReportScore[];
  /** The newest score before the period. */
  earlierScore: ReportScore | null;
  compliance: Compliance;
  /** The foods of the days that `compliance` counts, most calories first. */
  foods: FoodTotal[];
};

async function loadCompliance(reader: Reader, catId: string, days: DateWindow): Promise<Compliance> {
  const params = [catId, days.from, days.to];
  const intakes = await reader.getAll<DailyIntake>(
    `SELECT date, sum(kcal) AS kcal FROM meals WHERE ${IN_WINDOW} GROUP BY date ORDER BY date`,
    params,
  );
  const firstTarget = await getDailyTarget(reader, catId, days.from);
  const targets = await reader.getAll<DailyTarget>(
    `SELECT date, kcalTarget FROM dailyTargets WHERE ${IN_WINDOW} ORDER BY date`,
    params,
  );
  return calculateCompliance(days, intakes, firstTarget ? [firstTarget, ...targets] : targets);
}

/** A meal keeps the name and type that its food had when it was logged; only the brand is the current one. */
function listFoodTotals(reader: Reader, catId: string, { from, to }: DateWindow): Promise<FoodTotal[]> {
  return reader.getAll(
    `SELECT foodName AS name, brand, foodType AS type, sum(kcal) AS kcal
     FROM meals JOIN foods ON foods.id = foodId WHERE ${IN_WINDOW}
     GROUP BY foodName, brand, foodType ORDER BY sum(kcal) DESC, foodName`,
    [catId, from, to],
  );
}

/** Loads everything on the page with at most ten queries, whatever the length of `period`. */
export async function loadReportData(
  reader: Reader,
  cat: Cat,
  period: DateWindow,
  today: LocalDate,
): Promise<ReportData> {
  const finishedDays = getFinishedDays(period, today);
  const weighIns = await reader.getAll<Reading>(
    `SELECT date, weightKg FROM weightEntries WHERE ${IN_WINDOW} ${NEWEST_FIRST}`,
    [cat.id, shiftDays(period.from, -TREND_LEAD_IN_DAYS), period.to],
  );
  const scores = await reader.getAll<ReportScore>(
    `SELECT date, score FROM bcsEntries WHERE ${IN_WINDOW} ${NEWEST_FIRST}`,
    [cat.id, period.from, period.to],
  );
  return {
    cat,
    period,
    today,
    readings: toReadings(weighIns),
    latestReading: await getLatestWeightEntry(reader, cat.id),
    goalChanges: await listGoalChanges(reader, cat.id),
    scores: scores.reverse(),
    earlierScore: await reader.getFirst(
      `SELECT date, score FROM bcsEntries WHERE catId = ? AND date < ? ${NEWEST_FIRST} LIMIT 1`,
      [cat.id, period.from],
    ),
    compliance: await loadCompliance(reader, cat.id, finishedDays),
    foods: await listFoodTotals(reader, cat.id, finishedDays),
  };
}
