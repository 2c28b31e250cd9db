import { suggestLifeStage } from './lifeStage';

const TODAY = '2027-01-10';

test.each([
  ['the day before the first birthday', '2026-01-11', false, null, 'kitten'],
  ['the first birthday', '2026-01-10', false, null, 'adult'],
  ['a neutered kitten', '2026-06-01', true, '2026-12-01', 'kitten'],
  ['the day before the eleventh birthday', '2016-01-11', false, null, 'adult'],
  ['the eleventh birthday', '2016-01-10', false, null, 'senior'],
  ['a recently neutered senior', '2010-01-01', true, '2026-12-01', 'senior'],
  ['the last day of the year after neutering', '2022-01-01', true, '2026-01-11', 'postNeuter'],
  ['one year after neutering', '2022-01-01', true, '2026-01-10', 'adult'],
  ['a neutered cat without a date', '2022-01-01', true, null, 'adult'],
  ['an intact cat with a neuter date', '2022-01-01', false, '2026-12-01', 'adult'],
])('suggests the stage for %s', (_title, birthDate, neutered, neuterDate, expected) => {
  expect(suggestLifeStage({ birthDate, neutered, neuterDate }, TODAY)).toBe(expected);
});

test('a cat born on 29 February becomes an adult on 28 February', () => {
  expect(suggestLifeStage({ birthDate: '2024-02-29', neutered: false, neuterDate: null }, '2025-02-28')).toBe(
    'adult',
  );
});
