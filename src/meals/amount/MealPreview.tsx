import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RADII, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { calculateBalance } from '../calorieBalance';
import { formatKcal } from '../mealText';

const OTHER_MEALS_OPACITY = 0.4;

/** The day without the meal that is being entered. */
export type DayBudget = { otherMealsKcal: number; kcalTarget: number; isToday: boolean };

/** The calories of the typed amount, and the day's balance with it. `budget` is null until it has loaded. */
export function MealPreview({ kcal, budget }: { kcal: number; budget: DayBudget | null }) {
  const colors = useColors();
  const { otherMealsKcal = 0, kcalTarget = 0 } = budget ?? {};
  const balance = budget && calculateBalance(otherMealsKcal + kcal, kcalTarget, budget.isToday);
  const color = balance?.status === 'over' ? 'accent' : 'primary';
  const backgroundColor = colors[color];

  return (
    <View accessible aria-live="polite" style={styles.preview}>
      <View style={styles.figures}>
        <AppText isNumeric variant="heading" color={color}>
          {formatKcal(kcal)}
        </AppText>
        {balance && (
          <AppText variant="control" color="textMuted">
            {`${balance.kcalDifference} ${balance.differenceLabel}${kcal > 0 ? ' after this' : ''}`}
          </AppText>
        )}
      </View>
      <View style={[styles.bar, { backgroundColor: colors.divider }]}>
        {budget && (
          <>
            <View style={{ flexGrow: otherMealsKcal, backgroundColor, opacity: OTHER_MEALS_OPACITY }} />
            <View style={{ flexGrow: kcal, backgroundColor }} />
            <View style={{ flexGrow: Math.max(0, kcalTarget - otherMealsKcal - kcal) }} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  bar: { height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.pill },
});
