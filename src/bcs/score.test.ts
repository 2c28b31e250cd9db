import { estimateIdealWeightKg, needsVetAdvice, SCORES } from './score';
import { getScoreLabel } from './scoreDescriptions';

describe('estimateIdealWeightKg', () => {
  test.each([
    [5.5, 6, 5],
    [6, 7, 5],
    [7, 8, 5.385],
    [7, 9, 5],
  ])('converts %d kg at score %d to %d kg', (weightKg, score, expectedKg) => {
    expect(estimateIdealWeightKg(weightKg, score)).toBe(expectedKg);
  });

  test.each([1, 4, 5])('returns null at score %d', (score) => {
    expect(estimateIdealWeightKg(4, score)).toBeNull();
  });
});

test('suggests the vet at scores 1 to 3 and 8 to 9', () => {
  expect(SCORES.filter(needsVetAdvice)).toEqual([1, 2, 3, 8, 9]);
});

test('labels the nine classes in order', () => {
  expect(SCORES.map(getScoreLabel)).toEqual([
    'Very thin',
    'Thin',
    'Underweight',
    'Lean',
    'Ideal',
    'Slightly overweight',
    'Overweight',
    'Obese',
    'Very obese',
  ]);
});
