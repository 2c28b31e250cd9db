import { useSegments } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

/**
 * Reloads the app after a time zone change, because Hermes caches the zone for the life of its runtime
 * (https://github.com/facebook/hermes/issues/1751). It waits for a tab, so that no open form is lost.
 */
export function useTimeZoneReload(): void {
  const { getTimeZoneId, reloadApp, subscribeToForeground } = useServices();
  const [initialTimeZoneId] = useState(getTimeZoneId);
  const isTabOnTop = useSegments()[0] === '(tabs)';

  useEffect(() => {
    if (!isTabOnTop) return;
    function reloadIfStale() {
      if (getTimeZoneId() !== initialTimeZoneId) reloadApp();
    }
    reloadIfStale();
    return subscribeToForeground(reloadIfStale);
  }, [isTabOnTop, initialTimeZoneId, getTimeZoneId, reloadApp, subscribeToForeground]);
}
