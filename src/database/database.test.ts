import { seedCat } from '../../dev/scenarios/seedCat';
import { createTestContext } from '../../test/createTestContext';
import { openTestConnection } from '../../test/fakes/sqlite';
import { listCats } from '../cats/catRepository';
import { openDatabase } from './database';
import { migrateDatabase, NewerDatabaseError } from './migrate';

const CREATE_TABLE = 'CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES (1)';

describe('migrateDatabase', () => {
  test('applies only the pending migrations', async () => {
    const connection = openTestConnection();
    await migrateDatabase(connection, [CREATE_TABLE]);
    await migrateDatabase(connection, [CREATE_TABLE, 'INSERT INTO notes VALUES (2)']);
    expect(await connection.getAllAsync('SELECT text FROM notes', [])).toEqual([
      { text: '1' },
      { text: '2' },
    ]);
  });

  test('a failed migration leaves the data and the version untouched', async () => {
    const connection = openTestConnection();
    await migrateDatabase(connection, [CREATE_TABLE]);
    await expect(migrateDatabase(connection, [CREATE_TABLE, 'DELETE FROM notes', 'INVALID'])).rejects.toThrow(
      'syntax error',
    );
    expect(await connection.getAllAsync('SELECT * FROM notes, pragma_user_version', [])).toEqual([
      { text: '1', user_version: 1 },
    ]);
  });

  test('refuses a database from a newer version', async () => {
    const connection = openTestConnection();
    await connection.execAsync('PRAGMA user_version = 2');
    await expect(migrateDatabase(connection, [CREATE_TABLE])).rejects.toThrow(NewerDatabaseError);
  });
});

describe('an open database', () => {
  let context;
  const runSql = (sql) => context.database.write((transaction) => transaction.run(sql));

  beforeEach(async () => {
    context = await createTestContext();
    await seedCat(context);
  });

  test.each([
    ["UPDATE weightEntries SET catId = 'missing'", 'FOREIGN KEY'],
    ['UPDATE weightEntries SET weightKg = 15.001', 'CHECK'],
    ["UPDATE weightEntries SET date = '10.01.2027'", 'CHECK'],
    ['UPDATE cats SET kcalOverride = 19', 'CHECK'],
  ])('rejects %s', async (sql, constraint) => {
    await expect(runSql(sql)).rejects.toThrow(constraint);
  });

  test('a read does not see a transaction that later rolls back', async () => {
    const write = context.database.write(async (transaction) => {
      await transaction.run('DELETE FROM cats');
      throw new Error('Injected failure');
    });
    const read = context.database.read(listCats);
    await expect(write).rejects.toThrow('Injected failure');
    expect(await read).toHaveLength(1);
  });

  test.each([
    ["UPDATE cats SET name = 'Mochi'", 2],
    ['UPDATE weightEntries SET weightKg = 5', 1],
  ])('after %s a watched query of cats has run %i times', async (sql, expectedCount) => {
    const listener = jest.fn();
    context.database.watch(listCats, listener);
    await runSql(sql);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  test('a cascading deletion reruns the queries of the child tables', async () => {
    const listener = jest.fn();
    context.database.watch((reader) => reader.getAll('SELECT * FROM weightEntries'), listener);
    await runSql('DELETE FROM cats');
    expect(await listener.mock.lastCall[0]).toEqual([]);
  });
});

test('two databases on one connection do not interleave their transactions', async () => {
  const connection = openTestConnection();
  const databases = [await openDatabase(connection), await openDatabase(connection)];
  const writes = databases.map((database, index) => database.write(async () => index));
  expect(await Promise.all(writes)).toEqual([0, 1]);
});
