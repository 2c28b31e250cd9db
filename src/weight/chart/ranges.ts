import type { DateWindow } from '../../charts/timeAxis';
import { shiftDays, type LocalDate } from '../../utils/localDate';
import type { Reading } from '../reading';

export const CHART_RANGES = ['1M', '3M', '6M', '1Y', 'All'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAY_COUNTS = { '1M': 31, '3M': 92, '6M': 183, '1Y': 366 };

export const RANGE_NAMES: Record<ChartRange, string> = {
  '1M': 'Past month',
  '3M': 'Past 3 months',
  '6M': 'Past 6 months',
  '1Y': 'Past year',
  All: 'All time',
};

export const RANGE_OPTIONS = CHART_RANGES.map((range) => ({
  value: range,
  label: range,
  accessibilityLabel: `${range}, ${RANGE_NAMES[range].toLowerCase()}`,
}));

/** Returns the dates that `range` covers. */
export function getRangeWindow(
  range: ChartRange,
  readings: readonly Reading[],
  today: LocalDate,
): DateWindow {
  // After a flight west, the latest reading can be dated after today.
  const latestDate = readings.at(-1)?.date ?? today;
  const to = latestDate > today ? latestDate : today;
  if (range === 'All') return { from: readings[0]?.date ?? today, to };
  return { from: shiftDays(today, -RANGE_DAY_COUNTS[range]), to };
}

/** The shortest range that shows the whole history, up to 6M. */
export function chooseDefaultRange(readings: readonly Reading[], today: LocalDate): ChartRange {
  const firstDate = readings[0]?.date ?? today;
  const shortRanges = ['1M', '3M'] as const;
  return shortRanges.find((range) => getRangeWindow(range, readings, today).from <= firstDate) ?? '6M';
}
