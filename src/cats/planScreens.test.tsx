import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, resumeApp } from '../../test/renderApp';

describe('plan notices on Today', () => {
  test('a reached target offers Maintain in one tap', async () => {
    await renderApp({ cats: [{ goal: 'lose', targetWeightKg: 4 }] });
    await pressControl('Switch to Maintain');
    expect(screen.getByText('Target 240 kcal')).toBeOnTheScreen();
  });

  describe('with a figure from the vet', () => {
    const seed = { goal: 'lose', targetWeightKg: 4, kcalOverride: 180 };
    const expectedText =
      'Your vet’s 180 kcal a day still applies on Maintain. Ask your vet for a maintenance figure.';

    test('a reached target says that the figure stays', async () => {
      await renderApp({ cats: [seed] });
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('switching to Maintain says so again', async () => {
      await renderApp({ cats: [seed] });
      await pressControl('Switch to Maintain');
      expect(screen.queryByText(/has reached the target/)).toBeNull();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
  });

  test('the first birthday is announced until it is dismissed', async () => {
    const app = await renderApp({ cats: [{ birthDate: '2026-01-11' }] });
    await resumeApp(app, '2027-01-11T08:00:00');
    expect(screen.getByText(/from 495 to 240 kcal/)).toBeOnTheScreen();
    await pressControl('Got it');
    await resumeApp(app, '2027-01-12T08:00:00');
    expect(screen.queryByText(/from 495 to 240 kcal/)).toBeNull();
  });
});

test('the explanation of the target names the figure of the vet', async () => {
  await renderApp({ url: '/calorie-target', cats: [{ kcalOverride: 183 }] });
  expect(screen.getByText(/This is your vet’s figure/)).toBeOnTheScreen();
});
