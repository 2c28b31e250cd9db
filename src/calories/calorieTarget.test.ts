import fc from 'fast-check';

import { GOALS, LIFE_STAGES } from '../cats/cat';
import { calculateCalorieTarget, findGoalOfFactor } from './calorieTarget';
import { classifyIntake } from './intakeStatus';
import { describeUnusualTarget } from './targetWording';

function calculateTarget(overrides) {
  const defaults = {
    weightKg: 4,
    lifeStage: 'adult',
    neutered: true,
    goal: 'maintain',
    targetWeightKg: null,
    kcalOverride: null,
  };
  return calculateCalorieTarget({ ...defaults, ...overrides });
}

test('a 4 kg neutered adult gets 240 kcal', () => {
  expect(calculateTarget({})).toEqual({ rer: expect.closeTo(198, 1), factor: 1.2, kcalTarget: 240 });
});

test.each([
  ['kitten', false, 2.5],
  ['adult', false, 1.4],
  ['adult', true, 1.2],
  ['postNeuter', true, 1.2],
  ['senior', true, 1.1],
  ['senior', false, 1.1],
])('life stage %s with neutered %s has factor %s', (lifeStage, neutered, factor) => {
  expect(calculateTarget({ lifeStage, neutered }).factor).toBe(factor);
});

test('gain multiplies the factor by 1.2', () => {
  expect(calculateTarget({ goal: 'gain' })).toMatchObject({ factor: 1.44, kcalTarget: 285 });
});

test('gain ignores the target weight', () => {
  expect(calculateTarget({ goal: 'gain', targetWeightKg: 5 }).kcalTarget).toBe(285);
});

test('lose uses 0.8 at the target weight', () => {
  expect(calculateTarget({ goal: 'lose', targetWeightKg: 3.5 })).toMatchObject({
    factor: 0.8,
    kcalTarget: 145,
  });
});

test('lose without a target uses the current weight', () => {
  expect(calculateTarget({ goal: 'lose' }).kcalTarget).toBe(160);
});

test('a 2 kg kitten gets 295 kcal', () => {
  expect(calculateTarget({ weightKg: 2, lifeStage: 'kitten' }).kcalTarget).toBe(295);
});

test('the override is used without rounding', () => {
  expect(calculateTarget({ kcalOverride: 183 }).kcalTarget).toBe(183);
});

test('a calculated target is the positive multiple of 5 nearest to rer × factor', () => {
  const inputs = fc.record({
    weightKg: fc.double({ min: 0.2, max: 15, noNaN: true }),
    lifeStage: fc.constantFrom(...LIFE_STAGES),
    goal: fc.constantFrom(...GOALS),
    neutered: fc.boolean(),
  });
  fc.assert(
    fc.property(inputs, (input) => {
      const { rer, factor, kcalTarget } = calculateTarget(input);
      return kcalTarget > 0 && kcalTarget % 5 === 0 && Math.abs(kcalTarget - rer * factor) <= 2.5;
    }),
  );
});

test.each([
  [149, expect.stringContaining('below 150')],
  [150, null],
  [600, null],
  [601, expect.stringContaining('above 600')],
])('the warning for %i kcal follows the limits', (kcalTarget, expected) => {
  expect(describeUnusualTarget(kcalTarget)).toEqual(expected);
});

test.each([
  [215.9, 'under'],
  [216, 'within'],
  [264, 'within'],
  [264.1, 'over'],
])('%d of 240 kcal is %s', (kcalEaten, expected) => {
  expect(classifyIntake(kcalEaten, 240)).toBe(expected);
});

test.each(GOALS)('every factor of the goal %s identifies that goal', (goal) => {
  for (const lifeStage of LIFE_STAGES) {
    for (const neutered of [true, false]) {
      const { factor } = calculateCalorieTarget({ goal, lifeStage, neutered, weightKg: 4 });
      expect(findGoalOfFactor(factor)).toBe(goal);
    }
  }
});
