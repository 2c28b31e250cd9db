import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { MealParams } from '../../foods/mealParams';
import { useIsFeatureAllowed } from '../../premium/useGates';
import { useRunGated } from '../../premium/useRunGated';
import { GUTTER, RADII, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useIsLargeText } from '../../theme/useIsLargeText';

type TileProps = { icon: IconName; label: string; isLocked?: boolean; onPress(): void };

function ActionTile({ icon, label, isLocked, onPress }: TileProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isLocked ? 'Needs Premium' : undefined}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.wideTile, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name={icon} color="primary" />
      <View style={styles.caption}>
        <AppText variant="control">{label}</AppText>
        {isLocked && <Icon name="lock-closed" size={12} color="textMuted" />}
      </View>
    </Touchable>
  );
}

/** The ways to choose a food other than searching. */
export function FoodActions({ mealParams }: { mealParams: MealParams }) {
  const isLargeText = useIsLargeText();
  const isScannerAllowed = useIsFeatureAllowed('scanner');
  const runGated = useRunGated('scanner');
  const openRoute = (pathname: string) => router.navigate({ pathname, params: mealParams });
  return (
    <View style={[styles.actions, !isLargeText && styles.row]}>
      <ActionTile
        icon="barcode-outline"
        label="Scan"
        isLocked={!isScannerAllowed}
        onPress={() => runGated(() => openRoute('/scanner'))}
      />
      <ActionTile
        icon="add-circle-outline"
        label="Add custom food"
        onPress={() => openRoute('/food-editor')}
      />
      <ActionTile icon="bookmark-outline" label="My foods" onPress={() => openRoute('/my-foods')} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  row: { flexDirection: 'row' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  wideTile: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
