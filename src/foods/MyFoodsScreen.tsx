import { router, useLocalSearchParams } from 'expo-router';
import { FlatList } from 'react-native';

import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { EmptyState } from '../components/EmptyState';
import { QueryView } from '../components/QueryView';
import { Sheet } from '../components/Sheet';
import { SwipeableRow } from '../components/SwipeableRow';
import { useQuery } from '../database/useQuery';
import { describeFood } from '../meals/mealText';
import type { Food } from './food';
import { listOwnerFoods } from './foodRepository';
import { getAmountHref, type MealParams } from './mealParams';
import { useDeleteFood } from './useDeleteFood';

function OwnerFoodRow({ food, mealParams }: { food: Food; mealParams: MealParams }) {
  const deleteFood = useDeleteFood();
  return (
    <SwipeableRow
      title={food.name}
      subtitle={describeFood(food)}
      hasChevron={!mealParams.catId}
      action={
        mealParams.catId && (
          <Button
            variant="text"
            icon="add"
            label="Log"
            aria-label={`Log ${food.name}`}
            onPress={() => router.navigate(getAmountHref(food.id, mealParams))}
          />
        )
      }
      onPress={() => router.navigate({ pathname: '/food-editor', params: { foodId: food.id } })}
      deleteLabel={`Delete ${food.name}`}
      onDelete={() => deleteFood(food)}
    />
  );
}

export function MyFoodsScreen() {
  const mealParams = useLocalSearchParams<MealParams>();
  const state = useQuery(listOwnerFoods);
  const hasFoods = state.status === 'ready' && state.data.length > 0;
  return (
    <Sheet
      title="My foods"
      subtitle={hasFoods ? 'Tap a food to edit it' : undefined}
      layout={hasFoods ? 'fixed' : 'rows'}
      footer={<Button icon="add" label="Add custom food" onPress={() => router.navigate('/food-editor')} />}
    >
      <QueryView state={state}>
        {(foods) =>
          hasFoods ? (
            <FlatList
              data={foods}
              ItemSeparatorComponent={Divider}
              renderItem={({ item }) => <OwnerFoodRow food={item} mealParams={mealParams} />}
            />
          ) : (
            <EmptyState
              illustration="meals"
              title="No foods of your own yet"
              message="Can’t find a food? Add it once from its label, and it will show up in search for every cat."
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
