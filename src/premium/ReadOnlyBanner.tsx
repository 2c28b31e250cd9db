import { StyleSheet, View } from 'react-native';

import type { Cat } from '../cats/cat';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { GUTTER, RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { useIsLargeText } from '../theme/useIsLargeText';
import { describeReadOnlyCat } from './gates';
import { useIsCatEditable } from './useGates';
import { useUpgradeAction } from './useUpgradeAction';

/** A notice under the header of a read-only cat. It does not scroll, so large text gets a shorter message. */
export function ReadOnlyBanner({ cat }: { cat: Cat }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isEditable = useIsCatEditable(cat);
  const { label, onPress } = useUpgradeAction('readOnlyCat');
  if (isEditable) return null;

  const message = describeReadOnlyCat(cat);
  return (
    <View style={[styles.frame, { backgroundColor: colors.header }]}>
      <Touchable
        aria-label={`${message} ${label}`}
        onPress={onPress}
        style={[styles.banner, { backgroundColor: colors.warningTint }]}
      >
        <Icon name="lock-closed-outline" size={20} color="warning" />
        <View style={styles.texts}>
          <AppText variant="label" color="warning">
            {isLargeText ? 'Read-only' : message}
          </AppText>
          <AppText variant="control" color="warning">
            {label}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="warning" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.field,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: 2 },
});
