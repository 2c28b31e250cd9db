import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { closeScreen } from '../../components/closeScreen';
import { RecordLoader } from '../../components/RecordLoader';
import type { Reader } from '../../database/statements';
import { getFood } from '../foodRepository';
import { getAmountHref, type MealParams } from '../mealParams';
import { EDITOR_TITLES, FoodEditor } from './FoodEditor';

type Params = MealParams & { foodId?: string; copyOf?: string; name?: string; barcode?: string };

/** Edits the owner's visible food in place, and copies any other food. */
function StoredFoodEditor({ id, onSaved }: { id: string; onSaved(foodId: string): void }) {
  const query = useCallback((reader: Reader) => getFood(reader, id), [id]);
  return (
    <RecordLoader title={EDITOR_TITLES.edit} recordName="food" query={query}>
      {(food) => (
        <FoodEditor
          mode={food.source === 'builtin' || food.hidden ? 'copy' : 'edit'}
          food={food}
          onSaved={onSaved}
        />
      )}
    </RecordLoader>
  );
}

/** Opens `foodId` or `copyOf`, or creates a food from `name` or a scanned `barcode`. */
export function FoodEditorScreen() {
  const { foodId, copyOf, name, barcode, ...mealParams } = useLocalSearchParams<Params>();
  const isLoggingMeal = !!(mealParams.catId ?? copyOf ?? barcode);
  const onSaved = (savedId: string) =>
    isLoggingMeal ? router.replace(getAmountHref(savedId, mealParams)) : closeScreen();

  const storedId = foodId ?? copyOf;
  if (storedId) return <StoredFoodEditor id={storedId} onSaved={onSaved} />;
  return <FoodEditor mode={barcode ? 'scanned' : 'create'} food={{ name, barcode }} onSaved={onSaved} />;
}
