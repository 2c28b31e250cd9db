import type { ComponentType } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export type CameraPreviewProps = {
  isTorchOn: boolean;
  /** Called many times a second while a barcode is in view. `code` is not validated. */
  onScan(code: string, symbology: string): void;
  /** Called when the device has no back camera or cannot start it. */
  onUnavailable(): void;
};

export type BarcodeCamera = {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent, and runs the camera while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
};
