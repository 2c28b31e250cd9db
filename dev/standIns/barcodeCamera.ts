import type { BarcodeCamera } from '../../src/services/barcodeCamera';

export function createBrowserBarcodeCamera(): BarcodeCamera {
  return {};
}
