import { openDatabaseAsync } from 'expo-sqlite';

import { createConnectionOpener } from './connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({ execAsync: jest.fn() })) }));

test('a second call returns the connection of the first', async () => {
  const openConnection = createConnectionOpener();
  expect(await openConnection()).toBe(await openConnection());
});

test('a call after a failure opens the database again', async () => {
  const openConnection = createConnectionOpener();
  openDatabaseAsync.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await expect(openConnection()).rejects.toThrow('SQLITE_CANTOPEN');
  await expect(openConnection()).resolves.toHaveProperty('execAsync');
});
