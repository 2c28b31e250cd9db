import { sliceByDate } from '../../charts/series';
import { formatFullDate } from '../../utils/dateFormat';
import { countDaysBetween } from '../../utils/localDate';
import { formatCount } from '../../utils/text';
import { formatSignedDifference, formatWeight, toGrams, type WeightUnit } from '../../utils/units';
import { classifyAveragePace, classifyPace, type Pace } from '../../weight/chart/summary';
import { formatSignedPercent } from '../../weight/chart/summaryText';
import type { Reading } from '../../weight/reading';
import type { Trend } from '../../weight/trend';

/** `value` is null where there is no figure; `detail` then says why. */
export type WeightFigure = {
  label: string;
  value: string | null;
  suffix: string | null;
  detail: string | null;
};

const UNKNOWN_PACE_FIGURE = {
  label: 'Pace',
  value: null,
  suffix: null,
  detail: 'Needs two weeks of weigh-ins',
};

/** "12.8 lb (5.8 kg)" or "5.8 kg": vets dose and calculate in kilograms. */
export function formatClinicalWeight(weightKg: number, unit: WeightUnit): string {
  const metricWeight = formatWeight(weightKg, 'kg');
  return unit === 'kg' ? metricWeight : `${formatWeight(weightKg, unit)} (${metricWeight})`;
}

function buildReadingFigure(label: string, { date, weightKg }: Reading, unit: WeightUnit): WeightFigure {
  const suffix = unit === 'kg' ? null : formatWeight(weightKg, 'kg');
  return { label, value: formatWeight(weightKg, unit), suffix, detail: formatFullDate(date) };
}

function buildChangeFigure(first: Reading, last: Reading, unit: WeightUnit): WeightFigure {
  const label = 'Change';
  const changeKg = last.weightKg - first.weightKg;
  const duration = `in ${formatCount(countDaysBetween(first.date, last.date), 'day')}`;
  if (toGrams(changeKg) === 0) return { label, value: 'None', suffix: null, detail: duration };
  return {
    label,
    value: formatSignedDifference(changeKg, unit),
    suffix: unit === 'kg' ? null : formatSignedDifference(changeKg, 'kg'),
    detail: `${formatSignedPercent((100 * changeKg) / first.weightKg)} ${duration}`,
  };
}

function toPaceFigure(pace: Pace, detail: string): WeightFigure | null {
  const label = 'Pace';
  if (pace.kind === 'changing')
    return { label, value: formatSignedPercent(pace.weeklyPercent), suffix: 'a week', detail };
  return pace.kind === 'steady' ? { label, value: 'Steady', suffix: null, detail } : null;
}

/** Uses the Weight tab's pace if `last` is the latest weigh-in and that pace is known, otherwise the average. */
function buildPaceFigure(trend: Trend, first: Reading, last: Reading): WeightFigure {
  const isLatest = last.date === trend.points.at(-1)?.date;
  const currentFigure = isLatest
    ? toPaceFigure(classifyPace(trend, last.date), 'Trend at the last weigh-in')
    : null;
  const averagePace = classifyAveragePace(sliceByDate(trend.points, { from: first.date, to: last.date }));
  return currentFigure ?? toPaceFigure(averagePace, 'Average over the period') ?? UNKNOWN_PACE_FIGURE;
}

/** `readings` are those of the period. Start, end and change are weigh-ins, so that the figures add up. */
export function buildWeightFigures(
  readings: readonly Reading[],
  trend: Trend,
  unit: WeightUnit,
): WeightFigure[] {
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last) return [];
  if (first === last) return [buildReadingFigure('Only weigh-in', first, unit)];
  return [
    buildReadingFigure('Start', first, unit),
    buildReadingFigure('End', last, unit),
    buildChangeFigure(first, last, unit),
    buildPaceFigure(trend, first, last),
  ];
}
