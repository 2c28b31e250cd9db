import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  chooseOption,
  enterText,
  failStatements,
  pickValue,
  pressControl,
  renderApp,
  resumeApp,
  selectRows,
} from '../../../test/renderApp';

const WEIGHT_LABEL = 'Weight in kg';

async function openLogWeight() {
  const app = await renderApp({ cats: [{ weighIns: [{ daysAgo: 7, weightKg: 4 }] }] });
  await pressControl('Log weight');
  return app;
}

function selectNewEntries(app) {
  return selectRows(app, 'SELECT date, weightKg FROM weightEntries WHERE rowid > 1');
}

test('a routine weigh-in takes two taps and the number', async () => {
  await openLogWeight();
  await enterText(WEIGHT_LABEL, '4,06');
  await pressControl('Save');
  expect(screen.getByText('Up 60 g since Jan 3')).toBeOnTheScreen();
});

test('the resulting target updates while typing', async () => {
  await openLogWeight();
  await enterText(WEIGHT_LABEL, '4.3');
  expect(screen.getByText('The daily target changes from 240 to 250 kcal.')).toBeOnTheScreen();
});

test('the preview of a back-dated weigh-in keeps the target', async () => {
  await openLogWeight();
  await enterText(WEIGHT_LABEL, '4.3');
  await pickValue('Date', '2026-12-01');
  expect(screen.getByText('The daily target stays at 240 kcal.')).toBeOnTheScreen();
});

test('the stepper starts from the previous weight', async () => {
  await openLogWeight();
  await pressControl('Increase by 0.05 kg');
  expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('4.05');
});

test('holding the cat stores the difference', async () => {
  const app = await openLogWeight();
  await chooseOption('Holding the cat');
  await enterText('You with Miso in kg', '74.1');
  await enterText('You alone in kg', '70');
  await pressControl('Save');
  expect(await selectNewEntries(app)).toEqual([{ date: '2027-01-10', weightKg: 4.1 }]);
});

test('check 5: a weight 15% lower is not saved while the confirmation is declined', async () => {
  const app = await openLogWeight();
  app.dialogs.confirm.mockResolvedValue(false);
  await enterText(WEIGHT_LABEL, '3.4');
  await pressControl('Save');
  expect(app.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('15% less') }),
  );
  expect(await selectNewEntries(app)).toEqual([]);
});

test('check 5: a weight 15% lower is saved after the confirmation', async () => {
  const app = await openLogWeight();
  await enterText(WEIGHT_LABEL, '3.4');
  await pressControl('Save');
  expect(await selectNewEntries(app)).toEqual([{ date: '2027-01-10', weightKg: 3.4 }]);
});

test('a weigh-in before the earliest one is compared with the next one', async () => {
  const app = await openLogWeight();
  await enterText(WEIGHT_LABEL, '9');
  await pickValue('Date', '2026-12-11');
  await pressControl('Save');
  expect(app.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('125% more than Miso’s next weigh-in') }),
  );
});

test('invalid text stays in the field, with the accepted range', async () => {
  await openLogWeight();
  await enterText(WEIGHT_LABEL, '4kg2');
  await pressControl('Save');
  expect(screen.getByText('Enter a weight from 0.2 to 15 kg.')).toBeOnTheScreen();
  expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('4kg2');
});

test('a failed write says so and keeps the form', async () => {
  const app = await openLogWeight();
  failStatements(app, /INSERT INTO dailyTargets/);
  await enterText(WEIGHT_LABEL, '4.1');
  await pressControl('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('4.1');
});

test('a field error is announced to the screen reader', async () => {
  await openLogWeight();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await pressControl('Save');
  expect(announce.mock.calls).toEqual([['Enter a weight from 0.2 to 15 kg.']]);
});

test('a failed write is announced to the screen reader', async () => {
  const app = await openLogWeight();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  failStatements(app, /INSERT INTO dailyTargets/);
  await enterText(WEIGHT_LABEL, '4.1');
  await pressControl('Save');
  expect(announce.mock.calls).toEqual([[expect.stringContaining('could not be saved')]]);
});

test('declining to discard keeps the form open', async () => {
  const app = await openLogWeight();
  app.dialogs.confirm.mockResolvedValue(false);
  await enterText(WEIGHT_LABEL, '4.1');
  await pressControl('Close');
  expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('4.1');
});

test('a form that stays open past midnight saves the date that it shows', async () => {
  const app = await openLogWeight();
  await enterText(WEIGHT_LABEL, '4.1');
  await resumeApp(app, '2027-01-11T00:05:00');
  expect(screen.getByText('Yesterday, Jan 10')).toBeOnTheScreen();
  await pressControl('Save');
  expect(await selectNewEntries(app)).toEqual([{ date: '2027-01-10', weightKg: 4.1 }]);
});
