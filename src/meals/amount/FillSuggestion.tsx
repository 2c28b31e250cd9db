import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { Food } from '../../foods/food';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { isValidGrams, MIN_GRAMS } from '../meal';
import { formatGrams } from '../mealText';
import { MAX_TREAT_PERCENT } from '../treatShare';
import type { DayBudget } from './MealPreview';
import { calculateGramsToFill } from './portions';

function describeFill(grams: number, isTreat: boolean, isToday: boolean): string {
  const targetName = isToday ? 'today’s target' : 'that day’s target';
  if (grams < MIN_GRAMS) return `Other meals already fill ${targetName}.`;
  const ending = isTreat ? `, but treats are best kept to ${MAX_TREAT_PERCENT}% of it.` : '.';
  return `${formatGrams(grams)} would fill the rest of ${targetName}${ending}`;
}

type Props = { food: Food; budget: DayBudget; onUse(grams: number): void };

/** Says how much of `food` would fill the rest of the target. It never offers to fill a day with treats. */
export function FillSuggestion({ food, budget, onUse }: Props) {
  const colors = useColors();
  const grams = calculateGramsToFill(budget.kcalTarget - budget.otherMealsKcal, food.kcalPer100g);
  const isTreat = food.type === 'treat';
  return (
    <View style={[styles.suggestion, { backgroundColor: colors.primaryTint }]}>
      <AppText variant="label" color="onPrimaryTint" style={styles.text}>
        {describeFill(grams, isTreat, budget.isToday)}
      </AppText>
      {!isTreat && isValidGrams(grams) && (
        <Button
          variant="text"
          color="onPrimaryTint"
          label="Use"
          aria-label={`Use ${formatGrams(grams)}`}
          onPress={() => onUse(grams)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.field,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
});
