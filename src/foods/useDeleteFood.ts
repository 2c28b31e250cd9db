import { useOfferUndo } from '../components/useOfferUndo';
import { useServices } from '../services/ServicesContext';
import type { Food } from './food';
import { deleteFood, storeFood } from './foodCommands';

/** Returns a function that deletes `food` and offers Undo. It rejects if the deletion fails. */
export function useDeleteFood() {
  const services = useServices();
  const offerUndo = useOfferUndo();
  return async (food: Food) => {
    await deleteFood(services, food.id);
    offerUndo('Food deleted. Logged meals are kept.', () => storeFood(services, food));
  };
}
