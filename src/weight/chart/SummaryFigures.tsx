import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GUTTER, SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import type { SummaryFigure } from './summaryText';

/** The figures under the chart, in two columns, or in one with large text. */
export function SummaryFigures({ figures }: { figures: readonly SummaryFigure[] }) {
  const width = useIsLargeText() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, isKnown }) => (
        <View key={label} accessible style={{ width }}>
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
          <AppText variant={isKnown ? 'heading' : 'body'} isNumeric style={!isKnown && styles.explanation}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  // Puts the smaller text on the baseline of the figure beside it.
  explanation: { paddingTop: 3, paddingBottom: 1 },
});
