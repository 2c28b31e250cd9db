import { spawnSync } from 'node:child_process';
import fs, { readFileSync } from 'node:fs';

import { populateContext, takeSnapshot } from '../backupData';
import { createTestContext } from '../createTestContext';
import { setUpTemporaryDirectory } from '../temporaryDirectory';

const resolvePath = setUpTemporaryDirectory();

/**
 * Does what an operating system does with the lock of a dead process. node-sqlite3-wasm locks with a directory,
 * which outlives its process, and then reports a reader's own lock as a live writer, which skips journal recovery.
 */
function releaseLock(lockPath) {
  fs.rmdirSync(lockPath);
  const { accessSync } = fs;
  jest.spyOn(fs, 'accessSync').mockImplementation((path, mode) => {
    if (path === lockPath) throw new Error(`No other process holds ${lockPath}.`);
    accessSync(path, mode);
  });
}

afterEach(() => jest.restoreAllMocks());

test('a database reopens at its last commit after its process is killed during a write', async () => {
  const databasePath = resolvePath('app.db');
  const context = await createTestContext(databasePath);
  await populateContext(context);
  const expected = await takeSnapshot(context);
  context.connection.close();
  const committedBytes = readFileSync(databasePath);

  const { signal } = spawnSync(process.execPath, [
    '--import=tsx',
    require.resolve('./writeUntilKilled.ts'),
    databasePath,
  ]);
  expect(signal).toBe('SIGKILL');
  expect(readFileSync(databasePath).equals(committedBytes)).toBe(false);
  releaseLock(`${databasePath}.lock`);

  const { tables } = await takeSnapshot(await createTestContext(databasePath));
  expect(tables).toEqual(expected.tables);
});
