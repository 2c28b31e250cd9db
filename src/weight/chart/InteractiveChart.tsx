import type { ReactNode } from 'react';

import type { Cat } from '../../cats/cat';
import { SelectableChart } from '../../charts/SelectableChart';
import { findFirstIndex } from '../../charts/series';
import { usePointSelection } from '../../charts/usePointSelection';
import { useToday } from '../../services/useToday';
import { useWeightUnit } from '../../settings/useWeightUnit';
import type { WeightHistory } from '../weightHistory';
import { ChartCursor } from './ChartCursor';
import { ChartReadout } from './ChartReadout';
import { buildLatestReadout, buildPointReadout, describeReadout } from './chartText';
import type { WeightChartGeometry } from './geometry';
import { classifyPace } from './summary';
import { describePace } from './summaryText';

type Props = {
  cat: Cat;
  history: WeightHistory;
  chart: { geometry: WeightChartGeometry; description: string } | null;
  /** `rangeControl` and `plot` are the parent's elements, so React skips them when only the selection changes. */
  rangeControl: ReactNode;
  plot: ReactNode;
};

/** Holds the selected weigh-in and shows it in the readout and the cursor. New geometry clears it. */
export function InteractiveChart({ cat, history, chart, rangeControl, plot }: Props) {
  const { readings, trend } = history;
  const unit = useWeightUnit();
  const today = useToday();
  const geometry = chart?.geometry;
  const { selectedIndex, selectIndex, clearSelection } = usePointSelection(geometry?.points);
  const points = geometry?.points ?? [];
  const cursorIndex = selectedIndex ?? points.length - 1;
  const point = points[cursorIndex];

  function buildReadout() {
    if (!point || selectedIndex === null) {
      return buildLatestReadout(readings.at(-1)!, describePace(classifyPace(trend, today)), today);
    }
    const entry = readings[findFirstIndex(readings, ({ date }) => date >= point.date)];
    return buildPointReadout({ ...point, note: entry?.note ?? null }, { unit, today });
  }

  const readout = buildReadout();
  return (
    <>
      <ChartReadout
        cat={cat}
        readout={readout}
        onClear={selectedIndex === null ? undefined : clearSelection}
      />
      {rangeControl}
      {chart && point && (
        <SelectableChart
          label={chart.description}
          points={points}
          cursorIndex={cursorIndex}
          cursorText={describeReadout(readout, unit)}
          onSelect={selectIndex}
        >
          {plot}
          <ChartCursor point={point} plot={chart.geometry.plot} isSelected={selectedIndex !== null} />
        </SelectableChart>
      )}
    </>
  );
}
