import { fireEvent, screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  failStatements,
  flushUpdates,
  openTab,
  pickValue,
  pressControl,
  renderApp,
  selectRows,
} from '../../test/renderApp';
import { SELECTED_CAT_ID } from '../cats/selectedCat';

const SCORES = [
  { daysAgo: 40, score: 7 },
  { daysAgo: 7, score: 6, note: 'Less padding' },
];
const LATEST_ROW = /^6 of 9, Slightly overweight, Sun, Jan 3/;
const DELETE_LATEST = 'Delete score of Sun, Jan 3';
const LATEST_THUMBNAIL = 'Open photo of Jan 3, score 6';

function renderTab(seed: object = { scores: SCORES }, options = {}) {
  return renderApp({ url: '/bcs', cats: [seed], ...options });
}

async function attachPhotos({ database, files }) {
  await database.write((transaction) =>
    transaction.run("UPDATE bcsEntries SET id = score, photoFile = score || '.jpg'"),
  );
  for (const { score } of SCORES) await files.write('photos', `${score}.jpg`, `photo ${score}`, 'utf8');
}

function renderWithPhotos(options = {}) {
  return renderTab({ scores: SCORES }, { isPremium: true, prepare: attachPhotos, ...options });
}

async function openForm(options = {}) {
  const app = await renderTab({}, options);
  await pressControl('Log BCS');
  return app;
}

function selectEntries(app) {
  return selectRows(app, 'SELECT date, score, note, photoFile FROM bcsEntries ORDER BY date');
}

