import fc from 'fast-check';

import { createDailySeed } from '../../dev/scenarios/scenarios';
import { seedCat } from '../../dev/scenarios/seedCat';
import { exportText, PHOTO_BASE64, populateContext, takeSnapshot } from '../../test/backupData';
import { createTestContext } from '../../test/createTestContext';
import { failEachStatement } from '../../test/failEachStatement';
import { createDocument } from '../../test/fakes/documentPicker';
import { GOALS } from '../cats/cat';
import { deleteAllData } from './deleteAllData';
import { parseBackup } from './parseBackup';
import { restoreBackup } from './restoreBackup';

async function createPopulatedContext(name?) {
  const context = await createTestContext();
  await populateContext(context, name);
  return context;
}

async function createBackup(context, includePhotos?) {
  return parseBackup(createDocument(await exportText(context, includePhotos)));
}

test('export, Delete all and restore give identical data for generated cats', async () => {
  const daysAgo = fc.nat(2000);
  const note = fc.option(
    fc.string({ unit: 'grapheme', minLength: 1 }).filter((text) => !text.includes('\0')),
    { nil: undefined },
  );
  const weightKg = fc.integer({ min: 200, max: 15000 }).map((grams) => grams / 1000);
  const seed = fc.record({
    name: fc.string({ minLength: 1, maxLength: 30 }),
    goal: fc.constantFrom(...GOALS),
    archived: fc.boolean(),
    kcalOverride: fc.option(fc.integer({ min: 20, max: 400 })),
    weighIns: fc.uniqueArray(fc.record({ daysAgo, weightKg, note }), {
      minLength: 1,
      selector: (entry) => entry.daysAgo,
    }),
    scores: fc.array(fc.record({ daysAgo, score: fc.integer({ min: 1, max: 9 }), note })),
    mealDayCount: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(seed, { maxLength: 3 }), async (seeds) => {
      const context = await createPopulatedContext();
      for (const catSeed of seeds) await seedCat(context, catSeed);
      const expected = await takeSnapshot(context);
      const backup = await createBackup(context);
      await deleteAllData(context);
      await restoreBackup(context, backup);
      expect(await takeSnapshot(context)).toEqual(expected);
    }),
    { numRuns: 20 },
  );
});

test('a restore replaces the current data', async () => {
  const source = await createPopulatedContext();
  const destination = await createPopulatedContext('Biscuit');
  await restoreBackup(destination, await createBackup(source));
  expect(await takeSnapshot(destination)).toEqual(await takeSnapshot(source));
});

test('a backup without photos restores with no photo references', async () => {
  const context = await createPopulatedContext();
  await restoreBackup(context, await createBackup(context, false));
  const { tables, photos } = await takeSnapshot(context);
  expect([tables.cats[0].photoFile, photos]).toEqual([null, {}]);
});

test('a built-in food that the catalog no longer has is restored hidden', async () => {
  const backup = await createBackup(await createPopulatedContext());
  const { id } = backup.foods.find(({ source }) => source === 'builtin');
  const context = await createTestContext();
  await context.connection.runAsync('DELETE FROM foods WHERE id = ?', [id]);
  await restoreBackup(context, backup);
  expect(await context.connection.getAllAsync('SELECT hidden FROM foods WHERE id = ?', [id])).toEqual([
    { hidden: 1 },
  ]);
});

test('a restore reports increasing progress', async () => {
  const context = await createTestContext();
  await seedCat(context, createDailySeed('2027-01-10', 1000));
  const fractions = [];
  await restoreBackup(context, await createBackup(context), (fraction) => fractions.push(fraction));
  expect(fractions.length).toBeGreaterThan(1);
  expect(fractions).toEqual([...new Set(fractions)].sort());
});

describe('a failed restore loses nothing', () => {
  let context, backup, expected;

  beforeEach(async () => {
    backup = await createBackup(await createPopulatedContext());
    backup.settings.weightUnit = 'kg';
    context = await createPopulatedContext('Biscuit');
    // A current photo with the name of the backup's photo and other content.
    const { fileName } = backup.photos[0];
    await context.files.write('photos', fileName, PHOTO_BASE64.replace('4', '5'), 'base64');
    await context.connection.runAsync('UPDATE bcsEntries SET photoFile = ?', [fileName]);
    expected = await takeSnapshot(context);
  });

  test('at any SQL statement', async () => {
    const failureCount = await failEachStatement(
      context,
      () => restoreBackup(context, backup),
      async () => expect(await takeSnapshot(context)).toEqual(expected),
    );
    expect(failureCount).toBeGreaterThan(10);
  });

  test.each([
    ['files', 'read'],
    ['files', 'write'],
    ['keyValueStorage', 'multiSet'],
  ])('at %s.%s', async (service, method) => {
    jest.spyOn(context[service], method).mockRejectedValueOnce(new Error('Injected failure'));
    await expect(restoreBackup(context, backup)).rejects.toThrow('Injected failure');
    expect(await takeSnapshot(context)).toEqual(expected);
  });
});
