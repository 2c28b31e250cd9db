import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useToday } from '../../services/useToday';
import { SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { formatShortDate } from '../../utils/dateFormat';
import type { BcsEntry } from '../bcsEntry';
import { MAX_SCORE } from '../score';
import { getScoreLabel } from '../scoreDescriptions';
import { Silhouettes } from '../silhouettes/Silhouettes';

/** Fits the longest date and label at the default text size. */
const TEXT_WIDTH = 144;

/** The latest or the selected score. Its height is constant, so the chart stays still under a finger. */
export function ScoreReadout({ entry, isLatest }: { entry: BcsEntry; isLatest: boolean }) {
  const date = formatShortDate(entry.date, useToday());
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View accessible style={!isLargeText && { width: TEXT_WIDTH * fontScale }}>
        <AppText variant="label" color="textMuted" numberOfLines={1}>
          {isLatest ? `Latest · ${date}` : date}
        </AppText>
        <View style={styles.score}>
          <AppText variant="metric" isNumeric>
            {entry.score}
          </AppText>
          <AppText variant="heading" color="textMuted">{`of ${MAX_SCORE}`}</AppText>
        </View>
        <AppText isStrong variant="label" numberOfLines={1}>
          {getScoreLabel(entry.score)}
        </AppText>
      </View>
      <View style={[styles.drawings, !isLargeText && styles.fill]}>
        <Silhouettes score={entry.score} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  column: { gap: SPACING.sm },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  drawings: { maxWidth: 280 },
  fill: { flex: 1 },
});
