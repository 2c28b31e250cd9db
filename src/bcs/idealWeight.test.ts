import { seedCat, type CatSeed } from '../../dev/scenarios/seedCat';
import { createTestContext } from '../../test/createTestContext';
import type { WeightUnit } from '../utils/units';
import { suggestTargetWeightKg } from './idealWeight';

async function getSuggestion(
  seed: CatSeed,
  { date = '2027-01-10', score = 7, unit = 'kg' as WeightUnit } = {},
) {
  const context = await createTestContext();
  const cat = await seedCat(context, { weighIns: [{ daysAgo: 0, weightKg: 6 }], ...seed });
  return context.database.read((reader) => suggestTargetWeightKg(reader, cat, { date, score }, unit));
}

function createWeighIns(earlierKg: number, latestKg: number) {
  return [
    { daysAgo: 60, weightKg: earlierKg },
    { daysAgo: 0, weightKg: latestKg },
  ];
}

test('suggests 5 kg for a 6 kg adult at score 7', async () => {
  expect(await getSuggestion({})).toBe(5);
});

test('rounds to a tenth of a pound when the unit is lb', async () => {
  expect(await getSuggestion({}, { unit: 'lb' })).toBe(4.99);
});

test('suggests nothing at the ideal score', async () => {
  expect(await getSuggestion({}, { score: 5 })).toBeNull();
});

test('suggests nothing for a kitten', async () => {
  expect(await getSuggestion({ birthDate: '2026-04-01' })).toBeNull();
});

test('suggests nothing from a score given before the first birthday', async () => {
  expect(await getSuggestion({ birthDate: '2026-01-01' }, { date: '2026-12-01' })).toBeNull();
});

test('keeps the estimate while the cat loses weight after the score', async () => {
  expect(await getSuggestion({ weighIns: createWeighIns(6, 5.4) }, { date: '2026-11-12' })).toBe(5);
});

test('uses a later weigh-in if it is nearer to the score', async () => {
  expect(await getSuggestion({ weighIns: createWeighIns(4.8, 6) }, { date: '2027-01-09' })).toBe(5);
});

test('suggests nothing once the cat has reached the estimate', async () => {
  expect(await getSuggestion({ weighIns: createWeighIns(6, 5) }, { date: '2026-11-12' })).toBeNull();
});
