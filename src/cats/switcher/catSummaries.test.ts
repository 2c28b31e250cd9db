import { seedCat } from '../../../dev/scenarios/seedCat';
import { createTestContext } from '../../../test/createTestContext';
import { listCatSummaries } from './catSummaries';

const TODAY = '2027-01-10';

function loadSummaries(context, date = TODAY) {
  return context.database.read((reader) => listCatSummaries(reader, date));
}

test('each cat has its own latest weight and target', async () => {
  const context = await createTestContext();
  await seedCat(context, {
    weighIns: [
      { daysAgo: 9, weightKg: 4.4 },
      { daysAgo: 2, weightKg: 4 },
    ],
  });
  await seedCat(context, { name: 'Biscuit', kcalOverride: 300, weighIns: [{ daysAgo: 0, weightKg: 6 }] });

  expect(await loadSummaries(context)).toMatchObject([
    { cat: { name: 'Miso' }, weightKg: 4, weightDate: '2027-01-08', kcalTarget: 240 },
    { cat: { name: 'Biscuit' }, weightKg: 6, weightDate: TODAY, kcalTarget: 300 },
  ]);
});

test('the calories count only the meals of that cat on that date', async () => {
  const context = await createTestContext();
  await seedCat(context, { mealDayCount: 3 });
  await seedCat(context, { name: 'Biscuit' });
  const meals = await context.database.read((reader) =>
    reader.getAll<{ date: string; kcal: number }>('SELECT date, kcal FROM meals'),
  );
  const expectedKcal = meals.filter(({ date }) => date === TODAY).reduce((sum, { kcal }) => sum + kcal, 0);

  const [miso, biscuit] = await loadSummaries(context);

  expect(expectedKcal).toBeGreaterThan(0);
  expect(miso.kcalEaten).toBeCloseTo(expectedKcal);
  expect(biscuit.kcalEaten).toBe(0);
});
