import { screen } from '@testing-library/react-native';

import { chooseOption, enterText, pressControl, renderApp, resumeApp } from '../renderApp';

test('check 4: a second weigh-in 30 days later shows two points and the target line under 1M', async () => {
  const app = await renderApp({ url: '/weight', cats: [{ goal: 'lose', targetWeightKg: 3.5 }] });

  await resumeApp(app, '2027-02-09T15:00:00');
  await pressControl('Log weight');
  await enterText('Weight in kg', '3.9');
  await pressControl('Save');
  await chooseOption('1M, past month');

  const findByTestId = (testID) => screen.getByTestId(testID, { includeHiddenElements: true });
  expect(findByTestId('chart-readings').props.d.match(/M/g)).toHaveLength(2);
  expect(findByTestId('chart-target')).toBeTruthy();
  expect(
    screen.getByLabelText(/^Weight chart, past month\. 2 weigh-ins\..* Target 3\.5 kg\.$/),
  ).toBeOnTheScreen();
});
