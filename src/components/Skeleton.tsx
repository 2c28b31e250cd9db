import { StyleSheet, View } from 'react-native';

import { GUTTER, RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';

/** A loading placeholder with one block for each of `blockHeights`. */
export function Skeleton({ blockHeights = [120, 48, 48] }: { blockHeights?: readonly number[] }) {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor: colors.surfaceMuted }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, padding: GUTTER },
  block: { borderRadius: RADII.field },
});
