import { readdirSync, readFileSync } from 'node:fs';

import { exportText, populateContext, takeSnapshot } from '../../test/backupData';
import { createTestContext } from '../../test/createTestContext';
import { setUpTemporaryDirectory } from '../../test/temporaryDirectory';
import { ENTITLEMENT, FREE_REPORT_USED } from '../premium/entitlement';
import { deleteAllData } from './deleteAllData';

const resolvePath = setUpTemporaryDirectory();

test('leaves the data of a new installation', async () => {
  const context = await createTestContext();
  const expected = await takeSnapshot(context);
  await populateContext(context);
  await deleteAllData(context);
  expect(await takeSnapshot(context)).toEqual(expected);
});

test('removes reports and cached exports', async () => {
  const context = await createTestContext();
  await context.files.write('reports', 'a.pdf', '%PDF', 'utf8');
  await exportText(context);
  await deleteAllData(context);
  expect([...context.files.list('reports'), ...context.files.list('exports')]).toEqual([]);
});

test('keeps the entitlement and the free-report flag', async () => {
  const context = await createTestContext();
  await context.preferences.set(ENTITLEMENT, { premium: true, productId: 'lifetime', lastVerifiedAt: null });
  await context.preferences.set(FREE_REPORT_USED, true);
  await deleteAllData(context);
  expect([context.preferences.get(ENTITLEMENT).premium, context.preferences.get(FREE_REPORT_USED)]).toEqual([
    true,
    true,
  ]);
});

test('leaves no deleted text in the database files', async () => {
  const readDirectoryText = () =>
    readdirSync(resolvePath())
      .map((name) => readFileSync(resolvePath(name), 'latin1'))
      .join();
  const context = await createTestContext(resolvePath('app.db'));
  await populateContext(context, 'Quixotl');
  expect(readDirectoryText()).toContain('Quixotl');
  await deleteAllData(context);
  expect(readDirectoryText()).not.toMatch(/Quixotl|Before breakfast|sample-wet/);
});
