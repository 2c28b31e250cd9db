import { copyFileSync, readFileSync } from 'node:fs';

import { parseBackup } from '../src/backup/parseBackup';
import { restoreBackup } from '../src/backup/restoreBackup';
import { exportText } from './backupData';
import { createTestContext } from './createTestContext';
import { createDocument } from './fakes/documentPicker';
import { setUpTemporaryDirectory } from './temporaryDirectory';

/** Both fixtures hold the same records. */
const DATABASE_V1_PATH = 'test/fixtures/database-v1.db';
const BACKUP_V1_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const BACKUP_V1 = JSON.parse(BACKUP_V1_TEXT);

const resolvePath = setUpTemporaryDirectory();

test('a database of version 1 opens with all of its records', async () => {
  copyFileSync(DATABASE_V1_PATH, resolvePath('app.db'));
  const context = await createTestContext(resolvePath('app.db'));
  for (const { fileName, base64 } of BACKUP_V1.photos)
    await context.files.write('photos', fileName, base64, 'base64');

  const { cats, foods } = JSON.parse(await exportText(context));

  expect(cats).toMatchObject(BACKUP_V1.cats);
  expect(foods.map(({ id }) => id)).toEqual(BACKUP_V1.foods.map(({ id }) => id));
  expect(await context.connection.getAllAsync('SELECT fromDate, toDate FROM reports', [])).toEqual([
    { fromDate: '2027-01-01', toDate: '2027-01-10' },
  ]);
});

test('a backup of format 1 restores with all of its records, photos and settings', async () => {
  const context = await createTestContext();
  await restoreBackup(context, await parseBackup(createDocument(BACKUP_V1_TEXT)));

  const { cats, photos, settings, foods } = BACKUP_V1;
  const restored = JSON.parse(await exportText(context));

  expect(restored).toMatchObject({ cats, photos, settings });
  expect(restored.foods).toEqual(
    expect.arrayContaining(
      foods.filter(({ source }) => source !== 'builtin').map((food) => expect.objectContaining(food)),
    ),
  );
});
