import { formatSignedDifference, formatWeight, formatWeightDifference } from './units';

test.each([
  [4.04, 'kg', '4.0 kg'],
  [4.35, 'kg', '4.4 kg'],
  [4.25, 'lb', '9.4 lb'],
])('%d kg in %s is displayed as %s', (weightKg, unit, expected) => {
  expect(formatWeight(weightKg, unit)).toBe(expected);
});

test.each([
  [0.08, 'kg', '80 g'],
  [0.08, 'lb', '2.8 oz'],
  [1, 'kg', '1.0 kg'],
  [-1.6, 'lb', '3.5 lb'],
])('a difference of %d kg in %s is displayed as %s', (differenceKg, unit, expected) => {
  expect(formatWeightDifference(differenceKg, unit)).toBe(expected);
});

test('a difference that rounds to zero has no sign', () => {
  expect(formatSignedDifference(-0.0002, 'kg')).toBe('0 g');
});
