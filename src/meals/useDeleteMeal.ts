import { useOfferUndo } from '../components/useOfferUndo';
import { useServices } from '../services/ServicesContext';
import type { Meal } from './meal';
import { deleteMeal, restoreMeal } from './mealCommands';

/** Returns a function that deletes `meal` and offers Undo. It rejects if the deletion fails. */
export function useDeleteMeal() {
  const services = useServices();
  const offerUndo = useOfferUndo();
  return async (meal: Meal) => {
    await deleteMeal(services, meal);
    offerUndo('Meal deleted', () => restoreMeal(services, meal));
  };
}
