import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Cat } from '../../cats/cat';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import type { Reader } from '../../database/statements';
import { useQuery } from '../../database/useQuery';
import type { MealParams } from '../../foods/mealParams';
import { SPACING } from '../../theme/tokens';
import { FoodActions } from './FoodActions';
import { FoodRow } from './FoodRow';
import { listRecentFoods } from './foodSuggestions';
import { TypicalFoods } from './TypicalFoods';

/** What Log meal shows before any typing. */
export function RecentFoods({ cat, mealParams }: { cat: Cat; mealParams: MealParams }) {
  const state = useQuery(useCallback((reader: Reader) => listRecentFoods(reader, cat.id), [cat.id]));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <FoodActions mealParams={mealParams} />
      <QueryView state={state} blockHeights={[26, 48, 48, 48]}>
        {(recentFoods) =>
          recentFoods.length > 0 ? (
            <>
              <SectionHeader title="Recent" />
              {recentFoods.map(({ food, lastGrams }) => (
                <FoodRow key={food.id} food={food} lastGrams={lastGrams} mealParams={mealParams} />
              ))}
            </>
          ) : (
            <>
              <EmptyState
                isCompact
                illustration="meals"
                title={`What does ${cat.name} eat?`}
                message="Search by brand or flavour. Foods that you log will be here next time."
              />
              <TypicalFoods mealParams={mealParams} />
            </>
          )
        }
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
