import { seedCat } from '../../dev/scenarios/seedCat';
import { createTestContext } from '../../test/createTestContext';
import { updateCat } from '../cats/catCommands';
import { listGoalChanges } from '../cats/catRepository';
import { advanceLifeStages, getLifeStageNotice } from '../cats/lifeStageChanges';
import { deleteWeightEntry, logWeight } from '../weight/weightCommands';
import { getLatestWeightEntry } from '../weight/weightRepository';
import { getDailyTarget } from './targetRepository';

const TODAY = '2027-01-10';

async function createFixture(seed = {}) {
  const context = await createTestContext();
  const cat = await seedCat(context, { weighIns: [{ daysAgo: 10, weightKg: 4 }], ...seed });
  const read = (query, ...args) => context.database.read((reader) => query(reader, cat.id, ...args));
  return {
    context,
    read,
    getKcal: async (date) => (await read(getDailyTarget, date)).kcalTarget,
    log: (date, weightKg) => logWeight(context, cat.id, { date, weightKg, note: null }),
    edit: (changes) =>
      updateCat(context, cat.id, { profile: { ...cat, ...changes }, weightKg: 4, photo: null }),
  };
}

test('a new weigh-in changes the target from today on', async () => {
  const { log, getKcal } = await createFixture();
  await log(TODAY, 4.4);
  expect([await getKcal('2027-01-09'), await getKcal(TODAY), await getKcal('2027-02-01')]).toEqual([
    240, 255, 255,
  ]);
});

test('a back-dated weigh-in does not change the target', async () => {
  const { log, getKcal } = await createFixture();
  await log('2026-12-01', 5);
  expect(await getKcal(TODAY)).toBe(240);
});

test('the newest weigh-in of a date counts', async () => {
  const { log, getKcal } = await createFixture();
  await log(TODAY, 4.4);
  await log(TODAY, 3.8);
  expect(await getKcal(TODAY)).toBe(230);
});

test('a day before the first row uses the first row', async () => {
  const { log, getKcal } = await createFixture();
  await log(TODAY, 4.4);
  expect(await getKcal('2020-01-01')).toBe(240);
});

test('past days keep their target after the goal changes', async () => {
  const { edit, getKcal } = await createFixture();
  await edit({ goal: 'lose', targetWeightKg: 3.5 });
  expect([await getKcal('2027-01-09'), await getKcal(TODAY)]).toEqual([240, 145]);
});

test('a goal change is recorded with its date', async () => {
  const { edit, read } = await createFixture();
  await edit({ goal: 'gain' });
  expect(await read(listGoalChanges)).toEqual([{ date: TODAY, goal: 'gain' }]);
});

test.each([
  ['maintain', 'gain'],
  ['lose', 'maintain'],
  ['gain', 'lose'],
])('returning to %s from %s on the same day leaves no goal change', async (goal, temporaryGoal) => {
  const { edit, read } = await createFixture({ goal });
  await edit({ goal: temporaryGoal });
  await edit({ goal });
  expect(await read(listGoalChanges)).toEqual([]);
});

test('returning to a goal on a later day records both changes', async () => {
  const { context, edit, read } = await createFixture();
  await edit({ goal: 'gain' });
  context.clock.setTime('2027-01-11T08:00:00');
  await edit({ goal: 'maintain' });
  expect((await read(listGoalChanges)).map(({ goal }) => goal)).toEqual(['gain', 'maintain']);
});

test('a goal edited on the first day of the cat is not a change', async () => {
  const { edit, read } = await createFixture({ weighIns: [{ daysAgo: 0, weightKg: 4 }] });
  await edit({ goal: 'gain' });
  expect(await read(listGoalChanges)).toEqual([]);
});

test('a target set after the device date moved backwards still applies the next day', async () => {
  const { context, edit, getKcal } = await createFixture();
  await edit({ kcalOverride: 200 });
  context.clock.setTime('2027-01-09T20:00:00');
  await edit({ kcalOverride: 180 });
  expect(await getKcal(TODAY)).toBe(180);
});

test('deleting the latest weigh-in restores the target', async () => {
  const { context, log, read, getKcal } = await createFixture();
  await log(TODAY, 4.4);
  await deleteWeightEntry(context, await read(getLatestWeightEntry));
  expect(await getKcal(TODAY)).toBe(240);
});

test('the only weigh-in cannot be deleted', async () => {
  const { context, read } = await createFixture();
  const entry = await read(getLatestWeightEntry);
  await expect(deleteWeightEntry(context, entry)).rejects.toThrow('is the last one');
  expect(await read(getLatestWeightEntry)).toEqual(entry);
});

test('the first birthday lowers a 4 kg neutered cat from 495 to 240 kcal, with a notice', async () => {
  const { context, read } = await createFixture({ birthDate: '2026-01-11' });
  await advanceLifeStages(context.database, '2027-01-11');
  expect(await read(getLifeStageNotice)).toEqual({ previousKcal: 495, currentKcal: 240 });
});

test('a manual life stage does not follow the date', async () => {
  const { context, getKcal } = await createFixture({ birthDate: '2026-01-11', lifeStageManual: true });
  await advanceLifeStages(context.database, '2027-01-11');
  expect(await getKcal('2027-01-11')).toBe(495);
});

test('a life stage change that keeps the target leaves no notice', async () => {
  const { context, read } = await createFixture({ neuterDate: '2026-01-11' });
  await advanceLifeStages(context.database, '2027-01-11');
  expect(await read(getLifeStageNotice)).toBeNull();
});

describe('the notice of the first birthday', () => {
  async function getNoticeAfterEdit(changes) {
    const { context, edit, read } = await createFixture({ birthDate: '2026-01-11' });
    context.clock.setTime('2027-01-11T08:00:00');
    await advanceLifeStages(context.database, '2027-01-11');
    await edit({ lifeStage: 'adult', ...changes });
    return read(getLifeStageNotice);
  }

  test.each([
    { birthDate: '2026-04-11', lifeStage: 'kitten' },
    { lifeStage: 'postNeuter', lifeStageManual: true },
    { goal: 'gain' },
    { kcalOverride: 200 },
  ])('is deleted by the edit %j', async (changes) => {
    expect(await getNoticeAfterEdit(changes)).toBeNull();
  });

  test('stays after a change of name', async () => {
    expect(await getNoticeAfterEdit({ name: 'Mochi' })).toEqual({ previousKcal: 495, currentKcal: 240 });
  });
});
