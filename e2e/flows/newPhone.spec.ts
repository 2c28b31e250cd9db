import { test } from '../support/app';
import { downloadBackup } from '../support/downloadBackup';
import { pickFile } from '../support/pickFile';

test('an owner exports a backup, erases the phone and restores from Welcome', async ({ app }) => {
  await app.loadScenario('diet');
  await app.press('Settings');
  await app.press('lb', 'radio');
  await app.press(/Export a backup/);
  const backupFile = await downloadBackup(app);
  await app.press('Close');

  await app.press(/Delete all data/);
  await app.enterText('Type DELETE to confirm', 'DELETE');
  await app.press('Delete everything');
  await app.expectText('Private by design');
  await app.open();

  await app.press('Restore from backup');
  await pickFile(app, 'Choose a file', backupFile);
  await app.expectText('35 weigh-ins · 479 meals · 6 scores');
  await app.press('Restore this backup');
  await app.expectText('Target 195 kcal');
  await app.expectText('12.8 lb');
});
