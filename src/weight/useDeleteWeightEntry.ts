import { useCallback } from 'react';

import { useOfferUndo } from '../components/useOfferUndo';
import { useServices } from '../services/ServicesContext';
import { deleteWeightEntry, insertWeightEntry } from './weightCommands';
import type { WeightEntry } from './weightEntry';

/** Returns a function that deletes `entry` and offers Undo. It rejects if the deletion fails. */
export function useDeleteWeightEntry() {
  const services = useServices();
  const offerUndo = useOfferUndo();
  return useCallback(
    async (entry: WeightEntry) => {
      await deleteWeightEntry(services, entry);
      offerUndo('Weigh-in deleted', () => insertWeightEntry(services, entry));
    },
    [services, offerUndo],
  );
}
