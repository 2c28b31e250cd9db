import { useState } from 'react';

import { useRunExclusive } from '../components/useRunExclusive';
import type { ProductId } from '../services/billing';
import { useServices } from '../services/ServicesContext';
import { purchaseProduct, restorePurchase, type StoreOutcome } from './storeRequests';

type StoreAction = 'purchase' | 'restore';

/** Runs one purchase or restore at a time, and keeps the outcome of the last one. */
export function useStoreActions(onSuccess?: (outcome: StoreOutcome) => void) {
  const services = useServices();
  const [runningAction, setRunningAction] = useState<StoreAction | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const runExclusive = useRunExclusive();

  async function runAction(action: StoreAction, request: () => Promise<StoreOutcome>) {
    setRunningAction(action);
    setOutcome(null);
    const result = await request();
    setRunningAction(null);
    setOutcome(result);
    if (result === 'purchased' || result === 'restored') {
      services.haptics.playSuccess();
      onSuccess?.(result);
    }
  }

  return {
    runningAction,
    outcome,
    clearOutcome: () => setOutcome(null),
    startPurchase: (productId: ProductId) =>
      runExclusive(() => runAction('purchase', () => purchaseProduct(services, productId))),
    startRestore: () => runExclusive(() => runAction('restore', () => restorePurchase(services))),
  };
}
