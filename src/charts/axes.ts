import type { AxisLabel } from './axisLabels';
import { AXIS_LABEL_GAP, buildSegmentsPath, type Box, type Point } from './plot';
import type { ValueTick } from './valueAxis';

const TICK_LENGTH = 4;
/** A grid line this near the bottom serves as the time axis, because two lines would look like a mistake. */
const AXIS_MERGE_DISTANCE = 10;
/** Height of digits and capitals, relative to the font size. */
const CAP_HEIGHT_EM = 0.7;

export type Axes = { plot: Box; timeTicks: AxisLabel[]; valueTicks: ValueTick[]; fontSize: number };
/** `y` is the baseline, and `anchor` is the SVG `text-anchor`. */
export type ChartText = Point & { label: string; anchor: 'start' | 'middle' | 'end' };

/** Draws a line across the plot at each value tick, and the time axis with its tick marks. */
export function buildGridPath({ plot, timeTicks, valueTicks }: Axes): string {
  const valueYs = valueTicks.map(({ y }) => y);
  const axisY = valueYs.find((y) => plot.bottom - y < AXIS_MERGE_DISTANCE) ?? plot.bottom;
  const lineYs = new Set([...valueYs, axisY]);
  const lines = [...lineYs].map((y): [Point, Point] => [
    { x: plot.left, y },
    { x: plot.right, y },
  ]);
  const marks = timeTicks.map(({ x }): [Point, Point] => [
    { x, y: axisY },
    { x, y: axisY + TICK_LENGTH },
  ]);
  return buildSegmentsPath([...lines, ...marks]);
}

/** Positions the labels of both axes. */
export function listAxisTexts({ plot, timeTicks, valueTicks, fontSize }: Axes): ChartText[] {
  const capHeight = fontSize * CAP_HEIGHT_EM;
  const valueX = plot.left - AXIS_LABEL_GAP;
  const timeY = plot.bottom + AXIS_LABEL_GAP + (fontSize + capHeight) / 2;
  return [
    ...valueTicks.map(({ y, label }): ChartText => ({
      x: valueX,
      y: y + capHeight / 2,
      label,
      anchor: 'end',
    })),
    ...timeTicks.map(({ labelX, label }): ChartText => ({ x: labelX, y: timeY, label, anchor: 'middle' })),
  ];
}
