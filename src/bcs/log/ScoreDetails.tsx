import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../theme/tokens';
import { MAX_SCORE, MIN_SCORE } from '../score';
import { getScoreDescription } from '../scoreDescriptions';
import { Silhouettes } from '../silhouettes/Silhouettes';
import { Checkpoints } from './Checkpoints';

type Props = { score: number; onSelect(score: number): void };

/** The selected score drawn large with its description, and steppers to compare its neighbours. */
export function ScoreDetails({ score, onSelect }: Props) {
  const description = getScoreDescription(score);
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label="Thinner"
          backgroundColor="surfaceMuted"
          disabled={score === MIN_SCORE}
          onPress={() => onSelect(score - 1)}
        />
        <View style={styles.drawings}>
          <Silhouettes score={score} />
        </View>
        <IconButton
          icon="add"
          label="Heavier"
          backgroundColor="surfaceMuted"
          disabled={score === MAX_SCORE}
          onPress={() => onSelect(score + 1)}
        />
      </View>
      <View accessible role="heading" aria-live="polite">
        <AppText variant="heading" isCentered>
          {`${score} · ${description.label}`}
        </AppText>
      </View>
      <Checkpoints {...description} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xs },
  drawings: { flex: 1, maxWidth: 360 },
});
