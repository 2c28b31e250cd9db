import { formatAge } from './catLabels';

const TODAY = '2027-01-10';

test.each([
  ['2026-11-28', '6 weeks'],
  ['2025-11-10', '14 months'],
  ['2021-11-10', '5 years'],
])('the age for birth date %s is %s', (birthDate, expected) => {
  expect(formatAge(birthDate, TODAY)).toBe(expected);
});
