import fc from 'fast-check';

import { buildFood, insertMealOfFood, openDatabaseWithFoods } from '../../test/foodFixtures';
import { FOOD_CATALOG } from './catalog';
import { syncFoodCatalog } from './catalogSync';
import {
  findFoodByBarcode,
  getFood,
  listOwnerFoods,
  removeFoods,
  searchFoods,
  updateFood,
} from './foodRepository';

const BARCODE = '0036000291452';

async function searchNames(foods, text) {
  const database = await openDatabaseWithFoods(foods);
  const results = await database.read((reader) => searchFoods(reader, text));
  return results.map((food) => food.name);
}

async function findNameByBarcode(foods, barcode) {
  const database = await openDatabaseWithFoods(foods);
  const food = await database.read((reader) => findFoodByBarcode(reader, barcode));
  return food?.name ?? null;
}

describe('getFood', () => {
  test('returns every inserted field', async () => {
    const food = buildFood({ brand: 'Acme', isEstimate: true, servingGrams: 85, servingUnit: 'can' });
    const database = await openDatabaseWithFoods([food]);

    expect(await database.read((reader) => getFood(reader, food.id))).toEqual(food);
  });
});

describe('searchFoods', () => {
  const foods = [
    { name: 'Chicken Pâté', type: 'wet' },
    { name: 'Metabolic', brand: "Hill's" },
    { name: '95% Beef' },
    { name: 'Mix_2' },
  ];

  test.each([
    ['pate chicken', ['Chicken Pâté']],
    ['hills', ['Metabolic']],
    ['HILL’S meta', ['Metabolic']],
    ['wet', ['Chicken Pâté']],
    ['%', ['95% Beef']],
    ['_', ['Mix_2']],
    ['chicken beef', []],
    [' ', []],
  ])('for %j returns %j', async (text, expected) => {
    expect(await searchNames(foods, text)).toEqual(expected);
  });

  describe('with words that are not in the name', () => {
    const brandedFoods = [
      { name: 'Chicken & Rice', brand: 'Purina Pro Plan' },
      { name: 'Tuna', brand: 'Go-Cat' },
      { name: 'Salmon', brand: 'Fancy Feast', type: 'wet' },
    ];

    test.each([
      ['fancy feast cat food', ['Salmon']],
      ['fancy feast cat fo', ['Salmon']],
      ['dry food', ['Tuna', 'Chicken & Rice']],
      ['cat food', ['Tuna']],
      ['proplan', ['Chicken & Rice']],
      ['gocat', ['Tuna']],
      ['chicken&rice', ['Chicken & Rice']],
      ['kibble', ['Tuna', 'Chicken & Rice']],
      ['canned', ['Salmon']],
      ['pouch', ['Salmon']],
      ['b', []],
      ['ki', []],
    ])('for %j returns %j', async (text, expected) => {
      expect(await searchNames(brandedFoods, text)).toEqual(expected);
    });
  });

  test('ranks a word of the name above a type synonym', async () => {
    const names = await searchNames([{ name: 'Tuna' }, { name: 'House kibble' }], 'kibble');

    expect(names).toEqual(['House kibble', 'Tuna']);
  });

  test('excludes hidden foods', async () => {
    expect(await searchNames([{ name: 'Tuna', hidden: true }], 'tuna')).toEqual([]);
  });

  test('ranks a whole word above a prefix above a substring', async () => {
    const names = await searchNames([{ name: 'Dream' }, { name: 'Reamer' }, { name: 'Big ream' }], 'ream');

    expect(names).toEqual(['Big ream', 'Reamer', 'Dream']);
  });

  test("ranks the owner's foods above built-in foods", async () => {
    const names = await searchNames([{ name: 'Tuna', source: 'builtin' }, { name: 'Tuna flakes' }], 'tuna');

    expect(names).toEqual(['Tuna flakes', 'Tuna']);
  });

  test('accepts a text of 2,000 terms', async () => {
    expect(await searchNames([{ name: 'Tuna' }], 'tuna '.repeat(2000))).toEqual(['Tuna']);
  });

  test('finds a catalog food by its name and brand in reverse word order', async () => {
    const database = await openDatabaseWithFoods([]);
    await syncFoodCatalog(database);

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...FOOD_CATALOG.entries), async ({ id, brand, name }) => {
        const text = `${brand ?? ''} ${name}`.split(' ').reverse().join(' ');
        const results = await database.read((reader) => searchFoods(reader, text));
        expect(results.map((food) => food.id)).toContain(id);
      }),
    );
  });
});

describe('findFoodByBarcode', () => {
  test("prefers the owner's food to a newer built-in food", async () => {
    const foods = [
      { name: 'Built-in', source: 'builtin', barcode: BARCODE, updatedAt: '2028-01-01T00:00:00.000Z' },
      { name: 'Corrected', barcode: BARCODE },
    ];

    expect(await findNameByBarcode(foods, BARCODE)).toBe('Corrected');
  });

  test("prefers the newest of the owner's foods", async () => {
    const foods = [
      { name: 'Older', barcode: BARCODE },
      { name: 'Newer', barcode: BARCODE, updatedAt: '2027-02-01T00:00:00.000Z' },
    ];

    expect(await findNameByBarcode(foods, BARCODE)).toBe('Newer');
  });

  test('excludes hidden foods', async () => {
    expect(await findNameByBarcode([{ barcode: BARCODE, hidden: true }], BARCODE)).toBeNull();
  });

  test('finds a typed UPC-E code by its scanned expansion', async () => {
    expect(await findNameByBarcode([{ name: 'Typed', barcode: '01234565' }], '0012345000065')).toBe('Typed');
  });
});

describe('listOwnerFoods', () => {
  test('lists visible custom and scanned foods by name', async () => {
    const database = await openDatabaseWithFoods([
      { name: 'Tuna' },
      { name: 'beef', source: 'scanned' },
      { name: 'Duck', source: 'builtin' },
      { name: 'Lamb', hidden: true },
    ]);

    expect((await database.read(listOwnerFoods)).map((food) => food.name)).toEqual(['beef', 'Tuna']);
  });
});

describe('updateFood', () => {
  test('makes the new name searchable', async () => {
    const database = await openDatabaseWithFoods([{ id: 'food', name: 'Tuna' }]);

    await database.write((transaction) => updateFood(transaction, buildFood({ id: 'food', name: 'Duck' })));

    expect(await database.read((reader) => searchFoods(reader, 'duck'))).toMatchObject([{ id: 'food' }]);
  });
});

describe('removeFoods', () => {
  test('deletes a food without meals', async () => {
    const database = await openDatabaseWithFoods([{ id: 'food' }]);

    await database.write((transaction) => removeFoods(transaction, 'id', 'food'));

    expect(await database.read((reader) => getFood(reader, 'food'))).toBeNull();
  });

  test('hides a food that a meal references', async () => {
    const database = await openDatabaseWithFoods([{ id: 'food' }]);
    await insertMealOfFood(database, 'food');

    await database.write((transaction) => removeFoods(transaction, 'id', 'food'));

    expect(await database.read((reader) => getFood(reader, 'food'))).toMatchObject({ hidden: true });
  });
});
