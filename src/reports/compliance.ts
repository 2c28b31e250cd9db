import { classifyIntake, type IntakeStatus } from '../calories/intakeStatus';
import type { DailyTarget } from '../calories/targetRepository';
import type { DateWindow } from '../charts/timeAxis';
import { countDaysBetween, shiftDays, type LocalDate } from '../utils/localDate';

export type DailyIntake = { date: LocalDate; kcal: number };

export type Compliance = {
  dayCounts: Record<IntakeStatus | 'notLogged', number>;
  /** Null without a logged day. The means are over the logged days. */
  logged: { dayCount: number; withinPercent: number; meanKcal: number; meanTargetKcal: number } | null;
};

/** Leaves out the days before the first meal, and today, which is unfinished. If none remain, `to` precedes `from`. */
export function getCountedDays(
  { from, to }: DateWindow,
  firstMealDate: LocalDate | null,
  today: LocalDate,
): DateWindow {
  const startDate = firstMealDate ?? today;
  return { from: from > startDate ? from : startDate, to: to < today ? to : shiftDays(today, -1) };
}

/** Rounds to a whole percentage, but to 0 or 100 only if that is exact. */
export function toWholePercent(part: number, total: number): number {
  if (part <= 0) return 0;
  return part >= total ? 100 : Math.min(99, Math.max(1, Math.round((100 * part) / total)));
}

/**
 * Judges each of `intakes`, the logged days of `days`, by the target of that day.
 * Both lists are in date order, and the first of `targets` also applies to earlier days.
 */
export function calculateCompliance(
  days: DateWindow,
  intakes: readonly DailyIntake[],
  targets: readonly Pick<DailyTarget, 'date' | 'kcalTarget'>[],
): Compliance {
  const dayCount = intakes.length;
  const notLogged = Math.max(0, countDaysBetween(days.from, days.to) + 1) - dayCount;
  const dayCounts = { under: 0, within: 0, over: 0, notLogged };
  if (dayCount === 0) return { dayCounts, logged: null };

  let totalKcal = 0;
  let totalTargetKcal = 0;
  let targetIndex = 0;
  for (const { date, kcal } of intakes) {
    while (targetIndex + 1 < targets.length && targets[targetIndex + 1]!.date <= date) targetIndex += 1;
    const target = targets[targetIndex];
    if (!target) throw new Error(`targets is empty, but intakes has an element for ${date}.`);
    dayCounts[classifyIntake(kcal, target.kcalTarget)] += 1;
    totalKcal += kcal;
    totalTargetKcal += target.kcalTarget;
  }
  return {
    dayCounts,
    logged: {
      dayCount,
      withinPercent: toWholePercent(dayCounts.within, dayCount),
      meanKcal: totalKcal / dayCount,
      meanTargetKcal: totalTargetKcal / dayCount,
    },
  };
}
