import { seedCat } from '../../dev/scenarios/seedCat';
import { deleteBcsEntry, logBcs, updateBcsEntry } from '../../src/bcs/bcsCommands';
import { addCat, deleteCat, switchToMaintain, updateCat } from '../../src/cats/catCommands';
import { listCats } from '../../src/cats/catRepository';
import { advanceLifeStages } from '../../src/cats/lifeStageChanges';
import { archiveCat, unarchiveCat } from '../../src/cats/switcher/archiveCommands';
import { removeOrphanedFiles } from '../../src/files/orphanedFiles';
import { FOOD_CATALOG } from '../../src/foods/catalog';
import { syncFoodCatalog } from '../../src/foods/catalogSync';
import { deleteFood, saveOwnerFood } from '../../src/foods/foodCommands';
import { deleteMeal, logMeal, updateMeal } from '../../src/meals/mealCommands';
import { generateReport } from '../../src/reports/reportCommands';
import { deleteWeightEntry, logWeight, updateWeightEntry } from '../../src/weight/weightCommands';
import { populateContext, takeSnapshot } from '../backupData';
import { createTestContext } from '../createTestContext';
import { failEachStatement } from '../failEachStatement';
import { createFakePdfPrinter } from '../fakes/pdfPrinter';
import { grantPremium } from '../grantPremium';

const date = '2027-01-10';
const photo = { pickedUri: 'file:///cache/picked.jpg' };
const WEIGHT = { date, weightKg: 5.5, note: null };
const SCORE = { date, score: 6, note: null, photo };
const MEAL = { date, time: '09:00', grams: 20 };
const FOOD = {
  name: 'Kibble',
  brand: null,
  type: 'dry',
  kcalPer100g: 360,
  barcode: null,
  servingGrams: null,
  servingUnit: null,
};

const WRITES = {
  addCat: ({ context, cat }) => addCat(context, { profile: cat, weightKg: 4, photo }),
  updateCat: ({ context, cat }) =>
    updateCat(context, cat.id, { profile: { ...cat, goal: 'maintain' }, weightKg: 5.5, photo }),
  switchToMaintain: ({ context, cat }) => switchToMaintain(context, cat.id),
  deleteCat: ({ context, cat }) => deleteCat(context, cat.id),
  archiveCat: ({ context, cat }) => archiveCat(context, cat.id),
  unarchiveCat: ({ context }) => unarchiveCat(context, 'archived'),
  advanceLifeStages: ({ context }) => advanceLifeStages(context.database, '2035-01-01'),
  logWeight: ({ context, cat }) => logWeight(context, cat.id, WEIGHT),
  updateWeightEntry: ({ context, weightEntry }) => updateWeightEntry(context, weightEntry, WEIGHT),
  deleteWeightEntry: ({ context, weightEntry }) => deleteWeightEntry(context, weightEntry),
  logBcs: ({ context, cat }) => logBcs(context, cat.id, SCORE),
  updateBcsEntry: ({ context, bcsEntry }) => updateBcsEntry(context, bcsEntry, SCORE),
  deleteBcsEntry: ({ context, bcsEntry }) => deleteBcsEntry(context, bcsEntry),
  logMeal: ({ context, cat }) => logMeal(context, cat.id, 'sample-wet', MEAL),
  updateMeal: ({ context, meal }) => updateMeal(context, meal, MEAL),
  deleteMeal: ({ context, meal }) => deleteMeal(context, meal),
  saveOwnerFood: ({ context }) => saveOwnerFood(context, FOOD, { source: 'custom' }),
  deleteFood: ({ context }) => deleteFood(context, 'sample-wet'),
  syncFoodCatalog: ({ context }) => syncFoodCatalog(context.database, { ...FOOD_CATALOG, version: 'next' }),
  generateReport: ({ context, cat }) =>
    generateReport({ ...context, pdfPrinter: createFakePdfPrinter() }, cat, {
      period: { from: '2027-01-01', to: date },
      note: null,
    }),
};

async function createFixture() {
  const context = await createTestContext();
  await populateContext(context);
  await seedCat(context, { id: 'archived', archived: true });
  await grantPremium(context);
  const selectFirstRow = (tableName) =>
    context.database.read((reader) => reader.getFirst(`SELECT * FROM ${tableName} ORDER BY rowid`));
  return {
    context,
    cat: (await context.database.read(listCats))[0],
    weightEntry: await selectFirstRow('weightEntries'),
    bcsEntry: await selectFirstRow('bcsEntries'),
    meal: await selectFirstRow('meals'),
  };
}

test.each(Object.keys(WRITES))('%s saves nothing if any one of its statements fails', async (writeName) => {
  const fixture = await createFixture();
  const { context } = fixture;
  const expected = await takeSnapshot(context);

  async function verifyUnchanged() {
    // The next start removes a photo that was copied for the failed write.
    await removeOrphanedFiles(context);
    expect(await takeSnapshot(context)).toEqual(expected);
  }
  await failEachStatement(context, () => WRITES[writeName](fixture), verifyUnchanged);

  expect(await takeSnapshot(context)).not.toEqual(expected);
});
