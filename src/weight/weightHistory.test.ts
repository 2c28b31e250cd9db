import { seedCat } from '../../dev/scenarios/seedCat';
import { createTestContext } from '../../test/createTestContext';
import { logWeight } from './weightCommands';
import { loadWeightHistory } from './weightHistory';

test('lists every entry of a date, and charts the newest', async () => {
  const context = await createTestContext();
  const weighIns = [
    { daysAgo: 7, weightKg: 3.9 },
    { daysAgo: 0, weightKg: 4 },
  ];
  const cat = await seedCat(context, { weighIns });
  await logWeight(context, cat.id, { date: '2027-01-10', weightKg: 4.1, note: null });

  const { entries, readings } = await context.database.read((reader) => loadWeightHistory(reader, cat.id));

  expect(entries.map(({ weightKg }) => weightKg)).toEqual([4.1, 4, 3.9]);
  expect(readings.map(({ weightKg }) => weightKg)).toEqual([3.9, 4.1]);
});
