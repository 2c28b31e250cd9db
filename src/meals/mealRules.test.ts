import fc from 'fast-check';

import { gramsSchema } from './amount/mealForm';
import { calculateGramsToFill, listPortions } from './amount/portions';
import { calculateBalance } from './calorieBalance';
import { calculateKcal } from './meal';
import { parseMealDate } from './mealDate';
import { formatKcal } from './mealText';
import { describeTreatShare } from './treatShare';

describe('calculateBalance against 240 kcal', () => {
  test.each([
    [0, 'under', 240, 'kcal remaining'],
    [215.9, 'under', 24, 'kcal remaining'],
    [216, 'within', 24, 'kcal remaining'],
    [240, 'within', 0, 'kcal remaining'],
    [264, 'within', 24, 'kcal over'],
    [264.1, 'over', 24, 'kcal over'],
  ])('classifies %d kcal as %s with %d %s', (kcal, status, kcalDifference, differenceLabel) => {
    expect(calculateBalance(kcal, 240, true)).toMatchObject({ status, kcalDifference, differenceLabel });
  });

  test('rounds so that the two figures add up to the target', () => {
    expect(calculateBalance(127.5, 240, true)).toMatchObject({ kcalEaten: 128, kcalDifference: 112 });
  });

  test('does not call the shortfall of an earlier day remaining', () => {
    expect(calculateBalance(100, 240, false).differenceLabel).toBe('kcal under');
  });
});

describe('describeTreatShare against 240 kcal', () => {
  const describeMeals = (...meals) => describeTreatShare({ meals, kcalTarget: 240 });

  test.each([
    [0.5, 'Treats 0.2% of target', false],
    [8, 'Treats 3% of target', false],
    [24, 'Treats 10% of target', false],
    [25, 'Treats 10.4% of target', true],
    [60, 'Treats 25% of target', true],
  ])('describes %d kcal as "%s"', (kcal, label, isHigh) => {
    expect(describeMeals({ foodType: 'treat', kcal }, { foodType: 'dry', kcal: 100 })).toEqual({
      label,
      isHigh,
    });
  });

  test('returns null without treats', () => {
    expect(describeMeals({ foodType: 'wet', kcal: 100 })).toBeNull();
  });
});

describe('gramsSchema', () => {
  test.each([
    ['1', 1],
    ['42,5', 42.5],
    [' 42.5 ', 42.5],
    ['1000', 1000],
  ])('parses %j', (text, grams) => {
    expect(gramsSchema.parse(text)).toBe(grams);
  });

  test.each(['', '0', '0.9', '1000.1', '-4', '1e1', '4,2,5', '50g'])('rejects %j with the range', (text) => {
    const messages = gramsSchema.safeParse(text).error.issues.map((issue) => issue.message);
    expect(messages).toEqual(['Enter an amount from 1 to 1000 g.']);
  });
});

describe('listPortions', () => {
  test('lists a quarter, half and whole serving', () => {
    expect(listPortions({ servingGrams: 85, servingUnit: 'can' })).toMatchObject([
      { label: '¼ can', value: 21.3 },
      { label: '½ can', value: 42.5 },
      { label: '1 can', value: 85 },
    ]);
  });

  test('omits a portion below 1 g', () => {
    const portions = listPortions({ servingGrams: 3, servingUnit: 'pouch' });
    expect(portions.map((portion) => portion.label)).toEqual(['½ pouch', '1 pouch']);
  });

  test('is empty for an unknown serving size', () => {
    expect(listPortions({ servingGrams: null, servingUnit: null })).toEqual([]);
  });
});

describe('calculateGramsToFill', () => {
  test('returns the largest whole amount that does not exceed remainingKcal', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 2000 }), fc.integer({ min: 1, max: 700 }), (kcal, density) => {
        const grams = calculateGramsToFill(kcal, density);
        expect(calculateKcal(grams, density)).toBeLessThanOrEqual(kcal);
        expect(calculateKcal(grams + 1, density)).toBeGreaterThan(kcal);
      }),
    );
  });

  test('returns 0 above the target', () => {
    expect(calculateGramsToFill(-20, 360)).toBe(0);
  });
});

describe('parseMealDate', () => {
  test('accepts an earlier date', () => {
    expect(parseMealDate('2027-01-09', '2027-01-10')).toBe('2027-01-09');
  });

  test.each([undefined, '', 'yesterday', '2026-02-30', '2027-01-11'])(
    'falls back to today for %j',
    (param) => {
      expect(parseMealDate(param, '2027-01-10')).toBe('2027-01-10');
    },
  );
});

test.each([
  [79.9, '80 kcal'],
  [0.42, '0.4 kcal'],
])('formatKcal formats %d as "%s"', (kcal, text) => {
  expect(formatKcal(kcal)).toBe(text);
});
