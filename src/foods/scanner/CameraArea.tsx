import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { useServices } from '../../services/ServicesContext';
import { normalizeBarcode } from '../barcode';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

const PLACEHOLDER_HEIGHTS = [320];

/** Shows the viewfinder, or why the camera is not running. `onBarcode` gets only valid, normalized codes. */
export function CameraArea({ onBarcode }: { onBarcode(barcode: string): void }) {
  const { openSystemSettings } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const isFocused = useIsFocused();

  function handleScan(code: string, symbology: string) {
    const barcode = normalizeBarcode(code, symbology);
    if (barcode !== null) onBarcode(barcode);
  }

  if (permission === null) return <Skeleton blockHeights={PLACEHOLDER_HEIGHTS} />;
  if (permission === 'undetermined') {
    return (
      <EmptyState
        illustration="camera"
        title="Find a food by its barcode"
        message="The camera reads the code on the pack. No picture is saved or sent anywhere."
        action={{ label: 'Use the camera', onPress: requestPermission }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <EmptyState
        illustration="camera"
        title="Camera access is off"
        message="Tabbyweight needs the camera to read barcodes. Allow it in Settings, or type the number below."
        action={{ label: 'Open Settings', onPress: openSystemSettings }}
      />
    );
  }
  if (isUnavailable) {
    return (
      <EmptyState
        illustration="error"
        title="No camera is available"
        message="Another app may be using it, or this device has none. You can type the number below."
        action={{ label: 'Try again', onPress: () => setIsUnavailable(false) }}
      />
    );
  }
  return <Viewfinder isActive={isFocused} onScan={handleScan} onUnavailable={() => setIsUnavailable(true)} />;
}
