import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useServices } from '../../services/ServicesContext';
import { getAmountHref, type MealParams } from '../mealParams';

/**
 * Returns a function that opens the amount step for a known `barcode`, and the food editor otherwise.
 * The camera repeats each reading, so only the first call counts until the screen regains focus.
 */
export function useOpenBarcode({ catId, date }: MealParams) {
  const { createFoodLookup, database, haptics } = useServices();
  const navigation = useNavigation();
  const isLockedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isLockedRef.current = false;
    }, []),
  );

  return async (barcode: string) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    haptics.playSuccess();
    // A failed lookup is treated as a miss, so that the owner can still log the meal.
    const food = await createFoodLookup(database)
      .byBarcode(barcode)
      .catch(() => null);
    if (!navigation.isFocused()) return;
    router.push(
      food
        ? getAmountHref(food.id, { catId, date })
        : { pathname: '/food-editor', params: { barcode, catId, date } },
    );
  };
}
