import fc from 'fast-check';

import { createWeightFormDefaults, createWeightFormSchema } from './weightForm';

function parseForm(values, overrides = {}) {
  const options = { unit: 'kg', birthDate: '2022-05-01', today: '2027-01-10', entry: null, ...overrides };
  const { data, error } = createWeightFormSchema(options).safeParse({
    ...createWeightFormDefaults(options),
    ...values,
  });
  return { ...data, errors: error?.flatten().fieldErrors };
}

test('stores kilograms rounded to the gram', () => {
  expect(parseForm({ weight: '4,2504' }).weightKg).toBe(4.25);
});

test('9 lb 6 oz is 4.252 kg', () => {
  expect(parseForm({ weight: '9', ounces: '6' }, { unit: 'lb' }).weightKg).toBe(4.252);
});

test('ounces alone are a weight', () => {
  expect(parseForm({ ounces: '12' }, { unit: 'lb' }).weightKg).toBe(0.34);
});

test('16 ounces are rejected at their field', () => {
  expect(parseForm({ weight: '9', ounces: '16' }, { unit: 'lb' }).errors).toEqual({
    ounces: ['Enter ounces from 0 to 15.9.'],
  });
});

test('ounces with fractional pounds are rejected', () => {
  expect(parseForm({ weight: '9.37', ounces: '4' }, { unit: 'lb' }).errors).toEqual({
    ounces: ['Use whole pounds with ounces, such as 9 lb 6 oz.'],
  });
});

test.each(['4,2,5', '1e1', '-4', '4kg2', '', '0.19', '15.01'])(
  '"%s" is rejected with the range',
  (weight) => {
    expect(parseForm({ weight }).errors).toEqual({ weight: ['Enter a weight from 0.2 to 15 kg.'] });
  },
);

test('the range is named in the unit of the owner', () => {
  expect(parseForm({ weight: '40' }, { unit: 'lb' }).errors).toEqual({
    weight: ['Enter a weight from 0.45 to 33 lb.'],
  });
});

test.each(['0.45', '33'])('the named limit of %s lb is accepted', (weight) => {
  expect(parseForm({ weight }, { unit: 'lb' }).errors).toBeUndefined();
});

test('editing only the note in pounds keeps any stored weight', () => {
  fc.assert(
    fc.property(fc.integer({ min: 200, max: 15000 }), (grams) => {
      const entry = { date: '2027-01-01', weightKg: grams / 1000, note: null };
      expect(parseForm({ note: 'After dinner' }, { unit: 'lb', entry }).weightKg).toBe(grams / 1000);
    }),
    { examples: [[4250]] },
  );
});

test('the edit form shows the precision that was typed', () => {
  const entry = { date: '2027-01-01', weightKg: 4.04, note: null };
  expect(createWeightFormDefaults({ unit: 'kg', entry }).weight).toBe('4.04');
});

test('holding the cat yields only the difference', () => {
  expect(parseForm({ method: 'holding', combinedWeight: '74.3', ownerWeight: '70.1' })).toEqual({
    weightKg: 4.2,
    date: '2027-01-10',
    note: null,
  });
});

test('a combined weight below the weight of the owner is rejected', () => {
  const { errors } = parseForm({ method: 'holding', combinedWeight: '70', ownerWeight: '74' });
  expect(errors).toEqual({ combinedWeight: ['This must be 0.2 to 15 kg more than your weight alone.'] });
});

test.each([
  ['2027-01-11', 'Choose today or an earlier date.'],
  ['2022-04-30', 'Choose a date from the birth date, May 1, 2022, on.'],
])('the date %s is rejected', (date, message) => {
  expect(parseForm({ weight: '4', date }).errors).toEqual({ date: [message] });
});

test('a note over 500 characters is rejected', () => {
  expect(parseForm({ weight: '4', note: 'x'.repeat(501) }).errors).toHaveProperty('note');
});

test('an entry keeps a stored date that a time zone change has made tomorrow', () => {
  const entry = { date: '2027-01-11', weightKg: 4, note: null };
  expect(parseForm({ note: 'Before the flight' }, { entry }).date).toBe('2027-01-11');
});
