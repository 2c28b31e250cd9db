import { seedCat } from '../../../dev/scenarios/seedCat';
import { createTestContext } from '../../../test/createTestContext';
import { setGoalChange } from '../../cats/catRepository';
import { loadGoalEndDates } from './goalEndDates';

async function loadAfterChanges(firstGoal, changes) {
  const context = await createTestContext();
  const cat = await seedCat(context, { goal: firstGoal, weighIns: [{ daysAgo: 100, weightKg: 4 }] });
  return context.database.write(async (transaction) => {
    for (const change of changes) await setGoalChange(transaction, cat.id, change);
    return loadGoalEndDates(transaction, cat.id);
  });
}

test('no goal has ended without a goal change', async () => {
  expect(await loadAfterChanges('lose', [])).toEqual({});
});

test('the first goal ends at the first change', async () => {
  expect(await loadAfterChanges('lose', [{ date: '2026-12-01', goal: 'maintain' }])).toEqual({
    lose: '2026-12-01',
  });
});

test('a repeated goal has its latest end date', async () => {
  const changes = [
    { date: '2026-11-01', goal: 'maintain' },
    { date: '2026-12-01', goal: 'lose' },
    { date: '2027-01-01', goal: 'gain' },
  ];

  expect(await loadAfterChanges('lose', changes)).toEqual({ maintain: '2026-12-01', lose: '2027-01-01' });
});
