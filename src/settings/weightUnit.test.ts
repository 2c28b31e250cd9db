import { resolveWeightUnit } from './weightUnit';

test.each([
  ['US', 'lb'],
  ['DE', 'kg'],
  [null, 'kg'],
])('the default unit of region %s is %s', (regionCode, expected) => {
  expect(resolveWeightUnit(null, { regionCode })).toBe(expected);
});
