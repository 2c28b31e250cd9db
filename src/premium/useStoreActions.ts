import { useRef, useState } from 'react';

import type { ProductId } from '../services/billing';
import { useServices } from '../services/ServicesContext';
import { purchaseProduct, restorePurchase, type StoreOutcome } from './storeRequests';

type StoreAction = 'purchase' | 'restore';

/** Runs one purchase or restore at a time, and keeps the outcome of the last one. */
export function useStoreActions(onSuccess?: (outcome: StoreOutcome) => void) {
  const services = useServices();
  const [runningAction, setRunningAction] = useState<StoreAction | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  // A second tap can arrive before `runningAction` has rendered.
  const isLockedRef = useRef(false);

  async function runAction(action: StoreAction, request: () => Promise<StoreOutcome>) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setRunningAction(action);
    setOutcome(null);
    const result = await request();
    isLockedRef.current = false;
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
      runAction('purchase', () => purchaseProduct(services, productId)),
    startRestore: () => runAction('restore', () => restorePurchase(services)),
  };
}
