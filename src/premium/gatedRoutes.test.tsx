import { screen } from '@testing-library/react-native';

import { lapsePremium } from '../../test/grantPremium';
import { pressControl, renderApp, resumeApp, selectRows } from '../../test/renderApp';
import { SELECTED_CAT_ID } from '../cats/selectedCat';
import { FREE_REPORT_USED } from './entitlement';

const BARCODE_LABEL = 'Or type the barcode';
const PHOTO_LABEL = 'Photo of Jan 10, 2027';

function renderPhotoLink(isPremium) {
  async function prepare({ database, files }) {
    await database.write((transaction) =>
      transaction.run(`UPDATE bcsEntries SET id = 'a', photoFile = 'a.jpg'`),
    );
    await files.write('photos', 'a.jpg', 'JPEG', 'utf8');
  }
  return renderApp({
    url: '/bcs-photo?entryId=a',
    cats: [{ scores: [{ daysAgo: 0, score: 5 }] }],
    isPremium,
    prepare,
  });
}

async function lapseAndResume(app) {
  await app.billing.lapsePurchase();
  await resumeApp(app);
}

test('a link to the scanner shows it only after a purchase', async () => {
  await renderApp({ url: '/scanner' });
  expect(screen.queryByLabelText(BARCODE_LABEL)).toBeNull();

  await pressControl('Continue');

  expect(screen.getByLabelText(BARCODE_LABEL)).toBeOnTheScreen();
});

test('a lapse replaces the open scanner with the paywall', async () => {
  await lapseAndResume(await renderApp({ url: '/scanner', isPremium: true }));
  expect(screen.getByText('Scanning barcodes needs Premium.')).toBeOnTheScreen();
});

test('a link to a photo shows it only after a purchase', async () => {
  await renderPhotoLink(false);
  expect(screen.queryByLabelText(PHOTO_LABEL)).toBeNull();

  await pressControl('Unlock photos');
  await pressControl('Continue');

  expect(screen.getByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
});

test('a lapse hides the open photo and keeps its file', async () => {
  const app = await renderPhotoLink(true);

  await lapseAndResume(app);

  expect(screen.queryByLabelText(PHOTO_LABEL)).toBeNull();
  expect(app.files.list('photos')).toEqual(['a.jpg']);
});

test('a second report is generated and opened only after a purchase', async () => {
  const prepare = ({ preferences }) => preferences.set(FREE_REPORT_USED, true);
  const app = await renderApp({ url: '/reports', prepare });
  await pressControl('Generate report');
  expect(await selectRows(app, 'SELECT id FROM reports')).toEqual([]);

  await pressControl('Continue');

  expect(screen).toHavePathname('/report');
});

test('Scan in Log meal opens the scanner after a purchase', async () => {
  await renderApp({ url: '/log-meal' });

  await pressControl(/^Scan/);
  await pressControl('Continue');

  expect(screen).toHavePathname('/scanner');
});

test.each(['/log-meal', '/log-bcs', '/cat-editor?catId=biscuit'])(
  'a link to %s shows no form for a read-only cat',
  async (url) => {
    const prepare = (context) =>
      Promise.all([lapsePremium(context), context.preferences.set(SELECTED_CAT_ID, 'biscuit')]);
    await renderApp({ url, cats: [{}, { id: 'biscuit', name: 'Biscuit' }], prepare });
    expect(screen.getByRole('heading', { name: 'Read-only' })).toBeOnTheScreen();
  },
);
