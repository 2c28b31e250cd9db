import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RADII, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { PaywallReason } from './paywallReason';
import { listBenefits } from './paywallWording';
import { useUsableHeight } from './useUsableHeight';

/** Below this usable height, the details would push the plans out of view. */
const MIN_DETAILED_HEIGHT = 820;

export function BenefitList({ reason, isUnlocked }: { reason?: PaywallReason; isUnlocked?: boolean }) {
  const colors = useColors();
  const hasDetails = useUsableHeight() >= MIN_DETAILED_HEIGHT;
  const tileSize = hasDetails ? 36 : 26;
  return (
    <View style={{ gap: hasDetails ? SPACING.sm : SPACING.xs }}>
      {listBenefits(reason).map(({ icon, title, detail, isRequested }) => (
        <View key={title} accessible style={styles.row}>
          <View
            style={[
              styles.tile,
              {
                width: tileSize,
                height: tileSize,
                backgroundColor: isRequested ? colors.primary : colors.primaryTint,
              },
            ]}
          >
            <Icon
              name={icon}
              size={hasDetails ? 20 : 16}
              color={isRequested ? 'onPrimary' : 'onPrimaryTint'}
            />
          </View>
          <View style={styles.text}>
            <AppText isStrong>{title}</AppText>
            {hasDetails && (
              <AppText variant="label" color="textMuted">
                {detail}
              </AppText>
            )}
          </View>
          {isUnlocked && <Icon name="checkmark" size={20} color="primary" />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.field },
  text: { flex: 1 },
});
