import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Platform } from 'react-native';

import { createPhoneBarcodeCamera } from './barcodeCamera';

const camera = createPhoneBarcodeCamera();

function renderPreview(isTorchOn = false) {
  const props = { isTorchOn, onScan: jest.fn(), onUnavailable: jest.fn() };
  render(<camera.Preview {...props} />);
  return { ...props, view: screen.UNSAFE_getByType(CameraView) };
}

async function emitReady(view, lenses) {
  jest.spyOn(view.instance, 'getAvailableLensesAsync').mockResolvedValue(lenses);
  await act(async () => view.props.onCameraReady?.());
}

afterEach(() => jest.restoreAllMocks());

test('reads the permission without requesting it', async () => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ status: 'undetermined' });
  const request = jest.spyOn(Camera, 'requestCameraPermissionsAsync');

  expect(await camera.getPermission()).toBe('undetermined');
  expect(request).not.toHaveBeenCalled();
});

test('resolves to the result of the permission request', async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ status: 'denied' });

  expect(await camera.requestPermission()).toBe('denied');
});

test('scans only the four retail symbologies', () => {
  const { view } = renderPreview();

  expect(view.props.barcodeScannerSettings.barcodeTypes).toEqual(['ean13', 'ean8', 'upc_a', 'upc_e']);
});

test('enables the torch', () => {
  expect(renderPreview(true).view.props.enableTorch).toBe(true);
});

test('reports the code and its symbology', () => {
  const { view, onScan } = renderPreview();

  fireEvent(view, 'barcodeScanned', { data: '04252614', type: 'upc_e' });

  expect(onScan).toHaveBeenCalledWith('04252614', 'upc_e');
});

test('reports a mount error as unavailable', () => {
  const { view, onUnavailable } = renderPreview();

  fireEvent(view, 'mountError', { message: 'Camera could not be started' });

  expect(onUnavailable).toHaveBeenCalled();
});

test('reports an empty lens list as unavailable only on iOS, where the list is implemented', async () => {
  const { view, onUnavailable } = renderPreview();

  await emitReady(view, []);

  expect(onUnavailable).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('stays available when the device has a lens', async () => {
  const { view, onUnavailable } = renderPreview();

  await emitReady(view, ['Back Camera']);

  expect(onUnavailable).not.toHaveBeenCalled();
});
