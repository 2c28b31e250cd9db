import { seedCat } from '../../dev/scenarios/seedCat';
import { createTestContext } from '../../test/createTestContext';
import { logWeight } from './weightCommands';
import { getHistoryStore, getSharedWeightHistory } from './weightHistoryStore';

test('the shared history includes a weigh-in that was just committed', async () => {
  const context = await createTestContext();
  const cat = await seedCat(context);
  await new Promise((resolve) => getHistoryStore(context.database, cat.id).subscribe(resolve));

  await logWeight(context, cat.id, { date: '2027-01-10', weightKg: 4.1, note: null });
  const { readings } = await getSharedWeightHistory(context.database, cat.id);

  expect(readings).toMatchObject([{ weightKg: 4.1 }]);
});
