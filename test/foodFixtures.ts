import { openDatabase, type Database } from '../src/database/database';
import type { Food } from '../src/foods/food';
import { insertFoods } from '../src/foods/foodRepository';
import { openTestConnection } from './fakes/sqlite';

export function buildFood(overrides: Partial<Food> = {}): Food {
  return {
    id: overrides.name ?? 'food-1',
    source: 'custom',
    name: 'House kibble',
    brand: null,
    type: 'dry',
    kcalPer100g: 360,
    barcode: null,
    isEstimate: false,
    servingGrams: null,
    servingUnit: null,
    hidden: false,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export async function openDatabaseWithFoods(foods: Partial<Food>[], connection = openTestConnection()) {
  const database = await openDatabase(connection);
  await database.write((transaction) => insertFoods(transaction, foods.map(buildFood)));
  return database;
}

/** Inserts a cat and its 50 g meal of 180 kcal, so that a foreign key references `foodId`. */
export function insertMealOfFood(database: Database, foodId: string) {
  return database.write(async (transaction) => {
    await transaction.run(
      `INSERT INTO cats (id, name, sex, birthDate, neutered, lifeStage, lifeStageManual, goal, createdAt, archived)
       VALUES ('meal-cat', 'Olive', 'female', '2020-01-01', 1, 'adult', 0, 'maintain', '2027-01-01', 0)`,
    );
    await transaction.run(
      `INSERT INTO meals (id, catId, foodId, foodName, foodType, kcalPer100g, grams, kcal, date, time, createdAt)
       VALUES ('meal-1', 'meal-cat', ?, 'Logged name', 'dry', 360, 50, 180, '2027-01-01', '08:00', '2027-01-01')`,
      [foodId],
    );
  });
}
