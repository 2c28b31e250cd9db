import { formatDate } from '../utils/dateFormat';
import { countDaysBetween, shiftDays, toDayIndex, type LocalDate } from '../utils/localDate';
import { dropCollidingLabels, placeLabel, type AxisLabel } from './axisLabels';
import { createLinearScale, listMultiples, type Interval } from './plot';

/** Both dates are inclusive. */
export type DateWindow = { from: LocalDate; to: LocalDate };
type TimeScale = (date: LocalDate) => number;
type TickInterval = { unit: 'day' | 'month'; step: number };

const MAX_INTERVAL_COUNT = 7;
const DAYS_PER_UNIT = { day: 1, month: 30.44 };
const MONTHS_PER_YEAR = 12;
const FIRST_MONDAY = '1970-01-05';
/** In a longer window, January is labelled with its year. */
const MAX_DAYS_WITHOUT_YEAR = 200;

/** From finest to coarsest. */
const TICK_INTERVALS: TickInterval[] = [
  ...[1, 2, 7, 14].map((step) => ({ unit: 'day' as const, step })),
  ...[1, 2, 3, 6, 12, 24, 60, 120].map((step) => ({ unit: 'month' as const, step })),
];

/** Maps dates onto `range` in proportion to time. */
export function createTimeScale({ from, to }: DateWindow, range: Interval): TimeScale {
  const scale = createLinearScale([toDayIndex(from), toDayIndex(to)], range);
  return (date) => scale(toDayIndex(date));
}

function toMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

function fromMonthIndex(monthIndex: number): LocalDate {
  const month = String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return `${Math.floor(monthIndex / MONTHS_PER_YEAR)}-${month}-01`;
}

/** Weeks start on Monday, and multiples of months are counted from January. */
function listTickDates({ from, to }: DateWindow, { unit, step }: TickInterval): LocalDate[] {
  if (unit === 'day') {
    return listMultiples(step, countDaysBetween(FIRST_MONDAY, from), countDaysBetween(FIRST_MONDAY, to)).map(
      (dayCount) => shiftDays(FIRST_MONDAY, dayCount),
    );
  }
  return listMultiples(step, toMonthIndex(from), toMonthIndex(to))
    .map(fromMonthIndex)
    .filter((date) => date >= from);
}

function formatTick(date: LocalDate, unit: TickInterval['unit'], dayCount: number): string {
  if (unit === 'day') return formatDate(date, 'MMM d');
  const showsYear = dayCount > MAX_DAYS_WITHOUT_YEAR && date.endsWith('-01-01');
  return formatDate(date, showsYear ? 'yyyy' : 'MMM');
}

type TimeTickInput = DateWindow & { scale: TimeScale; width: number; fontSize: number };

/**
 * Returns the ticks of the finest calendar interval whose labels fit a chart of `width`.
 * If no interval gives two such ticks, the ends of the window are labelled.
 */
export function buildTimeTicks({ from, to, scale, width, fontSize }: TimeTickInput): AxisLabel[] {
  const dayCount = countDaysBetween(from, to);
  for (const interval of TICK_INTERVALS) {
    if (dayCount / (interval.step * DAYS_PER_UNIT[interval.unit]) > MAX_INTERVAL_COUNT) continue;
    const ticks = listTickDates({ from, to }, interval).map((date) =>
      placeLabel(formatTick(date, interval.unit, dayCount), scale(date), width, fontSize),
    );
    if (ticks.length >= 2 && dropCollidingLabels(ticks, fontSize).length === ticks.length) return ticks;
  }
  const pattern = dayCount > MAX_DAYS_WITHOUT_YEAR ? 'MMM yyyy' : 'MMM d';
  const endTicks = [from, to].map((date) =>
    placeLabel(formatDate(date, pattern), scale(date), width, fontSize),
  );
  return dropCollidingLabels(endTicks, fontSize);
}
