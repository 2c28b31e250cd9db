import { useCallback, useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import type { Cat } from '../../cats/cat';
import { clampValue } from '../../charts/plot';
import { findFirstIndex } from '../../charts/series';
import { useToday } from '../../services/useToday';
import { useWeightUnit } from '../../settings/useWeightUnit';
import type { WeightHistory } from '../weightHistory';
import { ChartCursor } from './ChartCursor';
import { ChartReadout } from './ChartReadout';
import { buildLatestReadout, buildPointReadout, describeReadout } from './chartText';
import type { WeightChartGeometry } from './geometry';
import { ScrubArea } from './ScrubArea';
import { classifyPace } from './summary';
import { describePace } from './summaryText';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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
  const [selection, setSelection] = useState<{ geometry: typeof geometry; index: number } | null>(null);
  const selectIndex = useCallback((index: number) => setSelection({ geometry, index }), [geometry]);

  const selectedIndex = selection && selection.geometry === geometry ? selection.index : null;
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

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectIndex(clampValue(cursorIndex + step, [0, points.length - 1]));
  }

  const readout = buildReadout();
  return (
    <>
      <ChartReadout
        cat={cat}
        readout={readout}
        onClear={selectedIndex === null ? undefined : () => setSelection(null)}
      />
      {rangeControl}
      {chart && point && (
        <View
          accessible
          // iOS does not map role="slider" to the adjustable trait.
          accessibilityRole="adjustable"
          aria-label={chart.description}
          aria-valuemin={0}
          aria-valuemax={points.length - 1}
          aria-valuenow={cursorIndex}
          aria-valuetext={describeReadout(readout, unit)}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={stepSelection}
        >
          {plot}
          <ChartCursor point={point} plot={chart.geometry.plot} isSelected={selectedIndex !== null} />
          <ScrubArea points={points} onSelect={selectIndex} />
        </View>
      )}
    </>
  );
}
