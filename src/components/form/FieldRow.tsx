import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';

/** Places fields or buttons side by side in equal widths, and stacks them for large text. */
export function FieldRow({ children }: PropsWithChildren) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.map(children, (child) => child && <View style={!isLargeText && styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
