import { test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { downloadBackup } from '../support/downloadBackup';
import { pickFile } from '../support/pickFile';

test('Settings, About and Delete all', async ({ app }) => {
  await app.loadScenario('diet');
  await app.press('Settings');
  await captureScreen(app, 'settings', { height: 1200 });
  await app.press(/Delete all data/);
  await captureScreen(app, 'delete-all');
  await app.press('Close');
  await app.press(/About/);
  await captureScreen(app, 'about', { height: 1250 });
  await app.press(/Licences/);
  await app.press(/Open Pet Food Facts/);
  await captureScreen(app, 'licenses');
  await app.navigate('/no-such-page');
  await captureScreen(app, 'not-found');
});

test('Export and restore', async ({ app }) => {
  await app.loadScenario('threeCats');
  await app.navigate('/export-backup');
  await captureScreen(app, 'export');
  const backupFile = await downloadBackup(app);
  await app.press('Close');
  await app.navigate('/restore-backup');
  await captureScreen(app, 'restore');
  await pickFile(app, 'Choose a file', backupFile.subarray(0, 500));
  await app.expectText('incomplete or damaged');
  await captureScreen(app, 'restore-refused', { isBrief: true });
  await pickFile(app, 'Choose a file', backupFile);
  await app.expectText('Backup of Jan 10, 2027');
  await captureScreen(app, 'restore-contents');

  await app.page.evaluate(() => {
    tabbyweight.services.database.write = () => new Promise(() => undefined);
  });
  await app.press('Restore this backup');
  await captureScreen(app, 'restore-progress', { isBrief: true });
});
