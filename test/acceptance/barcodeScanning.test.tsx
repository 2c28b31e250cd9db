import { screen } from '@testing-library/react-native';

import { createFakeFoodLookup } from '../fakes/foodLookup';
import { createFakeServices } from '../fakes/services';
import { enterText, pressControl, renderApp } from '../renderApp';
import { scanBarcode } from '../scanBarcode';

const UNKNOWN_BARCODE = '4006381333931';

async function scanFromToday(code) {
  await pressControl('Log meal');
  await pressControl('Scan');
  await scanBarcode(code);
}

test('check 8: a known barcode fills in the name and kcal/100 g', async () => {
  await renderApp({ isPremium: true });

  await scanFromToday('050000040803');

  expect(screen.getByRole('heading', { name: 'Grilled Chicken in Gravy' })).toBeOnTheScreen();
  expect(screen.getByText('Fancy Feast · Wet · 83.6 kcal/100 g')).toBeOnTheScreen();
});

test('check 9: an unreachable lookup opens Custom food with the barcode filled in', async () => {
  const lookup = createFakeFoodLookup();
  lookup.byBarcode.mockRejectedValue(new Error('Network request failed'));
  await renderApp({ isPremium: true, services: { ...createFakeServices(), createFoodLookup: () => lookup } });

  await scanFromToday(UNKNOWN_BARCODE);

  expect(screen.getByRole('heading', { name: 'Custom food' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode (optional)')).toHaveDisplayValue(UNKNOWN_BARCODE);
});

test('a food saved after a miss matches the next scan', async () => {
  await renderApp({ isPremium: true });
  await scanFromToday(UNKNOWN_BARCODE);
  await enterText('Name', 'Market kibble');
  await enterText('Energy in kcal/100 g', '360');
  await pressControl('Save');
  await pressControl('Close');

  await scanBarcode(UNKNOWN_BARCODE);

  expect(screen.getByRole('heading', { name: 'Market kibble' })).toBeOnTheScreen();
});
