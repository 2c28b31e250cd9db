import { z } from 'zod';

import type { DateWindow } from '../charts/timeAxis';
import { formatFullDate } from '../utils/dateFormat';
import { createEntryDateSchema, noteSchema, rejectField } from '../utils/formSchemas';
import type { LocalDate } from '../utils/localDate';
import { CHART_RANGES, getRangeWindow, type ChartRange } from '../weight/chart/ranges';
import type { ReportInput } from './reportCommands';

export const DEFAULT_RANGE = '3M';

export type PeriodLimits = { birthDate: LocalDate; firstRecordDate: LocalDate; today: LocalDate };

/** The presets cover the same dates as the chart's ranges, but never start before the cat's birth. */
export function getPresetPeriod(
  range: ChartRange,
  { birthDate, firstRecordDate, today }: PeriodLimits,
): DateWindow {
  const startDate = range === 'All' ? firstRecordDate : getRangeWindow(range, [], today).from;
  const from = startDate < birthDate ? birthDate : startDate;
  // After a flight west, the first record can be dated after today.
  return { from: from > today ? today : from, to: today };
}

/** `from` and `to` count only while `range` is `custom`. */
export function createReportFormSchema(limits: PeriodLimits) {
  const dateSchema = createEntryDateSchema(limits.birthDate, limits.today);
  return z
    .discriminatedUnion('range', [
      z.object({ range: z.enum(CHART_RANGES), from: z.string(), to: z.string(), note: noteSchema }),
      z.object({ range: z.literal('custom'), from: dateSchema, to: dateSchema, note: noteSchema }),
    ])
    .transform(({ range, from, to, note }, context): ReportInput => {
      if (range !== 'custom') return { period: getPresetPeriod(range, limits), note };
      if (to < from) return rejectField(context, 'to', `Choose ${formatFullDate(from)} or a later date.`);
      return { period: { from, to }, note };
    });
}

export type ReportFormValues = z.input<ReturnType<typeof createReportFormSchema>>;
