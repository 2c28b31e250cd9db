import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SelectableChart } from '../../charts/SelectableChart';
import { usePointSelection } from '../../charts/usePointSelection';
import { useToday } from '../../services/useToday';
import { GUTTER, SPACING } from '../../theme/tokens';
import { formatFullDate } from '../../utils/dateFormat';
import type { BcsEntry } from '../bcsEntry';
import { describeScore } from '../scoreDescriptions';
import { buildScoreChartGeometry } from './geometry';
import { ScoreLegend, ScorePlot } from './ScorePlot';
import { ScoreReadout } from './ScoreReadout';

/** The chart and the readout of its selected score. New geometry resets the selection to the latest. */
export function ScoreOverview({ entries }: { entries: readonly BcsEntry[] }) {
  const today = useToday();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const geometry = useMemo(
    () => buildScoreChartGeometry({ entries, today, width: windowWidth - 2 * GUTTER, fontScale }),
    [entries, today, windowWidth, fontScale],
  );
  const { selectedIndex, selectIndex } = usePointSelection(geometry.points);

  const lastIndex = geometry.points.length - 1;
  const cursorIndex = selectedIndex ?? lastIndex;
  const cursor = geometry.points[cursorIndex];
  if (!cursor) return null;

  return (
    <View style={styles.overview}>
      <ScoreReadout entry={cursor.entry} isLatest={cursorIndex === lastIndex} />
      <SelectableChart
        label="Chart of body condition scores"
        points={geometry.points}
        cursorIndex={cursorIndex}
        cursorText={`${describeScore(cursor.entry.score)}, ${formatFullDate(cursor.entry.date)}`}
        onSelect={selectIndex}
      >
        <ScorePlot geometry={geometry} cursor={cursor} isSelected={cursorIndex !== lastIndex} />
      </SelectableChart>
      <ScoreLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
