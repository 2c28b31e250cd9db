import { openTestConnection } from '../../test/fakes/sqlite';
import { buildFood, insertMealOfFood, openDatabaseWithFoods } from '../../test/foodFixtures';
import { FOOD_CATALOG } from './catalog';
import { syncFoodCatalog } from './catalogSync';

function buildCatalog(version, entries) {
  return { version, updatedAt: FOOD_CATALOG.updatedAt, entries: entries.map(buildFood) };
}

function readFoods(database) {
  return database.read((reader) => reader.getAll('SELECT id, kcalPer100g, hidden FROM foods ORDER BY id'));
}

/** Version 1 has the foods "logged", which a meal references, and "unused". */
async function openVersion1(connection?) {
  const database = await openDatabaseWithFoods([], connection);
  await syncFoodCatalog(database, buildCatalog('1', [{ id: 'logged' }, { id: 'unused' }]));
  await insertMealOfFood(database, 'logged');
  return database;
}

describe('syncFoodCatalog', () => {
  test('loads the bundled catalog in one commit', async () => {
    const database = await openDatabaseWithFoods([]);
    const onCommit = jest.fn();
    database.subscribe(onCommit);

    await syncFoodCatalog(database);

    expect(await readFoods(database)).toHaveLength(FOOD_CATALOG.entries.length);
    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  test('changes nothing when the version is unchanged', async () => {
    const database = await openVersion1();

    await syncFoodCatalog(database, buildCatalog('1', []));

    expect(await readFoods(database)).toHaveLength(2);
  });

  test('updates and adds foods for a new version', async () => {
    const database = await openVersion1();
    const entries = ['added', 'logged', 'unused'].map((id) => ({ id, kcalPer100g: 400 }));

    await syncFoodCatalog(database, buildCatalog('2', entries));

    expect(await readFoods(database)).toEqual(entries.map((entry) => ({ ...entry, hidden: 0 })));
  });

  test('leaves logged meals unchanged', async () => {
    const database = await openVersion1();

    await syncFoodCatalog(database, buildCatalog('2', [{ id: 'logged', kcalPer100g: 400 }]));

    const meals = await database.read((reader) => reader.getAll('SELECT foodName, kcal FROM meals'));
    expect(meals).toEqual([{ foodName: 'Logged name', kcal: 180 }]);
  });

  test('deletes a removed food, or hides it when a meal references it', async () => {
    const database = await openVersion1();

    await syncFoodCatalog(database, buildCatalog('2', []));

    expect(await readFoods(database)).toMatchObject([{ id: 'logged', hidden: 1 }]);
  });

  test("keeps the owner's foods", async () => {
    const database = await openDatabaseWithFoods([{ id: 'custom' }]);

    await syncFoodCatalog(database, buildCatalog('1', []));

    expect(await readFoods(database)).toMatchObject([{ id: 'custom', hidden: 0 }]);
  });

  test('keeps the previous catalog when a statement fails', async () => {
    const connection = openTestConnection();
    const database = await openVersion1(connection);
    const previousFoods = await readFoods(database);
    connection.onStatement = (sql) => {
      if (sql.startsWith('INSERT INTO foods')) throw new Error('SQLITE_FULL');
    };

    await expect(syncFoodCatalog(database, buildCatalog('2', [{ id: 'added' }]))).rejects.toThrow(
      'SQLITE_FULL',
    );

    expect(await readFoods(database)).toEqual(previousFoods);
  });
});
