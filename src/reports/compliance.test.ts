import fc from 'fast-check';

import { seedCat } from '../../dev/scenarios/seedCat';
import { createTestContext } from '../../test/createTestContext';
import { seedMealsByKcal } from '../../test/reportFixtures';
import { updateCat } from '../cats/catCommands';
import { shiftDays } from '../utils/localDate';
import { calculateCompliance, toWholePercent } from './compliance';
import { loadReportData } from './reportData';

const TODAY = '2027-01-10';
const DAYS = { from: '2027-01-01', to: '2027-01-09' };
const TARGETS = [{ date: '2027-01-01', kcalTarget: 240 }];

function createIntakes(kcalValues) {
  return kcalValues.map((kcal, index) => ({ date: shiftDays(DAYS.from, index), kcal }));
}

async function loadCompliance(context, cat, period = { from: '2026-12-31', to: TODAY }) {
  const data = await loadReportData(context.database, cat, period, TODAY);
  return data.compliance;
}

describe('calculateCompliance', () => {
  test.each([
    [215.9, 'under'],
    [216, 'within'],
    [264, 'within'],
    [264.1, 'over'],
  ])('%d of 240 kcal is %s target', (kcal, status) => {
    expect(calculateCompliance(DAYS, createIntakes([kcal]), TARGETS).dayCounts[status]).toBe(1);
  });

  test('the percentage is of the logged days only', () => {
    const { dayCounts, logged } = calculateCompliance(DAYS, createIntakes([240, 240, 240, 300]), TARGETS);

    expect(dayCounts).toEqual({ under: 0, within: 3, over: 1, notLogged: 5 });
    expect(logged.withinPercent).toBe(75);
  });

  test('there is no percentage without a logged day', () => {
    expect(calculateCompliance(DAYS, [], TARGETS).logged).toBeNull();
  });

  test('a new target applies from its own date', () => {
    const targets = [...TARGETS, { date: '2027-01-02', kcalTarget: 160 }];

    const { dayCounts, logged } = calculateCompliance(DAYS, createIntakes([240, 160, 240]), targets);

    expect(dayCounts).toMatchObject({ within: 2, over: 1 });
    expect(logged.meanTargetKcal).toBeCloseTo((240 + 160 + 160) / 3);
  });

  test('the mean intake ignores days without meals', () => {
    expect(calculateCompliance(DAYS, createIntakes([200, 260]), TARGETS).logged.meanKcal).toBe(230);
  });

  test('the four counts add up to the days of the period', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 500 }), { maxLength: 9 }), (kcalValues) => {
        const { dayCounts } = calculateCompliance(DAYS, createIntakes(kcalValues), TARGETS);
        expect(Object.values(dayCounts).reduce((sum, count) => sum + count)).toBe(9);
      }),
    );
  });
});

test.each([
  [0, 0],
  [1, 1],
  [500, 50],
  [999, 99],
  [1000, 100],
])('%d of 1000 is shown as %d percent', (part, expectedPercent) => {
  expect(toWholePercent(part, 1000)).toBe(expectedPercent);
});

describe('compliance from stored meals', () => {
  test('ten days at 240 of 240 kcal stay compliant after the goal changes to Lose', async () => {
    const context = await createTestContext();
    const cat = await seedCat(context, { weighIns: [{ daysAgo: 10, weightKg: 4 }] });
    await seedMealsByKcal(
      context,
      cat.id,
      Array.from({ length: 10 }, (_, index) => ({ daysAgo: index + 1, kcal: 240 })),
    );

    await updateCat(context, cat.id, { profile: { ...cat, goal: 'lose' }, weightKg: 4, photo: null });

    expect(await loadCompliance(context, cat)).toEqual({
      dayCounts: { under: 0, within: 10, over: 0, notLogged: 0 },
      logged: { dayCount: 10, withinPercent: 100, meanKcal: 240, meanTargetKcal: 240 },
    });
  });

  test('today is left out', async () => {
    const context = await createTestContext();
    const cat = await seedCat(context);
    await seedMealsByKcal(
      context,
      cat.id,
      [20, 0].map((daysAgo) => ({ daysAgo, kcal: 80 })),
    );

    expect(await loadCompliance(context, cat)).toEqual({
      dayCounts: { under: 0, within: 0, over: 0, notLogged: 10 },
      logged: null,
    });
  });

  test('the days before the first meal are left out', async () => {
    const context = await createTestContext();
    const cat = await seedCat(context);
    await seedMealsByKcal(context, cat.id, [{ daysAgo: 3, kcal: 240 }]);

    expect((await loadCompliance(context, cat)).dayCounts).toEqual({
      under: 0,
      within: 1,
      over: 0,
      notLogged: 2,
    });
  });

  test('a period of only today has no days', async () => {
    const context = await createTestContext();
    const cat = await seedCat(context, { mealDayCount: 5 });

    const { dayCounts } = await loadCompliance(context, cat, { from: TODAY, to: TODAY });

    expect(dayCounts).toEqual({ under: 0, within: 0, over: 0, notLogged: 0 });
  });

  test('a period in the past includes its first and last day, and no other', async () => {
    const context = await createTestContext();
    const cat = await seedCat(context);
    await seedMealsByKcal(
      context,
      cat.id,
      [6, 5, 3, 2].map((daysAgo) => ({ daysAgo, kcal: 240 })),
    );

    const { dayCounts } = await loadCompliance(context, cat, { from: '2027-01-05', to: '2027-01-07' });

    expect(dayCounts).toMatchObject({ within: 2, notLogged: 1 });
  });

  test('the meals of a day are added up', async () => {
    const context = await createTestContext();
    const cat = await seedCat(context);
    await seedMealsByKcal(
      context,
      cat.id,
      [70.1, 70.2, 75.7].map((kcal) => ({ daysAgo: 1, kcal })),
    );

    expect((await loadCompliance(context, cat)).dayCounts.within).toBe(1);
  });

  test('a target set before the period applies inside it', async () => {
    const context = await createTestContext();
    const weighIns = [
      { daysAgo: 90, weightKg: 6 },
      { daysAgo: 40, weightKg: 4 },
      { daysAgo: 0, weightKg: 5 },
    ];
    const cat = await seedCat(context, { weighIns });
    await seedMealsByKcal(context, cat.id, [{ daysAgo: 1, kcal: 240 }]);

    expect((await loadCompliance(context, cat)).logged.meanTargetKcal).toBe(240);
  });

  test('another cat’s meals do not count', async () => {
    const context = await createTestContext();
    const cat = await seedCat(context);
    await seedCat(context, { mealDayCount: 5 });

    expect((await loadCompliance(context, cat)).logged).toBeNull();
  });
});
