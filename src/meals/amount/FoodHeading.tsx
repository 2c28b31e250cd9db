import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { Food } from '../../foods/food';
import type { MealParams } from '../../foods/mealParams';
import { SPACING } from '../../theme/tokens';
import { describeFood } from '../mealText';

/** Names the food. With `mealParams`, a built-in food can be replaced by a corrected copy. */
export function FoodHeading({ food, mealParams }: { food: Food; mealParams: MealParams | null }) {
  const openCopyEditor = () =>
    router.replace({ pathname: '/food-editor', params: { copyOf: food.id, ...mealParams } });
  return (
    <View>
      <AppText role="heading" variant="heading">
        {food.name}
      </AppText>
      <AppText variant="label" color="textMuted">
        {describeFood(food)}
      </AppText>
      {mealParams && food.source === 'builtin' && (
        <Button
          variant="text"
          icon="create-outline"
          label="My label differs"
          onPress={openCopyEditor}
          style={styles.copyButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ copyButton: { alignSelf: 'flex-start', marginBottom: -SPACING.md } });
