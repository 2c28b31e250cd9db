import { screen } from 'expo-router/testing-library';

import { enterText, pressControl, renderApp } from '../renderApp';

test('check 3: 50 g of a custom food with 360 kcal/100 g shows 180 kcal eaten', async () => {
  await renderApp();

  await pressControl('Log meal');
  await pressControl('Add custom food');
  await enterText('Name', 'House kibble');
  await enterText('Energy in kcal/100 g', '360');
  await pressControl('Save');
  await enterText('Amount in g', '50');
  await pressControl('Save');

  expect(screen).toHavePathname('/');
  expect(screen.getByLabelText('180 of 240 kcal eaten')).toHaveTextContent('180kcal eaten');
});
