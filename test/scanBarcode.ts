import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

/** Emits `callbackCount` readings of `code` from the fake camera. */
export async function scanBarcode(code, symbology = 'ean13', callbackCount = 1) {
  const camera = screen.getByTestId('camera');
  for (let index = 0; index < callbackCount; index += 1) fireEvent(camera, 'scan', code, symbology);
  await flushUpdates();
}
