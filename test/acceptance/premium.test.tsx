import { screen } from '@testing-library/react-native';

import { ENTITLEMENT } from '../../src/premium/entitlement';
import { createFakeServices } from '../fakes/services';
import { pressControl, renderApp } from '../renderApp';

test('check 6: on the free tier with one cat, Add cat opens the paywall', async () => {
  await renderApp();

  await pressControl('Miso, switch or edit cats');
  await pressControl('Add cat');

  expect(screen.getByText('A second cat needs Premium.')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { name: /^(Monthly|Yearly|Lifetime), / })).toHaveLength(3);
});

test('check 12: Restore purchase re-enables premium after a reinstall', async () => {
  const { billing } = await renderApp({ url: '/paywall' });
  await pressControl('Continue');
  screen.unmount();
  await billing.simulateReinstall();
  const app = await renderApp({ url: '/settings', services: { ...createFakeServices(), billing } });
  expect(screen.getByText('Free version')).toBeOnTheScreen();

  await pressControl('Restore purchase');

  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  expect(app.preferences.get(ENTITLEMENT)).toMatchObject({ premium: true, productId: 'yearly' });
});
