import { useCallback } from 'react';

import { useOfferUndo } from '../components/useOfferUndo';
import { useServices } from '../services/ServicesContext';
import { deleteBcsEntry, restoreBcsEntry } from './bcsCommands';
import type { BcsEntry } from './bcsEntry';

/** Returns a function that deletes `entry` and offers Undo. It rejects if the deletion fails. */
export function useDeleteBcsEntry() {
  const services = useServices();
  const offerUndo = useOfferUndo();
  return useCallback(
    async (entry: BcsEntry) => {
      const deletedEntry = await deleteBcsEntry(services, entry);
      if (deletedEntry) offerUndo('Score deleted', () => restoreBcsEntry(services, deletedEntry));
    },
    [services, offerUndo],
  );
}
