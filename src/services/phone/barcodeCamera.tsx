import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { BarcodeCamera, CameraPreviewProps } from '../barcodeCamera';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

function PhoneCameraPreview({ isTorchOn, onScan, onUnavailable }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  // Without a back camera, Android reports a mount error, but iOS reports a ready camera with no lenses.
  async function checkLenses() {
    const lenses = await cameraRef.current?.getAvailableLensesAsync().catch(() => undefined);
    if (lenses?.length === 0) onUnavailable();
  }

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data, type }) => onScan(data, type)}
      onCameraReady={Platform.OS === 'ios' ? checkLenses : undefined}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createPhoneBarcodeCamera(): BarcodeCamera {
  return {
    getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
    Preview: PhoneCameraPreview,
  };
}
