import { listSaveConfirmations } from '../catConfirmations';
import { createCatFormDefaults, createCatFormSchema } from './catForm';

const ADULT_VALUES = { name: 'Miso', sex: 'female', ageYears: '4', neuterStatus: 'neutered', weight: '4' };
const DIETING_CAT = {
  name: 'Miso',
  sex: 'female',
  birthDate: '2022-01-01',
  neutered: true,
  neuterDate: null,
  lifeStage: 'adult',
  lifeStageManual: false,
  goal: 'lose',
  targetWeightKg: 4.2,
  kcalOverride: null,
  photoFile: null,
};

function parseForm(values, stored = null, unit = 'kg') {
  const options = { unit, today: '2027-01-10', stored };
  const { data, error } = createCatFormSchema(options).safeParse({
    ...createCatFormDefaults(options),
    ...(stored ? {} : ADULT_VALUES),
    ...values,
  });
  return { ...data, errors: error?.flatten().fieldErrors };
}

test('an approximate age becomes a birth date', () => {
  expect(parseForm({ ageYears: '2', ageMonths: '3' }).profile.birthDate).toBe('2024-10-10');
});

test('the name is trimmed', () => {
  expect(parseForm({ name: ' Miso ' }).profile.name).toBe('Miso');
});

test('an emoji counts as one character of the name', () => {
  expect(parseForm({ name: '🐈'.repeat(30) }).errors).toBeUndefined();
});

test('a chosen life stage is marked as manual', () => {
  expect(parseForm({ lifeStage: 'senior' }).profile).toMatchObject({
    lifeStage: 'senior',
    lifeStageManual: true,
  });
});

test('the neuter date of an intact cat is dropped', () => {
  expect(parseForm({ neuterStatus: 'intact', neuterDate: '2026-06-01' }).profile.neuterDate).toBeNull();
});

test.each([
  ['an empty name', { name: ' ' }, 'name'],
  ['a name of 31 characters', { name: 'x'.repeat(31) }, 'name'],
  ['a missing age', { ageYears: '' }, 'ageYears'],
  ['a future birth date', { birthMode: 'date', birthDate: '2027-01-11' }, 'birthDate'],
  ['a missing neuter status', { neuterStatus: null }, 'neuterStatus'],
  ['a neuter date before birth', { neuterDate: '2020-01-01' }, 'neuterDate'],
  ['postNeuter for an intact cat', { neuterStatus: 'intact', lifeStage: 'postNeuter' }, 'lifeStage'],
  ['lose for a kitten', { ageYears: '', ageMonths: '5', goal: 'lose' }, 'goal'],
  ['a loss target at the current weight', { goal: 'lose', targetWeight: '4' }, 'targetWeight'],
  ['a gain target below the current weight', { goal: 'gain', targetWeight: '3.9' }, 'targetWeight'],
  ['a target above 15 kg', { targetWeight: '15.1' }, 'targetWeight'],
  ['an override of 19', { kcalOverride: '19' }, 'kcalOverride'],
  ['an override of 2001', { kcalOverride: '2001' }, 'kcalOverride'],
  ['a fractional override', { kcalOverride: '180.5' }, 'kcalOverride'],
])('rejects %s at its field', (_title, values, field) => {
  expect(Object.keys(parseForm(values).errors)).toEqual([field]);
});

test('ounces with fractional pounds are rejected', () => {
  expect(parseForm({ ounces: '4' }, { cat: DIETING_CAT, weightKg: 4.252 }, 'lb').errors).toEqual({
    ounces: ['Use whole pounds with ounces, such as 9 lb 6 oz.'],
  });
});

test('ounces do not count in kg', () => {
  expect(parseForm({ weight: '4', ounces: '6' }).weightKg).toBe(4);
});

test('a reached target does not block the edit of another field', () => {
  expect(parseForm({ name: 'Mochi' }, { cat: DIETING_CAT, weightKg: 4.1 }).errors).toBeUndefined();
});

test('the birth date cannot move past the first weigh-in', () => {
  const stored = { cat: DIETING_CAT, weightKg: 5, firstWeightDate: '2023-01-01' };
  expect(parseForm({ birthDate: '2023-01-02' }, stored).errors.birthDate[0]).toContain('Jan 1, 2023');
});

test.each([
  ['2.8', 0],
  ['2.79', 1],
])('a target of %s kg from 4 kg needs %i confirmations', (targetWeight, expectedCount) => {
  expect(listSaveConfirmations(parseForm({ goal: 'lose', targetWeight }), null, 'kg')).toHaveLength(
    expectedCount,
  );
});
