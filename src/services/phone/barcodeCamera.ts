import type { BarcodeCamera } from '../barcodeCamera';

export function createPhoneBarcodeCamera(): BarcodeCamera {
  return {};
}
