import { router } from 'expo-router';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import type { Food } from '../../foods/food';
import { getAmountHref, type MealParams } from '../../foods/mealParams';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { calculateKcal } from '../meal';
import { describeBrandAndType, describeFood, formatGrams, formatKcal } from '../mealText';

function LastAmount({ food, grams }: { food: Food; grams: number }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.amount}>
      <AppText isStrong isNumeric>
        {formatGrams(grams)}
      </AppText>
      <AppText isNumeric variant="label" color="textMuted">
        {food.isEstimate ? 'about ' : ''}
        {formatKcal(calculateKcal(grams, food.kcalPer100g))}
      </AppText>
    </View>
  );
}

type Props = { food: Food; mealParams: MealParams; lastGrams?: number };

/** Opens the amount step. With `lastGrams`, it shows that amount instead of the density. */
export function FoodRow({ food, mealParams, lastGrams }: Props) {
  function openAmountStep() {
    Keyboard.dismiss();
    router.navigate(getAmountHref(food.id, mealParams));
  }
  return (
    <ListRow
      title={food.name}
      subtitle={lastGrams ? describeBrandAndType(food) : describeFood(food)}
      value={lastGrams && <LastAmount food={food} grams={lastGrams} />}
      hasChevron
      onPress={openAmountStep}
    />
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end' } });
