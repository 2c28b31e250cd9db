import { useCallback, useEffect, useState } from 'react';

import type { CameraPermission } from '../../services/barcodeCamera';
import { useServices } from '../../services/ServicesContext';

/** `permission` is null while it loads, and is read again after a return from the system settings. */
export function useCameraPermission() {
  const { barcodeCamera, subscribeToForeground } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  // A failed call is shown as a denial, whose screen offers the system settings and typed entry.
  const applyResult = useCallback(
    (result: Promise<CameraPermission>) => void result.then(setPermission, () => setPermission('denied')),
    [],
  );

  useEffect(() => {
    const loadPermission = () => applyResult(barcodeCamera.getPermission());
    loadPermission();
    return subscribeToForeground(loadPermission);
  }, [applyResult, barcodeCamera, subscribeToForeground]);

  return { permission, requestPermission: () => applyResult(barcodeCamera.requestPermission()) };
}
