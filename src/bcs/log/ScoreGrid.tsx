import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { SCORES } from '../score';
import { describeScore, getScoreLabel } from '../scoreDescriptions';
import { Silhouettes } from '../silhouettes/Silhouettes';

type Props = { selectedScore: number | null; onSelect(score: number): void };

/** All nine scores with both views, as one radio group. */
export function ScoreGrid({ selectedScore, onSelect }: Props) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label="Body condition score" style={styles.grid}>
      {SCORES.map((score) => {
        const isSelected = score === selectedScore;
        const textColor = isSelected ? 'onPrimaryTint' : 'text';
        return (
          <Touchable
            key={score}
            role="radio"
            aria-checked={isSelected}
            aria-label={describeScore(score)}
            onPress={() => onSelect(score)}
            style={[styles.cell, isLargeText && styles.wideCell]}
          >
            <View
              style={[
                styles.tile,
                isSelected
                  ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
                  : { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
              ]}
            >
              <Silhouettes score={score} />
              <AppText isCentered variant="control" color={textColor}>
                {getScoreLabel(score)}
              </AppText>
              <AppText isCentered isNumeric variant="control" color={textColor} style={styles.number}>
                {score}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const CELL_PADDING = 3;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  wideCell: { width: '50%' },
  tile: { flexGrow: 1, gap: 2, padding: SPACING.xs, borderRadius: RADII.field, borderWidth: 2 },
  // The number sits in the free space above the cat's back.
  number: { position: 'absolute', top: SPACING.xs, left: 0, right: '16%' },
});
