import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { refreshEntitlement } from './storeRequests';

/** Asks the store for the entitlement at start-up and at each return to the foreground. */
export function useEntitlementSync(): void {
  const services = useServices();
  useEffect(() => {
    void refreshEntitlement(services);
    return services.subscribeToForeground(() => void refreshEntitlement(services));
  }, [services]);
}
