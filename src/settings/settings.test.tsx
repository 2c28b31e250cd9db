import { screen } from '@testing-library/react-native';

import { exportText, populateContext } from '../../test/backupData';
import { createTestContext } from '../../test/createTestContext';
import { createDocument } from '../../test/fakes/documentPicker';
import { chooseOption, enterText, pressControl, renderApp, selectRows } from '../../test/renderApp';

async function pickBackup(app) {
  const source = await createTestContext();
  await populateContext(source, 'Biscuit');
  app.documentPicker.document = createDocument(await exportText(source));
  await pressControl('Choose a file');
}

test('the chosen unit applies to Today', async () => {
  await renderApp({ url: '/settings' });
  await chooseOption('lb');
  await pressControl('Back');
  expect(screen.getByText('8.8 lb')).toBeOnTheScreen();
});

test('Export opens the share sheet with a dated file', async () => {
  const app = await renderApp({ url: '/export-backup' });
  await pressControl('Export and share');
  expect(app.shareSheet.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/Tabbyweight-backup-2027-01-10\.json$/),
    'json',
  );
});

test('an export over 100 MB offers to leave the photos out', async () => {
  const app = await renderApp({
    url: '/export-backup',
    cats: [{ photoFile: 'large.jpg' }],
    prepare: ({ files }) => files.write('photos', 'large.jpg', 'AAAA', 'base64'),
  });
  jest
    .spyOn(app.files, 'getSize')
    .mockImplementation((directory) => (directory === 'photos' ? 80_000_000 : 1000));
  await pressControl('Export and share');
  expect(app.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Leave the photos out?' }),
  );
  expect(JSON.parse(await app.files.read('exports', app.files.list('exports')[0], 'utf8')).photos).toEqual(
    [],
  );
});

test('Restore shows what the backup contains', async () => {
  await pickBackup(await renderApp({ url: '/restore-backup' }));
  expect(screen.getByText('2 weigh-ins · 7 meals · 1 score')).toBeOnTheScreen();
});

test('Restore from Welcome ends on Today with the restored cat', async () => {
  const app = await renderApp({ cats: [] });
  await pressControl('Restore from backup');
  await pickBackup(app);
  await pressControl('Restore this backup');
  expect(screen.getByText('Target 195 kcal')).toBeOnTheScreen();
});

test('declining the replacement keeps the current cat', async () => {
  const app = await renderApp({ url: '/restore-backup' });
  app.dialogs.confirm.mockResolvedValue(false);
  await pickBackup(app);
  await pressControl('Restore this backup');
  expect(await selectRows(app, 'SELECT name FROM cats')).toEqual([{ name: 'Miso' }]);
});

test('a file of another app is refused with the cause', async () => {
  const app = await renderApp({ url: '/restore-backup' });
  app.documentPicker.document = createDocument('{}');
  await pressControl('Choose a file');
  expect(screen.getByText(/not a Tabbyweight backup/)).toBeOnTheScreen();
});

test('Delete all does nothing without the word DELETE', async () => {
  const app = await renderApp({ url: '/delete-all' });
  await enterText('Type DELETE to confirm', 'yes');
  await pressControl('Delete everything');
  expect(await selectRows(app, 'SELECT id FROM cats')).toHaveLength(1);
});

test('Delete all returns to Welcome', async () => {
  await renderApp({ url: '/delete-all' });
  await enterText('Type DELETE to confirm', 'DELETE ');
  await pressControl('Delete everything');
  expect(screen.getByRole('button', { name: 'Add your cat' })).toBeOnTheScreen();
});

test('About leads to the text of each licence', async () => {
  await renderApp({ url: '/about' });
  await pressControl(/Licences/);
  await pressControl(/figtree/);
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