describe('Log BCS', () => {
  it('shows nine scores with two views each', async () => {
    await openForm();

    expect(screen.getAllByRole('radio')).toHaveLength(9);
    expect(screen.getAllByLabelText(/^A cat at score \d, from (above|the side)$/)).toHaveLength(18);
  });

  it('explains that a belly pouch is normal', async () => {
    await openForm();

    expect(screen.getByText(/loose pouch of skin on the belly is normal/)).toBeOnTheScreen();
  });

  it('describes the next score after a step', async () => {
    await openForm();

    await chooseOption('5 of 9, Ideal');
    await pressControl('Heavier');

    expect(screen.getByText('The waist is faint.')).toBeOnTheScreen();
  });

  it('saves the score, date and note', async () => {
    const app = await openForm();

    await chooseOption('4 of 9, Lean');
    await pickValue('Date', '2027-01-05');
    await enterText('Note (optional)', ' After brushing ');
    await pressControl('Save');

    expect(await selectEntries(app)).toEqual([
      { date: '2027-01-05', score: 4, note: 'After brushing', photoFile: null },
    ]);
  });

  it('requires a score', async () => {
    await openForm();

    await pressControl('Save');

    expect(screen.getByText('Choose the score that fits best.')).toBeOnTheScreen();
  });

  it('rejects a future date', async () => {
    await openForm();

    await chooseOption('5 of 9, Ideal');
    await pickValue('Date', '2027-01-11');
    await pressControl('Save');

    expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
  });

  it('keeps the selection when saving fails', async () => {
    const app = await openForm();
    failStatements(app, /INSERT INTO bcsEntries/);

    await chooseOption('5 of 9, Ideal');
    await pressControl('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '5 of 9, Ideal' })).toBeChecked();
  });

  it('opens from Today, which then shows the score', async () => {
    await renderApp();

    await pressControl('Log BCS');
    await chooseOption('6 of 9, Slightly overweight');
    await pressControl('Save');

    expect(screen.getByText('BCS 6 of 9')).toBeOnTheScreen();
  });

  it('explains a link to a deleted entry', async () => {
    await renderApp({ url: '/log-bcs?entryId=deleted' });

    expect(screen.getByText('This score is not here')).toBeOnTheScreen();
  });
});

describe('BCS tab', () => {
  it('shows an empty state without scores', async () => {
    await renderTab({});

    expect(screen.getByText('No body condition score yet')).toBeOnTheScreen();
  });

  it('shows an error state if the scores cannot be read', async () => {
    const app = await renderApp();
    failStatements(app, /FROM bcsEntries/);

    await openTab('BCS');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('draws the latest score', async () => {
    await renderTab();

    expect(screen.getByLabelText('A cat at score 6, from the side')).toBeOnTheScreen();
  });

  it('draws the score that is selected on the chart', async () => {
    await renderTab();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByLabelText('A cat at score 7, from the side')).toBeOnTheScreen();
  });

  it('edits an entry on a tap', async () => {
    await renderTab();

    await pressControl(LATEST_ROW);
    await chooseOption('5 of 9, Ideal');
    await pressControl('Save');

    expect(screen.getByLabelText('5 of 9, Ideal, Sun, Jan 3, Less padding')).toBeOnTheScreen();
  });

  it('deletes an entry with its swipe action', async () => {
    await renderTab();

    await pressControl(DELETE_LATEST);

    expect(screen.queryByLabelText(LATEST_ROW)).toBeNull();
  });

  it('deletes an entry from its form', async () => {
    await renderTab();

    await pressControl(LATEST_ROW);
    await pressControl('Delete score');

    expect(screen.getByText('Score deleted')).toBeOnTheScreen();
    expect(screen.queryByLabelText(LATEST_ROW)).toBeNull();
  });

  it.each([3, 8])('suggests the vet at score %d', async (score) => {
    await renderTab({ scores: [{ daysAgo: 0, score }] });

    expect(screen.getByText('Speak to your vet')).toBeOnTheScreen();
  });

  it('opens the cat editor with the ideal weight, without applying it', async () => {
    const app = await renderTab({
      weighIns: [{ daysAgo: 0, weightKg: 6.3 }],
      scores: [{ daysAgo: 0, score: 7 }],
    });

    await pressControl('Use as target');

    expect(screen.getByLabelText('Target weight (optional) in kg')).toHaveDisplayValue('5.3');
    expect(await selectRows(app, 'SELECT targetWeightKg FROM cats')).toEqual([{ targetWeightKg: null }]);
  });

  it('withdraws the offer once the ideal weight is the target', async () => {
    await renderTab({ weighIns: [{ daysAgo: 0, weightKg: 6.3 }], scores: [{ daysAgo: 0, score: 7 }] });

    await pressControl('Use as target');
    await pressControl('Save');
    await openTab('BCS');

    expect(screen.queryByText(/Ideal weight/)).toBeNull();
  });

  it('offers no changes for a read-only cat', async () => {
    await renderApp({
      url: '/bcs',
      cats: [{}, { name: 'Pixel', scores: SCORES }],
      prepare: ({ preferences }, cats) => preferences.set(SELECTED_CAT_ID, cats[1].id),
    });

    expect(screen.getByText(/Less padding/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Log BCS|Delete score|Use as target|of 9/ })).toBeNull();
  });
});

describe('photos', () => {
  it.each([
    ['Take photo', 'camera'],
    ['Choose photo', 'library'],
  ])('%s adds a photo from the %s to the history', async (buttonName, source) => {
    const app = await openForm({ isPremium: true });

    await chooseOption('5 of 9, Ideal');
    await pressControl(buttonName);
    await pressControl('Save');

    expect(app.photoPicker.pickPhoto).toHaveBeenCalledWith(source);
    expect(screen.getByRole('button', { name: 'Open photo of Jan 10, score 5' })).toBeOnTheScreen();
  });

  it('keeps the photo when the picker is cancelled', async () => {
    const app = await renderWithPhotos();
    app.photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });

    await pressControl(LATEST_ROW);
    await pressControl('Choose photo');
    await pressControl('Save');

    expect((await selectEntries(app))[1].photoFile).toBe('6.jpg');
  });

  it('explains a denied camera permission', async () => {
    const app = await openForm({ isPremium: true });
    app.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressControl('Take photo');

    expect(screen.getByText('The camera is off for Tabbyweight')).toBeOnTheScreen();
  });

  it('restores the photo on Undo', async () => {
    const app = await renderWithPhotos();

    await pressControl(DELETE_LATEST);
    await pressControl('Undo');

    expect(screen.getByRole('button', { name: LATEST_THUMBNAIL })).toBeOnTheScreen();
    expect(await app.files.read('photos', '6.jpg', 'utf8')).toBe('photo 6');
  });

  it('shows a placeholder for a missing file', async () => {
    await renderWithPhotos();

    fireEvent(screen.getByLabelText('Photo of Jan 3'), 'error');
    await flushUpdates();

    expect(screen.getByLabelText('Photo not available')).toBeOnTheScreen();
  });

  it('pages to an older photo in the viewer', async () => {
    await renderWithPhotos();

    await pressControl(LATEST_THUMBNAIL);
    await pressControl('Older photo');

    expect(screen.getByText('7 of 9, Overweight')).toBeOnTheScreen();
  });

  it('explains a link to a deleted photo', async () => {
    await renderWithPhotos({ url: '/bcs-photo?entryId=deleted' });

    expect(screen.getByText('This photo is not here')).toBeOnTheScreen();
  });

  it('opens the paywall from the form on the free tier', async () => {
    await openForm();

    await pressControl('Unlock photos');

    expect(screen).toHavePathname('/paywall');
  });

  it.each(['/bcs', '/bcs-photo?entryId=6'])('hides the photos at %s after a lapse', async (url) => {
    await renderWithPhotos({ url, isPremium: false });

    expect(screen.getByText(/2 photos are kept/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/photo of/i)).toBeNull();
  });

  it('keeps a hidden photo when its entry is edited after a lapse', async () => {
    const app = await renderWithPhotos({ isPremium: false });

    await pressControl(LATEST_ROW);
    await chooseOption('5 of 9, Ideal');
    await pressControl('Save');

    expect((await selectEntries(app))[1]).toMatchObject({ score: 5, photoFile: '6.jpg' });
    expect(app.files.list('photos')).toContain('6.jpg');
  });
});
