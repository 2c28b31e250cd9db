import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RADII, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { PaywallReason } from './paywallReason';
import { listBenefits } from './paywallWording';

const ICON_TILE_SIZE = 36;

export function BenefitList({ reason, isUnlocked }: { reason?: PaywallReason; isUnlocked?: boolean }) {
  const colors = useColors();
  return (
    <View style={styles.list}>
      {listBenefits(reason).map(({ icon, title, detail, isRequested }) => (
        <View key={title} accessible style={styles.row}>
          <View style={[styles.tile, { backgroundColor: isRequested ? colors.primary : colors.primaryTint }]}>
            <Icon name={icon} size={20} color={isRequested ? 'onPrimary' : 'onPrimaryTint'} />
          </View>
          <View style={styles.text}>
            <AppText isStrong>{title}</AppText>
            <AppText variant="label" color="textMuted">
              {detail}
            </AppText>
          </View>
          {isUnlocked && <Icon name="checkmark" size={20} color="primary" />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  text: { flex: 1 },
});
