import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Cat } from '../../cats/cat';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useIsCatEditable } from '../../premium/useGates';
import { useWeightUnit } from '../../settings/useWeightUnit';
import { MAX_FONT_SCALES, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { formatWeightValue } from '../../utils/units';
import type { Readout } from './chartText';

const ADD_BUTTON_SIZE = 52;

type Props = { cat: Cat; readout: Readout; onClear?: () => void };

/** The latest or the selected weigh-in. Its height is constant, so the chart stays still under a finger. */
export function ChartReadout({ cat, readout, onClear }: Props) {
  const unit = useWeightUnit();
  const isEditable = useIsCatEditable(cat);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.label);
  const detailLineCount = useIsLargeText() ? 2 : 1;
  return (
    <View>
      <AppText variant="label" color="textMuted" numberOfLines={1}>
        {readout.caption}
      </AppText>
      <View style={styles.row}>
        <View accessible style={styles.weight}>
          <AppText variant="metric" isNumeric>
            {formatWeightValue(readout.weightKg, unit)}
          </AppText>
          <AppText variant="heading" color="textMuted">
            {unit}
          </AppText>
        </View>
        {onClear && (
          <IconButton icon="close" label="Back to the latest weigh-in" color="textMuted" onPress={onClear} />
        )}
        {isEditable && (
          <IconButton
            icon="add"
            label="Log weight"
            color="onPrimary"
            backgroundColor="primary"
            style={styles.addButton}
            onPress={() => router.navigate('/log-weight')}
          />
        )}
      </View>
      <AppText
        variant="label"
        color="textMuted"
        numberOfLines={detailLineCount}
        style={{ minHeight: detailLineCount * TYPOGRAPHY.label.lineHeight * fontScale }}
      >
        {readout.detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  weight: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  addButton: { width: ADD_BUTTON_SIZE, height: ADD_BUTTON_SIZE },
});
