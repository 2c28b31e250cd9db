import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createFakeFoodLookup } from '../../../test/fakes/foodLookup';
import { createFakeServices } from '../../../test/fakes/services';
import { buildFood } from '../../../test/foodFixtures';
import { enterText, flushUpdates, pressControl, renderApp, resumeApp } from '../../../test/renderApp';
import { scanBarcode } from '../../../test/scanBarcode';

const KNOWN_BARCODE = '0036000291452';
const TYPED_LABEL = 'Or type the barcode';

async function renderScanner({ permission = 'granted', isPremium = true } = {}) {
  const lookup = createFakeFoodLookup([buildFood({ id: 'known', barcode: KNOWN_BARCODE })]);
  const services = { ...createFakeServices(), createFoodLookup: () => lookup };
  services.barcodeCamera.getPermission.mockResolvedValue(permission);
  const app = await renderApp({ url: '/scanner?catId=cat&date=2027-01-09', services, isPremium });
  return { ...app, lookup };
}

function queryCamera() {
  return screen.queryByTestId('camera', { includeHiddenElements: true });
}

async function goBack() {
  act(() => router.back());
  await flushUpdates();
}

describe('scanning', () => {
  test('opens the amount step with the cat and the date', async () => {
    await renderScanner();

    await scanBarcode('036000291452', 'upc_a');

    expect(screen).toHavePathnameWithParams('/meal-amount?foodId=known&catId=cat&date=2027-01-09');
  });

  test('opens the food editor with the expanded code after a miss', async () => {
    await renderScanner();

    await scanBarcode('01234565', 'upc_e');

    expect(screen.getByLabelText('Barcode (optional)')).toHaveDisplayValue('0012345000065');
  });

  test('navigates once for thirty identical callbacks', async () => {
    const { lookup } = await renderScanner();

    await scanBarcode(KNOWN_BARCODE, 'ean13', 30);
    await goBack();

    expect(lookup.byBarcode).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname('/scanner');
  });

  test('works again after Back', async () => {
    await renderScanner();
    await scanBarcode(KNOWN_BARCODE);
    await goBack();

    await scanBarcode(KNOWN_BARCODE);

    expect(screen).toHavePathname('/meal-amount');
  });

  test('ignores a reading with a wrong check digit', async () => {
    await renderScanner();

    await scanBarcode('0036000291453');

    expect(screen).toHavePathname('/scanner');
  });

  test('stops the camera when the screen loses focus', async () => {
    await renderScanner();

    await scanBarcode(KNOWN_BARCODE);

    expect(queryCamera()).toBeNull();
  });

  test('does not navigate when the screen closes during the lookup', async () => {
    const { lookup } = await renderScanner();
    lookup.byBarcode.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, null)));
    await scanBarcode(KNOWN_BARCODE);

    await pressControl('Close');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen).toHavePathname('/');
  });

  test('switches the torch on', async () => {
    await renderScanner();

    await pressControl('Torch', 'switch');

    expect(queryCamera()).toHaveProp('isTorchOn', true);
  });

  test('does not start the camera on the free tier', async () => {
    await renderScanner({ isPremium: false });

    expect(queryCamera()).toBeNull();
  });
});

describe('typed entry', () => {
  test('finds a food without camera permission', async () => {
    await renderScanner({ permission: 'denied' });

    await enterText(TYPED_LABEL, '036000291452');
    await pressControl('Look up');

    expect(screen).toHavePathname('/meal-amount');
  });

  test.each([
    ['036000291453', /One of these digits looks wrong/],
    ['3600029145', /Enter all 8, 12 or 13 digits/],
  ])('keeps the invalid code %s and shows its error', async (code, expectedMessage) => {
    await renderScanner();

    await enterText(TYPED_LABEL, code);
    await pressControl('Look up');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(TYPED_LABEL)).toHaveDisplayValue(code);
  });
});

describe('camera permission', () => {
  test('is requested only after the explanation', async () => {
    const app = await renderScanner({ permission: 'undetermined' });
    expect(app.barcodeCamera.requestPermission).not.toHaveBeenCalled();

    await pressControl('Use the camera');

    expect(queryCamera()).toBeOnTheScreen();
  });

  test('links to the system settings when denied', async () => {
    const app = await renderScanner({ permission: 'denied' });

    await pressControl('Open Settings');

    expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('is read again on return from the system settings', async () => {
    const app = await renderScanner({ permission: 'denied' });
    app.barcodeCamera.getPermission.mockResolvedValue('granted');

    await resumeApp(app);

    expect(queryCamera()).toBeOnTheScreen();
  });
});

test('offers a retry when no camera is available', async () => {
  await renderScanner();
  fireEvent(queryCamera(), 'unavailable');
  expect(screen.getByText('No camera is available')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(queryCamera()).toBeOnTheScreen();
});
