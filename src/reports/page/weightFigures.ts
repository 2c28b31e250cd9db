import { formatFullDate } from '../../utils/dateFormat';
import { countDaysBetween } from '../../utils/localDate';
import { formatCount } from '../../utils/text';
import { formatSignedDifference, formatWeight, toGrams, type WeightUnit } from '../../utils/units';
import type { RapidLoss } from '../../weight/alerts';
import { classifyPace } from '../../weight/chart/summary';
import { formatPercent } from '../../weight/chart/summaryText';
import type { Reading } from '../../weight/reading';
import type { Trend } from '../../weight/trend';

/** `value` is null where there is no figure; `detail` then says why. */
export type WeightFigure = {
  label: string;
  value: string | null;
  suffix: string | null;
  detail: string | null;
};

/** "12.8 lb (5.8 kg)" or "5.8 kg": vets dose and calculate in kilograms. */
export function formatClinicalWeight(weightKg: number, unit: WeightUnit): string {
  const metricWeight = formatWeight(weightKg, 'kg');
  return unit === 'kg' ? metricWeight : `${formatWeight(weightKg, unit)} (${metricWeight})`;
}

function formatSignedPercent(percent: number): string {
  return `${percent < 0 ? '−' : '+'}${formatPercent(percent)}`;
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

function buildPaceFigure(trend: Trend, last: Reading): WeightFigure {
  const pace = classifyPace(trend, last.date);
  const figure = { label: 'Pace', suffix: null, detail: 'Trend at the last weigh-in' };
  if (pace.kind === 'changing')
    return { ...figure, value: formatSignedPercent(pace.weeklyPercent), suffix: 'a week' };
  if (pace.kind === 'steady') return { ...figure, value: 'Steady' };
  return { ...figure, value: null, detail: 'Too few weigh-ins to tell' };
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
    buildPaceFigure(trend, last),
  ];
}

export function describeRapidLoss({ weeklyLossPercent, isConfirmedByTrend }: RapidLoss): string {
  const evidence = isConfirmedByTrend
    ? 'The trend confirms it.'
    : 'The trend does not confirm it, and home scales vary.';
  return `The last weigh-ins fell by about ${formatPercent(weeklyLossPercent)} a week, against a limit of 2%. ${evidence}`;
}
