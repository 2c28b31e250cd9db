import { dropCollidingLabels, placeLabel, type AxisLabel } from '../../charts/axisLabels';
import {
  AXIS_LABEL_GAP,
  buildSegmentsPath,
  getLabelFontSize,
  getTimeAxisHeight,
  roundCoordinate,
  type Box,
  type Interval,
  type Point,
} from '../../charts/plot';
import { downsamplePoints, sliceByDate } from '../../charts/series';
import { estimateTextWidth } from '../../charts/textWidth';
import { buildTimeTicks, createTimeScale, type DateWindow } from '../../charts/timeAxis';
import type { ValueTick } from '../../charts/valueAxis';
import type { LocalDate } from '../../utils/localDate';
import { formatWeight, type WeightUnit } from '../../utils/units';
import type { Reading } from '../reading';
import type { TrendPoint } from '../trend';
import { buildReadingDots } from './readingDots';
import { placeTargetLabel } from './targetLabel';
import { buildTrendPaths } from './trendPaths';
import { splitTrendSegments } from './trendSegments';
import { buildWeightAxis } from './weightAxis';

/** Keeps the dots and the cursor at both ends inside the plot. */
const PLOT_INSET = 8;
const TREND_COLUMN_WIDTH = 4;

export type ChartMarker = { date: LocalDate; label: string };

export type WeightChartInput = DateWindow & {
  /** The whole history. */
  readings: readonly Reading[];
  /** The trend of the whole history, one point per reading. */
  trendPoints: readonly TrendPoint[];
  targetWeightKg: number | null;
  unit: WeightUnit;
  /** In date order. */
  markers: readonly ChartMarker[];
  width: number;
  height: number;
  fontScale: number;
};

export type ChartPoint = Point & Reading & { trendKg: number; trendY: number };

/** Positions and SVG path strings, in the coordinates of a `width` × `height` drawing. */
export type WeightChartGeometry = {
  width: number;
  height: number;
  fontSize: number;
  plot: Box;
  timeTicks: AxisLabel[];
  valueTicks: ValueTick[];
  /** Every reading in the window, including those that `readingsPath` leaves out. */
  points: ChartPoint[];
  readingsPath: string;
  /** Dense readings are small dots to be filled; the others are to be drawn hollow. */
  isDense: boolean;
  trendPath: string;
  bandPath: string;
  /** Connects the trend across gaps; to be drawn dashed. */
  gapPath: string;
  /** `labelPosition` is the start of the label's baseline. */
  target: { y: number; label: string; labelPosition: Point } | null;
  /** Empty unless a distant target is pinned to an edge. */
  axisBreakPath: string;
  markersPath: string;
  /** Centred labels on the baseline y = `fontSize`. The newest wins a collision. */
  markerLabels: AxisLabel[];
};

function findExtentKg(readings: readonly Reading[], trendPoints: readonly TrendPoint[]): Interval {
  let [min, max] = [Infinity, -Infinity];
  for (const { weightKg } of readings) {
    min = Math.min(min, weightKg);
    max = Math.max(max, weightKg);
  }
  for (const { lowerKg, upperKg } of trendPoints) {
    min = Math.min(min, lowerKg);
    max = Math.max(max, upperKg);
  }
  return [min, max];
}

/** A zigzag among the value labels: the usual sign for an omitted stretch of an axis. */
function buildAxisBreakPath(plot: Box, breakY: number): string {
  const right = roundCoordinate(plot.left - AXIS_LABEL_GAP);
  return `M${right},${roundCoordinate(breakY)}l-2,-2.5l-4,5l-4,-5l-4,5l-2,-2.5`;
}

/** Lays out the chart for a date window. Returns null if the window holds fewer than two readings. */
export function buildWeightChartGeometry(input: WeightChartInput): WeightChartGeometry | null {
  const { from, to, targetWeightKg, unit, width, height } = input;
  const readings = sliceByDate(input.readings, input);
  if (readings.length < 2) return null;
  const trendPoints = sliceByDate(input.trendPoints, input);
  const segments = splitTrendSegments(input.trendPoints, input);
  const markers = sliceByDate(input.markers, input);

  const fontSize = getLabelFontSize(input.fontScale);
  const top = markers.length > 0 ? fontSize + AXIS_LABEL_GAP : Math.max(PLOT_INSET, fontSize / 2);
  const bottom = height - getTimeAxisHeight(fontSize);
  const extentKg = findExtentKg(readings, segments.flat());
  const axis = buildWeightAxis({ extentKg, targetWeightKg, unit, top, bottom, fontSize });
  const labelWidth = Math.max(0, ...axis.ticks.map(({ label }) => estimateTextWidth(label, fontSize)));
  const plot = { left: labelWidth + AXIS_LABEL_GAP, top, right: width, bottom };
  const getX = createTimeScale(input, [plot.left + PLOT_INSET, plot.right - PLOT_INSET]);
  const getY = axis.scale;

  const points = readings.map(({ date, weightKg }, index) => {
    const trendKg = trendPoints[index]?.trendKg ?? weightKg;
    return { date, weightKg, trendKg, x: getX(date), y: getY(weightKg), trendY: getY(trendKg) };
  });
  const { dots, isDense, readingsPath } = buildReadingDots(points);
  const toVertex = ({ date, trendKg, lowerKg, upperKg }: TrendPoint) => ({
    x: getX(date),
    y: getY(trendKg),
    lowerY: getY(lowerKg),
    upperY: getY(upperKg),
  });
  const vertices = segments.map((segment) => downsamplePoints(segment.map(toVertex), TREND_COLUMN_WIDTH));
  const markerLabels = markers.map(({ date, label }) => placeLabel(label, getX(date), width, fontSize));

  const buildTarget = (weightKg: number, targetY: number) => {
    const label = `Target ${formatWeight(weightKg, unit)}`;
    const trendLine = vertices.flat();
    return {
      y: targetY,
      label,
      labelPosition: placeTargetLabel({ label, targetY, plot, fontSize, dots, trendLine }),
    };
  };

  return {
    width,
    height,
    fontSize,
    plot,
    timeTicks: buildTimeTicks({ from, to, scale: getX, width, fontSize }),
    valueTicks: axis.ticks,
    points,
    readingsPath,
    isDense,
    ...buildTrendPaths(vertices),
    target:
      targetWeightKg === null || axis.targetY === null ? null : buildTarget(targetWeightKg, axis.targetY),
    axisBreakPath: axis.breakY === null ? '' : buildAxisBreakPath(plot, axis.breakY),
    markersPath: buildSegmentsPath(
      markerLabels.map(({ x }) => [
        { x, y: top - AXIS_LABEL_GAP / 2 },
        { x, y: bottom },
      ]),
    ),
    markerLabels: dropCollidingLabels([...markerLabels].reverse(), fontSize),
  };
}
