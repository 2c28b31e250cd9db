import { createLinearScale, type Interval, type Scale } from '../../charts/plot';
import { listRoundValues, type ValueTick } from '../../charts/valueAxis';
import { convertFromKg, formatWeightValue, type WeightUnit } from '../../utils/units';

/** The axis spans at least this much, so that scale noise does not look like a large change. */
const MIN_SPAN_RATIO = 0.05;
const MIN_SPAN_IN_UNIT = 0.3;
const PADDING_RATIO = 0.08;
/** Weights are displayed to one decimal, so a finer step would repeat labels. */
const MIN_TICK_STEP = 0.1;
/** A target that would leave the data less than this share of the plot is pinned to an edge. */
const MIN_DATA_SHARE = 0.25;
/** Room for the axis break between a pinned target line and the data, besides the line's label. */
const BREAK_HEIGHT = 14;
const PINNED_LINE_INSET = 6;

type WeightAxisInput = {
  extentKg: Interval;
  targetWeightKg: number | null;
  unit: WeightUnit;
  top: number;
  bottom: number;
  fontSize: number;
};

type WeightAxis = {
  /** Maps kilograms to y. */
  scale: Scale;
  ticks: ValueTick[];
  targetY: number | null;
  /** Where the axis is interrupted, if the target is pinned. */
  breakY: number | null;
};

function widenToMinSpan([min, max]: Interval, unit: WeightUnit): Interval {
  const center = (min + max) / 2;
  const span = Math.max(max - min, center * MIN_SPAN_RATIO, MIN_SPAN_IN_UNIT / convertFromKg(1, unit));
  return [center - span / 2, center + span / 2];
}

/** Adds a margin, which stops short of zero. */
function padDomain([min, max]: Interval): Interval {
  const padding = (max - min) * PADDING_RATIO;
  return [Math.max(min - padding, min / 2), max + padding];
}

function buildScaleAndTicks([minKg, maxKg]: Interval, { unit, top, bottom, fontSize }: WeightAxisInput) {
  const domain = [convertFromKg(minKg, unit), convertFromKg(maxKg, unit)] as const;
  const unitScale = createLinearScale(domain, [bottom, top]);
  const values = listRoundValues({ domain, height: bottom - top, fontSize, minStep: MIN_TICK_STEP });
  return {
    scale: createLinearScale([minKg, maxKg], [bottom, top]),
    ticks: values.map((value) => ({ y: unitScale(value), label: value.toFixed(1) })),
  };
}

function buildBrokenAxis(dataKg: Interval, targetWeightKg: number, input: WeightAxisInput): WeightAxis {
  const { top, bottom, fontSize, unit } = input;
  const isTargetBelow = targetWeightKg < dataKg[0];
  const targetY = isTargetBelow ? bottom - PINNED_LINE_INSET : top;
  const stripHeight = fontSize + BREAK_HEIGHT;
  const dataEdgeY = isTargetBelow ? targetY - stripHeight : targetY + stripHeight;
  const dataBounds = isTargetBelow ? { bottom: dataEdgeY } : { top: dataEdgeY };
  const { scale, ticks } = buildScaleAndTicks(padDomain(dataKg), { ...input, ...dataBounds });
  const targetTick = { y: targetY, label: formatWeightValue(targetWeightKg, unit) };
  return {
    scale,
    ticks: isTargetBelow ? [targetTick, ...ticks] : [...ticks, targetTick],
    targetY,
    breakY: (targetY + dataEdgeY) / 2,
  };
}

/** Fits the y axis to the data and the target, with round ticks in `unit`, in ascending order. */
export function buildWeightAxis(input: WeightAxisInput): WeightAxis {
  const { extentKg, targetWeightKg, unit } = input;
  const dataKg = widenToMinSpan(extentKg, unit);
  if (targetWeightKg === null) {
    return { ...buildScaleAndTicks(padDomain(dataKg), input), targetY: null, breakY: null };
  }
  const domainKg = padDomain([Math.min(dataKg[0], targetWeightKg), Math.max(dataKg[1], targetWeightKg)]);
  const dataShare = (dataKg[1] - dataKg[0]) / (domainKg[1] - domainKg[0]);
  if (dataShare < MIN_DATA_SHARE) return buildBrokenAxis(dataKg, targetWeightKg, input);
  const { scale, ticks } = buildScaleAndTicks(domainKg, input);
  return { scale, ticks, targetY: scale(targetWeightKg), breakY: null };
}
