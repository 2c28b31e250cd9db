import { fireEvent, screen } from '@testing-library/react-native';

import {
  DELETE_LATEST,
  LATEST_ROW,
  openForm,
  renderTab,
  SCORES,
  selectEntries,
} from '../../test/bcsFixtures';
import {
  chooseOption,
  enterText,
  failStatements,
  openTab,
  pickValue,
  pressControl,
  renderApp,
  resumeApp,
  selectRows,
} from '../../test/renderApp';
import { SELECTED_CAT_ID } from '../cats/selectedCat';

describe('Log BCS', () => {
  test('shows nine scores with two views each', async () => {
    await openForm();

    expect(screen.getAllByRole('radio')).toHaveLength(9);
    expect(screen.getAllByLabelText(/^A cat at score \d, from (above|the side)$/)).toHaveLength(18);
  });

  test('explains that a belly pouch is normal', async () => {
    await openForm();

    expect(screen.getByText(/loose pouch of skin on the belly is normal/)).toBeOnTheScreen();
  });

  test('describes the next score after a step', async () => {
    await openForm();

    await chooseOption('5 of 9, Ideal');
    await pressControl('Heavier');

    expect(screen.getByText('The waist is faint.')).toBeOnTheScreen();
  });

  test('saves the score, date and note', async () => {
    const app = await openForm();

    await chooseOption('4 of 9, Lean');
    await pickValue('Date', '2027-01-05');
    await enterText('Note (optional)', ' After brushing ');
    await pressControl('Save');

    expect(await selectEntries(app)).toEqual([
      { date: '2027-01-05', score: 4, note: 'After brushing', photoFile: null },
    ]);
  });

  test('requires a score', async () => {
    await openForm();

    await pressControl('Save');

    expect(screen.getByText('Choose the score that fits best.')).toBeOnTheScreen();
  });

  test('rejects a future date', async () => {
    await openForm();

    await chooseOption('5 of 9, Ideal');
    await pickValue('Date', '2027-01-11');
    await pressControl('Save');

    expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
  });

  test('keeps the selection when saving fails', async () => {
    const app = await openForm();
    failStatements(app, /INSERT INTO bcsEntries/);

    await chooseOption('5 of 9, Ideal');
    await pressControl('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '5 of 9, Ideal' })).toBeChecked();
  });

  test('opens from Today, which then shows the score', async () => {
    await renderApp();

    await pressControl('Log BCS');
    await chooseOption('6 of 9, Slightly overweight');
    await pressControl('Save');

    expect(screen.getByText('BCS 6 of 9')).toBeOnTheScreen();
  });

  test('explains a link to a deleted entry', async () => {
    await renderApp({ url: '/log-bcs?entryId=deleted' });

    expect(screen.getByText('This score is not here')).toBeOnTheScreen();
  });
});

describe('BCS tab', () => {
  test('shows an empty state without scores', async () => {
    await renderTab({});

    expect(screen.getByText('No body condition score yet')).toBeOnTheScreen();
  });

  test('shows an error state if the scores cannot be read', async () => {
    const app = await renderApp();
    failStatements(app, /FROM bcsEntries/);

    await openTab('BCS');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('draws the latest score', async () => {
    await renderTab();

    expect(screen.getByLabelText('A cat at score 6, from the side')).toBeOnTheScreen();
  });

  test('draws the score that is selected on the chart', async () => {
    await renderTab();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByLabelText('A cat at score 7, from the side')).toBeOnTheScreen();
  });

  test('edits an entry on a tap', async () => {
    await renderTab();

    await pressControl(LATEST_ROW);
    await chooseOption('5 of 9, Ideal');
    await pressControl('Save');

    expect(screen.getByLabelText('5 of 9, Ideal, Sun, Jan 3, Less padding')).toBeOnTheScreen();
  });

  test('saves an entry whose date has become tomorrow after a flight west', async () => {
    const app = await renderTab();
    await resumeApp(app, '2027-01-02T22:00:00');

    await pressControl(/Less padding/);
    await chooseOption('5 of 9, Ideal');
    await pressControl('Save');

    expect(await selectEntries(app)).toContainEqual(
      expect.objectContaining({ date: '2027-01-03', score: 5 }),
    );
  });

  test('deletes an entry with its swipe action', async () => {
    await renderTab();

    await pressControl(DELETE_LATEST);

    expect(screen.queryByLabelText(LATEST_ROW)).toBeNull();
  });

  test('deletes an entry from its form', async () => {
    await renderTab();

    await pressControl(LATEST_ROW);
    await pressControl('Delete score');

    expect(screen.getByText('Score deleted')).toBeOnTheScreen();
    expect(screen.queryByLabelText(LATEST_ROW)).toBeNull();
  });

  test.each([3, 8])('suggests the vet at score %d', async (score) => {
    await renderTab({ scores: [{ daysAgo: 0, score }] });

    expect(screen.getByText('Speak to your vet')).toBeOnTheScreen();
  });

  test('opens the cat editor with the ideal weight, without applying it', async () => {
    const app = await renderTab({
      weighIns: [{ daysAgo: 0, weightKg: 6.3 }],
      scores: [{ daysAgo: 0, score: 7 }],
    });

    await pressControl('Use as target');

    expect(screen.getByLabelText('Target weight (optional) in kg')).toHaveDisplayValue('5.3');
    expect(await selectRows(app, 'SELECT targetWeightKg FROM cats')).toEqual([{ targetWeightKg: null }]);
  });

  test('withdraws the offer once the ideal weight is the target', async () => {
    await renderTab({ weighIns: [{ daysAgo: 0, weightKg: 6.3 }], scores: [{ daysAgo: 0, score: 7 }] });

    await pressControl('Use as target');
    await pressControl('Save');
    await openTab('BCS');

    expect(screen.queryByText(/Ideal weight/)).toBeNull();
  });

  test('offers no changes for a read-only cat', async () => {
    await renderApp({
      url: '/bcs',
      cats: [{}, { name: 'Pixel', scores: SCORES }],
      prepare: ({ preferences }, cats) => preferences.set(SELECTED_CAT_ID, cats[1].id),
    });

    expect(screen.getByText(/Less padding/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Log BCS|Delete score|Use as target|of 9/ })).toBeNull();
  });
});
