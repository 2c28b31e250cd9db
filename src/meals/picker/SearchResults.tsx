import { router } from 'expo-router';
import { useCallback } from 'react';
import { FlatList } from 'react-native';

import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import type { Reader } from '../../database/statements';
import { useQuery } from '../../database/useQuery';
import { searchFoods } from '../../foods/foodRepository';
import type { MealParams } from '../../foods/mealParams';
import { FoodRow } from './FoodRow';
import { TypicalFoods } from './TypicalFoods';

/** Shows the matches for the current `text` only, because `useQuery` drops the result of an earlier query. */
export function SearchResults({ text, mealParams }: { text: string; mealParams: MealParams }) {
  const state = useQuery(useCallback((reader: Reader) => searchFoods(reader, text), [text]));
  const openFoodEditor = () =>
    router.navigate({ pathname: '/food-editor', params: { ...mealParams, name: text } });

  const noMatches = (
    <>
      <EmptyState
        isCompact
        illustration="search"
        title="No foods match"
        message="Try fewer words, or add the food from its label."
        action={{ label: 'Add custom food', onPress: openFoodEditor }}
      />
      <TypicalFoods mealParams={mealParams} />
    </>
  );
  const addFoodRow = (
    <>
      <Divider />
      <ListRow icon="add-circle-outline" title="Not here? Add a custom food" onPress={openFoodEditor} />
    </>
  );

  return (
    <QueryView state={state} blockHeights={[48, 48, 48]}>
      {(foods) => (
        <FlatList
          data={foods}
          renderItem={({ item }) => <FoodRow food={item} mealParams={mealParams} />}
          ListFooterComponent={foods.length > 0 ? addFoodRow : noMatches}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </QueryView>
  );
}
