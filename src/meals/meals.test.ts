import { seedCat } from '../../dev/scenarios/seedCat';
import { createTestContext } from '../../test/createTestContext';
import { CANNED_FOOD, KIBBLE, seedMeals, TREAT } from '../../test/mealFixtures';
import { updateCat } from '../cats/catCommands';
import { deleteFood, storeFood } from '../foods/foodCommands';
import { loadDayLog } from './dayLog';
import { deleteMeal, logMeal, restoreMeal, updateMeal } from './mealCommands';
import { getMeal } from './mealRepository';
import { listRecentFoods, listTypicalFoods } from './picker/foodSuggestions';

const INPUT = { grams: 50, date: '2027-01-10', time: '08:00' };

async function createFixture(mealSeeds = [], catSeed = {}) {
  const context = await createTestContext();
  const cat = await seedCat(context, catSeed);
  const meals = await seedMeals(context, cat, mealSeeds);
  const { read } = context.database;
  return {
    context,
    cat,
    meals,
    readMeal: (meal) => read((reader) => getMeal(reader, meal.id)),
    readDayLog: (date) => read((reader) => loadDayLog(reader, cat.id, date)),
    readRecentFoods: async (catId = cat.id) =>
      (await read((reader) => listRecentFoods(reader, catId))).map(({ food, lastGrams }) => [
        food.name,
        lastGrams,
      ]),
  };
}

describe('a 50 g meal whose food changes from 360 to 400 kcal/100 g', () => {
  async function createChangedFoodFixture() {
    const fixture = await createFixture();
    await storeFood(fixture.context, { ...KIBBLE, kcalPer100g: 360 });
    const meal = await logMeal(fixture.context, fixture.cat.id, KIBBLE.id, INPUT);
    await storeFood(fixture.context, { ...KIBBLE, name: 'Renamed', kcalPer100g: 400 });
    return { ...fixture, meal };
  }

  test('keeps its name and 180 kcal', async () => {
    const { meal, readMeal } = await createChangedFoodFixture();
    expect(await readMeal(meal)).toMatchObject({ foodName: 'House kibble', kcal: 180 });
  });

  test('keeps 180 kcal when its time is edited', async () => {
    const { context, meal, readMeal } = await createChangedFoodFixture();
    await updateMeal(context, meal, { ...INPUT, time: '09:15' });
    expect(await readMeal(meal)).toMatchObject({ time: '09:15', kcal: 180 });
  });

  test('scales by the stored density when its grams are edited', async () => {
    const { context, meal, readMeal } = await createChangedFoodFixture();
    await updateMeal(context, meal, { ...INPUT, grams: 25 });
    expect(await readMeal(meal)).toMatchObject({ grams: 25, kcal: 90 });
  });
});

describe('writing meals', () => {
  test('restores a deleted meal unchanged', async () => {
    const { context, meals, readMeal } = await createFixture([{}]);
    await deleteMeal(context, meals[0]);
    expect(await readMeal(meals[0])).toBeNull();
    await restoreMeal(context, meals[0]);
    expect(await readMeal(meals[0])).toEqual(meals[0]);
  });

  test('refuses a food that no longer exists', async () => {
    const { context, cat } = await createFixture();
    await expect(logMeal(context, cat.id, 'missing', INPUT)).rejects.toMatchObject({
      userMessage: 'This food has been deleted.',
    });
  });

  test.each([
    ['logMeal', (context, meal) => logMeal(context, meal.catId, meal.foodId, INPUT)],
    ['updateMeal', (context, meal) => updateMeal(context, meal, INPUT)],
    ['deleteMeal', deleteMeal],
    ['restoreMeal', restoreMeal],
  ])('%s refuses a read-only cat', async (_name, writeMeal) => {
    const { context, cat, meals } = await createFixture([{}]);
    await context.database.write((transaction) => transaction.updateRow('cats', cat.id, { archived: true }));
    await expect(writeMeal(context, meals[0])).rejects.toThrow('is read-only');
  });
});

describe('loadDayLog', () => {
  test('lists only that date, in time order', async () => {
    const { readDayLog } = await createFixture([
      { time: '23:59' },
      { time: '00:00' },
      { date: '2027-01-09', time: '12:00' },
    ]);
    const { meals } = await readDayLog('2027-01-10');
    expect(meals.map((meal) => meal.time)).toEqual(['00:00', '23:59']);
  });

  test('keeps the target of an earlier day after the goal changes', async () => {
    const { context, cat, readDayLog } = await createFixture([], {
      weighIns: [{ daysAgo: 10, weightKg: 4 }],
    });
    const profile = { ...cat, goal: 'lose' as const, targetWeightKg: 3.5 };
    await updateCat(context, cat.id, { profile, weightKg: 4, photo: null });
    expect((await readDayLog('2027-01-09')).kcalTarget).toBe(240);
    expect((await readDayLog('2027-01-10')).kcalTarget).toBe(145);
  });
});

describe('listRecentFoods', () => {
  test('lists each food once with its last amount, newest first', async () => {
    const { readRecentFoods } = await createFixture([
      { grams: 20, date: '2027-01-09' },
      { food: CANNED_FOOD, grams: 85, time: '07:00' },
      { grams: 12, time: '09:00' },
    ]);
    expect(await readRecentFoods()).toEqual([
      ['House kibble', 12],
      ['House stew', 85],
    ]);
  });

  test('does not take the last amount from a back-dated meal', async () => {
    const { readRecentFoods } = await createFixture([{ grams: 12 }, { grams: 99, date: '2027-01-02' }]);
    expect(await readRecentFoods()).toEqual([['House kibble', 12]]);
  });

  test('excludes a deleted food', async () => {
    const { context, readRecentFoods } = await createFixture([{}, { food: TREAT, grams: 2 }]);
    await deleteFood(context, KIBBLE.id);
    expect(await readRecentFoods()).toEqual([['Fish bites', 2]]);
  });

  test.each([
    [{}, []],
    [{ name: 'Other' }, [['House kibble', 30]]],
    [{ brand: 'Other' }, [['House kibble', 30]]],
    [{ type: 'wet' as const }, [['House kibble', 30]]],
  ])('for a built-in food whose copy differs by %j lists %j', async (changes, expected) => {
    const { context, readRecentFoods } = await createFixture([{}]);
    await storeFood(context, { ...KIBBLE, source: 'builtin' });
    await storeFood(context, { ...KIBBLE, id: 'copy', kcalPer100g: 300, ...changes });
    expect(await readRecentFoods()).toEqual(expected);
  });

  test('excludes the meals of other cats', async () => {
    const { context, readRecentFoods } = await createFixture([{}]);
    const otherCat = await seedCat(context, { name: 'Pixel' });
    expect(await readRecentFoods(otherCat.id)).toEqual([]);
  });
});

test('finds a typical food of each type in the catalog', async () => {
  const { database } = await createTestContext();
  const foods = await database.read(listTypicalFoods);
  expect(foods.map((food) => food.type)).toEqual(['dry', 'wet', 'treat']);
});
