import { SectionHeader } from '../../components/SectionHeader';
import { useQuery } from '../../database/useQuery';
import type { MealParams } from '../../foods/mealParams';
import { FoodRow } from './FoodRow';
import { listTypicalFoods } from './foodSuggestions';

/** A fallback for an owner who cannot find the food and does not have its label. */
export function TypicalFoods({ mealParams }: { mealParams: MealParams }) {
  const state = useQuery(listTypicalFoods);
  if (state.status !== 'ready') return null;
  return (
    <>
      <SectionHeader title="No label at hand?" />
      {state.data.map((food) => (
        <FoodRow key={food.id} food={food} mealParams={mealParams} />
      ))}
    </>
  );
}
