import { getDailyTarget, type DailyTarget } from '../calories/targetRepository';
import type { Cat } from '../cats/cat';
import { listGoalChanges, type GoalChange } from '../cats/catRepository';
import type { DateWindow } from '../charts/timeAxis';
import type { Database } from '../database/database';
import type { Reader } from '../database/statements';
import type { Food } from '../foods/food';
import type { LocalDate } from '../utils/localDate';
import type { Reading } from '../weight/reading';
import type { Trend } from '../weight/trend';
import { getSharedWeightHistory } from '../weight/weightHistoryStore';
import { calculateCompliance, getCountedDays, type Compliance, type DailyIntake } from './compliance';

const IN_WINDOW = 'catId = ? AND date BETWEEN ? AND ?';
const NEWEST_FIRST = 'ORDER BY date DESC, createdAt DESC, rowid DESC';

export type ReportScore = { date: LocalDate; score: number };
export type FoodTotal = Pick<Food, 'name' | 'brand' | 'type'> & { kcal: number };

export type ReportData = {
  cat: Cat;
  period: DateWindow;
  today: LocalDate;
  /** The whole history and its trend, as the Weight tab shows them. */
  readings: Reading[];
  trend: Trend;
  /** The weigh-in that the current plan is based on. It can be outside the period. */
  latestReading: Reading;
  goalChanges: GoalChange[];
  /** The scores of the period, oldest first. */
  scores: ReportScore[];
  /** The newest score before the period. */
  earlierScore: ReportScore | null;
  /** The date of the cat's first meal, in or outside the period. */
  firstMealDate: LocalDate | null;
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

async function getFirstMealDate(reader: Reader, catId: string): Promise<LocalDate | null> {
  const row = await reader.getFirst<{ date: LocalDate | null }>(
    'SELECT min(date) AS date FROM meals WHERE catId = ?',
    [catId],
  );
  return row?.date ?? null;
}

async function loadPeriodRecords(reader: Reader, catId: string, period: DateWindow, today: LocalDate) {
  const firstMealDate = await getFirstMealDate(reader, catId);
  const countedDays = getCountedDays(period, firstMealDate, today);
  const scores = await reader.getAll<ReportScore>(
    `SELECT date, score FROM bcsEntries WHERE ${IN_WINDOW} ${NEWEST_FIRST}`,
    [catId, period.from, period.to],
  );
  return {
    goalChanges: await listGoalChanges(reader, catId),
    scores: scores.reverse(),
    earlierScore: await reader.getFirst<ReportScore>(
      `SELECT date, score FROM bcsEntries WHERE catId = ? AND date < ? ${NEWEST_FIRST} LIMIT 1`,
      [catId, period.from],
    ),
    firstMealDate,
    compliance: await loadCompliance(reader, catId, countedDays),
    foods: await listFoodTotals(reader, catId, countedDays),
  };
}

/** Loads everything on the page with at most ten queries, whatever the length of `period`. */
export async function loadReportData(
  database: Database,
  cat: Cat,
  period: DateWindow,
  today: LocalDate,
): Promise<ReportData> {
  const { readings, trend } = await getSharedWeightHistory(database, cat.id);
  const latestReading = readings.at(-1);
  if (!latestReading) throw new Error(`No weight entry has catId ${cat.id}.`);
  const records = await database.read((reader) => loadPeriodRecords(reader, cat.id, period, today));
  return { cat, period, today, readings, trend, latestReading, ...records };
}
