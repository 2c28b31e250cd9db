export type BarcodeCamera = object;
