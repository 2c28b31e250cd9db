import { sliceByDate } from '../../charts/series';
import type { DateWindow } from '../../charts/timeAxis';
import { formatDayLabel, formatShortDate } from '../../utils/dateFormat';
import type { LocalDate } from '../../utils/localDate';
import { formatWeight, type WeightUnit } from '../../utils/units';
import type { Reading } from '../reading';
import type { ChartMarker, WeightChartGeometry } from './geometry';
import { RANGE_NAMES, type ChartRange } from './ranges';

export const EMPTY_CHART_TITLE = 'Log another weigh-in to see a trend';

type Wording = { unit: WeightUnit; today: LocalDate };
export type Readout = { caption: string; weightKg: number; detail: string };

/** The second line of the empty text. `offersAll` asks for a button that opens All. */
export function getEmptyChartHint(readings: readonly Reading[], today: LocalDate) {
  if (readings.length >= 2) return { message: 'Older weigh-ins are under All.', offersAll: true };
  const isWeighedToday = readings[0]?.date === today;
  return {
    message: isWeighedToday ? 'The next one needs to be on another day.' : undefined,
    offersAll: false,
  };
}

export function buildLatestReadout({ date, weightKg }: Reading, paceText: string, today: LocalDate): Readout {
  const day = date === today ? 'today' : formatShortDate(date, today);
  return { caption: `Latest · ${day}`, weightKg, detail: paceText };
}

export function buildPointReadout(
  { date, weightKg, trendKg, note }: Reading & { trendKg: number; note: string | null },
  { unit, today }: Wording,
): Readout {
  const trend = `Trend ${formatWeight(trendKg, unit)}`;
  return { caption: formatDayLabel(date, today), weightKg, detail: note ? `${trend} · “${note}”` : trend };
}

/** The readout as one phrase for a screen reader. */
export function describeReadout({ caption, weightKg, detail }: Readout, unit: WeightUnit): string {
  return `${caption}: ${formatWeight(weightKg, unit)}. ${detail}`;
}

type ChartContext = Wording & { range: ChartRange; window: DateWindow; markers: readonly ChartMarker[] };

/** Summarises the drawing for a screen reader. */
export function describeChart({ points, target }: WeightChartGeometry, context: ChartContext): string {
  const { range, window, markers, unit, today } = context;
  const [start, end] = [points[0]!, points.at(-1)!].map(
    ({ date, trendKg }) => `${formatWeight(trendKg, unit)} on ${formatShortDate(date, today)}`,
  );
  const sentences = [
    `Weight chart, ${RANGE_NAMES[range].toLowerCase()}`,
    `${points.length} weigh-ins`,
    `The trend goes from ${start} to ${end}`,
    ...(target ? [target.label] : []),
    ...sliceByDate(markers, window).map(({ date, label }) => `${label} on ${formatShortDate(date, today)}`),
  ];
  return `${sentences.join('. ')}.`;
}
