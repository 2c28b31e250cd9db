import type { Goal } from '../../cats/cat';
import { isTargetReached } from '../../cats/targetWeight';
import type { DateWindow } from '../../charts/timeAxis';
import { formatMonth, formatShortDate } from '../../utils/dateFormat';
import { roundToDigits } from '../../utils/decimal';
import { countDaysBetween, type LocalDate } from '../../utils/localDate';
import {
  convertFromKg,
  formatSignedDifference,
  formatWeight,
  formatWeightDifference,
  type WeightUnit,
} from '../../utils/units';
import type { Reading } from '../reading';
import type { Trend } from '../trend';
import { getRangeWindow, RANGE_NAMES, type ChartRange } from './ranges';
import { calculateRangeChange, classifyPace, estimateArrival, type Arrival, type Pace } from './summary';

/** A cat that is to keep its weight is on target within this share of it. */
const MAINTAIN_TOLERANCE_RATIO = 0.02;
/** The change is named after its range only if the weigh-ins cover this share of the range. */
const MIN_COVERED_SHARE = 0.75;

type SummaryInput = {
  readings: readonly Reading[];
  trend: Trend;
  range: ChartRange;
  goal: Goal;
  targetWeightKg: number | null;
  unit: WeightUnit;
  today: LocalDate;
};

/** `isKnown` is false where `value` explains why there is no figure. */
export type SummaryFigure = { label: string; value: string; isKnown: boolean };

const PACE_SENTENCES = {
  tooEarly: 'Pace needs 3 weigh-ins, 1–8 weeks apart',
  stale: 'Weigh again to bring the trend up to date',
  unclear: 'No clear direction at the moment',
  steady: 'Holding steady',
};
const PACE_VALUES = {
  tooEarly: 'Needs more weigh-ins',
  stale: 'Needs a new weigh-in',
  unclear: 'Not clear yet',
  steady: 'Steady',
};
const ARRIVAL_VALUES = {
  unknown: 'No date yet',
  notApproaching: 'Not getting closer',
  distant: 'Over 2 years away',
};

/** "0.9%" */
export function formatPercent(percent: number): string {
  const magnitude = Math.abs(percent);
  return `${roundToDigits(magnitude, magnitude < 10 ? 1 : 0)}%`;
}

/** "−0.9%" */
export function formatSignedPercent(percent: number): string {
  return `${percent < 0 ? '−' : '+'}${formatPercent(percent)}`;
}

/** Rounds an estimated difference to 10 g, since single grams would claim too much precision. */
export function roundEstimateKg(differenceKg: number): number {
  return roundToDigits(differenceKg, 2);
}

/** "Losing about 0.9% a week" */
export function describePace(pace: Pace): string {
  if (pace.kind !== 'changing') return PACE_SENTENCES[pace.kind];
  return `${pace.weeklyPercent < 0 ? 'Losing' : 'Gaining'} about ${formatPercent(pace.weeklyPercent)} a week`;
}

function buildChangeFigure({ trend, range, unit, today }: SummaryInput, window: DateWindow): SummaryFigure {
  const change = calculateRangeChange(trend.points, window);
  if (!change) return { label: RANGE_NAMES[range], value: 'Too few weigh-ins', isKnown: false };
  const coveredShare =
    countDaysBetween(change.sinceDate, window.to) / countDaysBetween(window.from, window.to);
  const isNamedAfterRange = range !== 'All' && coveredShare >= MIN_COVERED_SHARE;
  const differenceKg = roundEstimateKg(change.differenceKg);
  return {
    label: isNamedAfterRange ? RANGE_NAMES[range] : `Since ${formatShortDate(change.sinceDate, today)}`,
    value: differenceKg === 0 ? 'No change' : formatSignedDifference(differenceKg, unit),
    isKnown: true,
  };
}

function buildPaceFigure(pace: Pace): SummaryFigure {
  const label = 'Current pace';
  if (pace.kind !== 'changing')
    return { label, value: PACE_VALUES[pace.kind], isKnown: pace.kind === 'steady' };
  return { label, value: `${formatSignedPercent(pace.weeklyPercent)} a week`, isKnown: true };
}

function buildArrivalFigure(arrival: Arrival): SummaryFigure {
  const label = 'At this pace';
  if (arrival.kind !== 'estimated') return { label, value: ARRIVAL_VALUES[arrival.kind], isKnown: false };
  return { label, value: formatMonth(arrival.date), isKnown: true };
}

/** Uses the weight format of the target line, unless that would read as zero. */
function formatDistance(distanceKg: number, unit: WeightUnit): string {
  return convertFromKg(distanceKg, unit) < 0.1
    ? formatWeightDifference(distanceKg, unit)
    : formatWeight(distanceKg, unit);
}

function isOnTarget(goal: Goal, weightKg: number, targetWeightKg: number): boolean {
  if (goal !== 'maintain') return isTargetReached({ goal, targetWeightKg }, weightKg);
  return Math.abs(weightKg - targetWeightKg) <= targetWeightKg * MAINTAIN_TOLERANCE_RATIO;
}

function buildTargetFigures({
  readings,
  trend,
  goal,
  targetWeightKg,
  unit,
  today,
}: SummaryInput): SummaryFigure[] {
  const latestWeightKg = readings.at(-1)?.weightKg;
  if (targetWeightKg === null || latestWeightKg === undefined) return [];
  if (isOnTarget(goal, latestWeightKg, targetWeightKg)) {
    return [{ label: 'Target', value: goal === 'maintain' ? 'On target' : 'Reached', isKnown: true }];
  }
  const distance = formatDistance(Math.abs(latestWeightKg - targetWeightKg), unit);
  const direction = latestWeightKg > targetWeightKg ? 'lose' : 'gain';
  return [
    { label: 'To target', value: `${distance} to ${direction}`, isKnown: true },
    buildArrivalFigure(estimateArrival(trend, { latestWeightKg, targetWeightKg }, today)),
  ];
}

/** Returns the change over the range and the pace and, with a target, the distance and the month of arrival. */
export function buildSummaryFigures(input: SummaryInput): SummaryFigure[] {
  const { readings, trend, range, today } = input;
  return [
    buildChangeFigure(input, getRangeWindow(range, readings, today)),
    buildPaceFigure(classifyPace(trend, today)),
    ...buildTargetFigures(input),
  ];
}
