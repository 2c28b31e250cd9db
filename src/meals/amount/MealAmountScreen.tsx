import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import type { Cat } from '../../cats/cat';
import { EditableCatGate } from '../../cats/EditableCatGate';
import { RecordLoader } from '../../components/RecordLoader';
import type { Reader } from '../../database/statements';
import type { MealParams } from '../../foods/mealParams';
import { loadNewDraft, loadStoredDraft } from './mealDraft';
import { EDIT_TITLE, LOG_TITLE, MealEditor } from './MealEditor';

function StoredMealEditor({ mealId }: { mealId: string }) {
  const query = useCallback((reader: Reader) => loadStoredDraft(reader, mealId), [mealId]);
  return (
    <RecordLoader title={EDIT_TITLE} recordName="meal" query={query}>
      {(draft) => (
        <EditableCatGate title={EDIT_TITLE} catId={draft.meal.catId}>
          {(cat) => <MealEditor cat={cat} draft={draft} />}
        </EditableCatGate>
      )}
    </RecordLoader>
  );
}

function NewMealEditor({ cat, foodId, dateParam }: { cat: Cat; foodId: string; dateParam?: string }) {
  const query = useCallback((reader: Reader) => loadNewDraft(reader, cat.id, foodId), [cat.id, foodId]);
  return (
    <RecordLoader title={LOG_TITLE} recordName="food" query={query}>
      {(draft) => <MealEditor cat={cat} draft={draft} dateParam={dateParam} />}
    </RecordLoader>
  );
}

/** Edits `mealId`, or logs `foodId` for `catId` or the selected cat, on `date` or today. */
export function MealAmountScreen() {
  const {
    mealId,
    foodId = '',
    catId,
    date,
  } = useLocalSearchParams<MealParams & { mealId?: string; foodId?: string }>();
  if (mealId) return <StoredMealEditor mealId={mealId} />;
  return (
    <EditableCatGate title={LOG_TITLE} catId={catId}>
      {(cat) => <NewMealEditor cat={cat} foodId={foodId} dateParam={date} />}
    </EditableCatGate>
  );
}
