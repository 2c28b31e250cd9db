import { line } from 'd3-shape';

import type { Axes } from '../../charts/axes';
import {
  AXIS_LABEL_GAP,
  buildCirclesPath,
  createLinearScale,
  getLabelFontSize,
  getTimeAxisHeight,
  type Point,
} from '../../charts/plot';
import { downsamplePoints, keepNewestPerDate } from '../../charts/series';
import { estimateTextWidth } from '../../charts/textWidth';
import { buildTimeTicks, createTimeScale, type DateWindow } from '../../charts/timeAxis';
import { shiftDays, type LocalDate } from '../../utils/localDate';
import type { BcsEntry } from '../bcsEntry';
import { IDEAL_SCORE, MAX_SCORE, MIN_SCORE, SCORES } from '../score';

/** Keeps the dots at both ends inside the plot. */
const PLOT_INSET = 10;
const PLOT_HEIGHT_EM = 13;
const MIN_WINDOW_DAY_COUNT = 31;
const COLUMN_WIDTH = 3;
const DOT_RADIUS = 3.5;
/** With less width than this for each score, the dots would merge, so only the line is drawn. */
const MIN_DOT_SPACING = 6;

type ScorePoint = Point & { entry: BcsEntry };

export type ScoreChartGeometry = Axes & {
  width: number;
  height: number;
  /** Oldest first, one for each date. */
  points: ScorePoint[];
  linePath: string;
  dotsPath: string;
  idealBand: Point & { width: number; height: number };
};

type ScoreChartInput = {
  /** Newest first. */
  entries: readonly BcsEntry[];
  today: LocalDate;
  width: number;
  fontScale: number;
};

const generateLine = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

/** Spans the whole history and at least the last month. After a flight west, an entry can follow `today`. */
function getDateWindow(entries: readonly BcsEntry[], today: LocalDate): DateWindow {
  const firstDate = entries.at(-1)?.date ?? today;
  const lastDate = entries[0]?.date ?? today;
  const latestStartDate = shiftDays(today, -MIN_WINDOW_DAY_COUNT);
  return {
    from: firstDate < latestStartDate ? firstDate : latestStartDate,
    to: lastDate > today ? lastDate : today,
  };
}

/** Lays out the scores on the fixed scale. Of several entries on one date, the newest is plotted. */
export function buildScoreChartGeometry({
  entries,
  today,
  width,
  fontScale,
}: ScoreChartInput): ScoreChartGeometry {
  const fontSize = getLabelFontSize(fontScale);
  const left = estimateTextWidth(String(MAX_SCORE), fontSize) + AXIS_LABEL_GAP;
  const plot = { left, top: 0, right: width, bottom: fontSize * PLOT_HEIGHT_EM };
  const dateWindow = getDateWindow(entries, today);
  const getX = createTimeScale(dateWindow, [plot.left + PLOT_INSET, plot.right - PLOT_INSET]);
  const getY = createLinearScale([MIN_SCORE - 0.5, MAX_SCORE + 0.5], [plot.bottom, plot.top]);

  const points = keepNewestPerDate(entries).map((entry) => ({
    entry,
    x: getX(entry.date),
    y: getY(entry.score),
  }));
  const hasDots = points.length * MIN_DOT_SPACING <= plot.right - plot.left;
  const bandTop = getY(IDEAL_SCORE + 0.5);

  return {
    width,
    height: plot.bottom + getTimeAxisHeight(fontSize),
    fontSize,
    plot,
    timeTicks: buildTimeTicks({ ...dateWindow, scale: getX, width, fontSize }),
    valueTicks: SCORES.map((score) => ({ y: getY(score), label: String(score) })),
    points,
    linePath: generateLine(downsamplePoints(points, COLUMN_WIDTH)) ?? '',
    dotsPath: hasDots ? buildCirclesPath(points, DOT_RADIUS) : '',
    idealBand: { x: left, y: bandTop, width: width - left, height: getY(IDEAL_SCORE - 0.5) - bandTop },
  };
}
