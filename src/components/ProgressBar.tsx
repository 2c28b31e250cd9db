import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText isCentered isNumeric variant="label" color="textMuted">
        {label} {percent}%
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 52, justifyContent: 'center', gap: SPACING.sm },
  track: { height: 8, borderRadius: RADII.pill },
});
