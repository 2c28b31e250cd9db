import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Product, ProductId } from '../../services/billing';
import { RADII, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { calculateYearlySavingPercent, formatPlanPrice, PLAN_LABELS } from './paywallWording';

export const PLAN_HEIGHT = 54;

type Props = {
  products: readonly Product[];
  selectedId: ProductId;
  isDisabled: boolean;
  onSelect(productId: ProductId): void;
};

export function PlanPicker({ products, selectedId, isDisabled, onSelect }: Props) {
  const colors = useColors();
  const savingPercent = calculateYearlySavingPercent(products);
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {products.map((product) => {
        const { name, period } = PLAN_LABELS[product.id];
        const isSelected = product.id === selectedId;
        const saving = product.id === 'yearly' && savingPercent !== null ? `Save ${savingPercent}%` : null;
        return (
          <Touchable
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            aria-label={[name, formatPlanPrice(product), saving].filter(Boolean).join(', ')}
            disabled={isDisabled && !isSelected}
            onPress={() => onSelect(product.id)}
            style={[
              styles.plan,
              isSelected
                ? { borderColor: colors.primary, backgroundColor: colors.header }
                : { borderColor: colors.divider, backgroundColor: colors.surface },
            ]}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? 'primary' : 'outline'}
            />
            <View style={styles.texts}>
              <AppText isStrong>{name}</AppText>
              <AppText variant="label" color="textMuted">
                <AppText isStrong>{product.displayPrice}</AppText> {period}
              </AppText>
            </View>
            {saving && (
              <View style={[styles.badge, { backgroundColor: colors.accent }]}>
                <AppText variant="control" color="background">
                  {saving}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingTop: SPACING.xs },
  plan: {
    minHeight: PLAN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.button,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  badge: {
    position: 'absolute',
    top: -11,
    right: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.pill,
  },
});
