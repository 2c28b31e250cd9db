import { fireEvent, screen } from '@testing-library/react-native';

import {
  DELETE_LATEST,
  LATEST_ROW,
  openForm,
  renderTab,
  SCORES,
  selectEntries,
} from '../../../test/bcsFixtures';
import { chooseOption, flushUpdates, pressControl } from '../../../test/renderApp';

const LATEST_THUMBNAIL = 'Open photo of Jan 3, score 6';

async function attachPhotos({ database, files }) {
  await database.write((transaction) =>
    transaction.run("UPDATE bcsEntries SET id = score, photoFile = score || '.jpg'"),
  );
  for (const { score } of SCORES) await files.write('photos', `${score}.jpg`, `photo ${score}`, 'utf8');
}

function renderWithPhotos(options = {}) {
  return renderTab({ scores: SCORES }, { isPremium: true, prepare: attachPhotos, ...options });
}

test.each([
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

test('keeps the photo when the picker is cancelled', async () => {
  const app = await renderWithPhotos();
  app.photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });

  await pressControl(LATEST_ROW);
  await pressControl('Choose photo');
  await pressControl('Save');

  expect((await selectEntries(app))[1].photoFile).toBe('6.jpg');
});

test('explains a denied camera permission', async () => {
  const app = await openForm({ isPremium: true });
  app.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

  await pressControl('Take photo');

  expect(screen.getByText('The camera is off for Tabbyweight')).toBeOnTheScreen();
});

test('restores the photo on Undo', async () => {
  const app = await renderWithPhotos();

  await pressControl(DELETE_LATEST);
  await pressControl('Undo');

  expect(screen.getByRole('button', { name: LATEST_THUMBNAIL })).toBeOnTheScreen();
  expect(await app.files.read('photos', '6.jpg', 'utf8')).toBe('photo 6');
});

test('shows a placeholder for a missing file', async () => {
  await renderWithPhotos();

  fireEvent(screen.getByLabelText('Photo of Jan 3'), 'error');
  await flushUpdates();

  expect(screen.getByLabelText('Photo not available')).toBeOnTheScreen();
});

test('pages to an older photo in the viewer', async () => {
  await renderWithPhotos();

  await pressControl(LATEST_THUMBNAIL);
  await pressControl('Older photo');

  expect(screen.getByText('7 of 9, Overweight')).toBeOnTheScreen();
});

test('explains a link to a deleted photo', async () => {
  await renderWithPhotos({ url: '/bcs-photo?entryId=deleted' });

  expect(screen.getByText('This photo is not here')).toBeOnTheScreen();
});

test('opens the paywall from the form on the free tier', async () => {
  await openForm();

  await pressControl('Unlock photos');

  expect(screen).toHavePathname('/paywall');
});

test.each(['/bcs', '/bcs-photo?entryId=6'])('hides the photos at %s after a lapse', async (url) => {
  await renderWithPhotos({ url, isPremium: false });

  expect(screen.getByText(/2 photos are kept/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/photo of/i)).toBeNull();
});

test('keeps a hidden photo when its entry is edited after a lapse', async () => {
  const app = await renderWithPhotos({ isPremium: false });

  await pressControl(LATEST_ROW);
  await chooseOption('5 of 9, Ideal');
  await pressControl('Save');

  expect((await selectEntries(app))[1]).toMatchObject({ score: 5, photoFile: '6.jpg' });
  expect(app.files.list('photos')).toContain('6.jpg');
});
