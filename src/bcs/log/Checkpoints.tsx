import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';

type Props = { ribs: string; fromAbove: string; fromSide: string };

/** One line for each of the three checks. */
export function Checkpoints({ ribs, fromAbove, fromSide }: Props) {
  const isLargeText = useIsLargeText();
  const textByTitle = { Ribs: ribs, 'From above': fromAbove, 'From the side': fromSide };
  return (
    <View style={styles.list}>
      {Object.entries(textByTitle).map(([title, text]) => (
        <View key={title} accessible style={!isLargeText && styles.row}>
          <AppText isStrong variant="label" style={!isLargeText && styles.title}>
            {title}
          </AppText>
          <AppText variant="label" color="textMuted" style={!isLargeText && styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  title: { width: 96 },
  text: { flex: 1 },
});
