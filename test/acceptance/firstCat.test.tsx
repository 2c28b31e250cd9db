import { screen } from '@testing-library/react-native';

import { chooseOption, enterText, pressControl, renderApp } from '../renderApp';

test('check 1: a 4.0 kg neutered adult that maintains gets 240 kcal', async () => {
  await renderApp({ cats: [] });

  await pressControl('Add your cat');
  await enterText('Name', 'Miso');
  await chooseOption('Female');
  await enterText('Years', '4');
  await chooseOption('Neutered');
  await enterText('Current weight in kg', '4.0');
  await pressControl('Save');

  expect(screen.getByText('Target 240 kcal')).toBeOnTheScreen();
});

test('check 2: losing to 3.5 kg gives 145 kcal and the low-target warning', async () => {
  await renderApp({ url: '/calorie-target' });
  await pressControl('Change the plan');

  await chooseOption('Lose');
  await enterText('Target weight (optional) in kg', '3.5');
  expect(screen.getByText(/below 150 kcal a day/)).toBeOnTheScreen();
  await pressControl('Save');

  expect(screen.getByText('Target 145 kcal')).toBeOnTheScreen();
});
