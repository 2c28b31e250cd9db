import { seedCat } from '../dev/scenarios/seedCat';
import { exportBackup } from '../src/backup/exportBackup';
import { readSettings } from '../src/backup/backupSettings';
import { TABLE_NAMES } from '../src/database/tables';
import { WEIGHT_UNIT } from '../src/settings/weightUnit';
import type { TestContext } from './createTestContext';

export const PHOTO_BASE64 = '/9j/4AAQSkZJRg==';

/** Adds a cat with a photo and at least one row in each table that a backup holds. */
export async function populateContext(context: TestContext, name = 'Miso') {
  const photoFile = `${context.createId()}.jpg`;
  await context.files.write('photos', photoFile, PHOTO_BASE64, 'base64');
  const { id: catId } = await seedCat(context, {
    name,
    photoFile,
    goal: 'lose',
    targetWeightKg: 5.2,
    weighIns: [
      { daysAgo: 7, weightKg: 5.88, note: 'Before breakfast' },
      { daysAgo: 0, weightKg: 5.82 },
    ],
    scores: [{ daysAgo: 7, score: 7 }],
    mealDayCount: 2,
  });
  await context.database.write(async (transaction) => {
    await transaction.insertRows('goalChanges', [{ catId, date: '2027-01-03', goal: 'lose' }]);
    await transaction.insertRows('lifeStageNotices', [{ catId, previousKcal: 240, currentKcal: 220 }]);
    await transaction.run(
      "UPDATE meals SET foodId = (SELECT min(id) FROM foods WHERE source = 'builtin') WHERE time = '12:15'",
    );
  });
  await context.preferences.set(WEIGHT_UNIT, 'lb');
}

export async function exportText(context: TestContext, includePhotos = true): Promise<string> {
  const result = await exportBackup(context, { includePhotos });
  if (result.status !== 'written') throw new Error(`Export status is ${result.status}.`);
  return context.files.read('exports', result.fileName, 'utf8');
}

/** Returns every row, setting and photo, for comparison. */
export async function takeSnapshot({ connection, files, preferences }: TestContext) {
  const tables = TABLE_NAMES.map(async (tableName) => [
    tableName,
    await connection.getAllAsync(`SELECT * FROM ${tableName} ORDER BY 1, 2`, []),
  ]);
  const photos = files
    .list('photos')
    .map(async (fileName) => [fileName, await files.read('photos', fileName, 'base64')]);
  return {
    tables: Object.fromEntries(await Promise.all(tables)),
    photos: Object.fromEntries(await Promise.all(photos)),
    settings: readSettings(preferences),
  };
}
