import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';

import { clampValue } from '../../charts/plot';
import { useToday } from '../../services/useToday';
import { GUTTER, SPACING } from '../../theme/tokens';
import { formatFullDate } from '../../utils/dateFormat';
import { ScrubArea } from '../../weight/chart/ScrubArea';
import type { BcsEntry } from '../bcsEntry';
import { describeScore } from '../scoreDescriptions';
import { buildScoreChartGeometry, type ScoreChartGeometry } from './geometry';
import { ScoreLegend, ScorePlot } from './ScorePlot';
import { ScoreReadout } from './ScoreReadout';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The chart and the readout of its selected score. New geometry resets the selection to the latest. */
export function ScoreOverview({ entries }: { entries: readonly BcsEntry[] }) {
  const today = useToday();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const geometry = useMemo(
    () => buildScoreChartGeometry({ entries, today, width: windowWidth - 2 * GUTTER, fontScale }),
    [entries, today, windowWidth, fontScale],
  );
  const [selection, setSelection] = useState<{ geometry: ScoreChartGeometry; index: number }>();
  const selectIndex = useCallback((index: number) => setSelection({ geometry, index }), [geometry]);

  const lastIndex = geometry.points.length - 1;
  const cursorIndex = selection?.geometry === geometry ? selection.index : lastIndex;
  const cursor = geometry.points[cursorIndex];
  if (!cursor) return null;

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectIndex(clampValue(cursorIndex + step, [0, lastIndex]));
  }

  return (
    <View style={styles.overview}>
      <ScoreReadout entry={cursor.entry} isLatest={cursorIndex === lastIndex} />
      <View
        accessible
        // iOS does not map role="slider" to the adjustable trait.
        accessibilityRole="adjustable"
        aria-label="Chart of body condition scores"
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={cursorIndex}
        aria-valuetext={`${describeScore(cursor.entry.score)}, ${formatFullDate(cursor.entry.date)}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepSelection}
      >
        <ScorePlot geometry={geometry} cursor={cursor} isSelected={cursorIndex !== lastIndex} />
        <ScrubArea points={geometry.points} onSelect={selectIndex} />
      </View>
      <ScoreLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
