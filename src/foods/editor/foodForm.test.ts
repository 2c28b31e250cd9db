import {
  createDensityConfirmation,
  createFoodFormDefaults,
  describeEnergy,
  foodFormSchema,
} from './foodForm';

function buildValues(overrides) {
  return { ...createFoodFormDefaults({ name: 'Kibble', kcalPer100g: 360 }), ...overrides };
}

function parseForm(overrides) {
  return foodFormSchema.parse(buildValues(overrides));
}

function listErrors(overrides) {
  return foodFormSchema.safeParse(buildValues(overrides)).error.flatten().fieldErrors;
}

describe('foodFormSchema', () => {
  test('trims text and turns blank optional fields into null', () => {
    expect(parseForm({ name: ' Kibble ', brand: ' ', barcode: ' ' })).toEqual({
      name: 'Kibble',
      brand: null,
      type: 'dry',
      kcalPer100g: 360,
      servingGrams: null,
      servingUnit: null,
      barcode: null,
    });
  });

  test('keeps the serving of a figure per can', () => {
    const food = parseForm({ type: 'wet', energy: '78', energyUnit: 'kcalPerServing', servingGrams: '85' });

    expect(food).toMatchObject({ kcalPer100g: 91.8, servingGrams: 85, servingUnit: 'can' });
  });

  test('normalizes the barcode', () => {
    expect(parseForm({ barcode: '036000291452' }).barcode).toBe('0036000291452');
  });

  test.each(['1', '700'])('accepts %s kcal/100 g', (energy) => {
    expect(parseForm({ energy }).kcalPer100g).toBe(Number(energy));
  });

  test.each([
    [{ energy: '0.9' }, '1 to 700 kcal/100 g'],
    [{ energy: '700.1' }, '1 to 700 kcal/100 g'],
    [{ energy: '3,6,0' }, '1 to 700 kcal/100 g'],
    [{ energy: '9,000', energyUnit: 'kcalPerKg' }, '10 to 7000 kcal/kg'],
    [{ energy: '', energyUnit: 'kjPer100g' }, '5 to 2928 kJ/100 g'],
  ])('rejects %j with the range in that unit', (overrides, expectedRange) => {
    expect(listErrors(overrides)).toEqual({ energy: [`Enter a number from ${expectedRange}.`] });
  });

  test.each([
    [{ type: 'wet', energy: '78', servingGrams: '3' }, '1 to 21 kcal/can', 'can'],
    [{ energy: '900', servingGrams: '100' }, '1 to 700 kcal/cup', 'cup'],
  ])('rejects %j per serving with the range and the weight unit', (overrides, expectedRange, servingUnit) => {
    expect(listErrors({ ...overrides, energyUnit: 'kcalPerServing' })).toEqual({
      energy: [
        `Enter a number from ${expectedRange}, or check that the ${servingUnit}’s weight is in grams (3 oz is 85 g).`,
      ],
    });
  });

  test.each([
    [{ name: ' ' }, 'name'],
    [{ name: 'a'.repeat(81) }, 'name'],
    [{ brand: 'a'.repeat(81) }, 'brand'],
    [{ energyUnit: 'kcalPerServing' }, 'servingGrams'],
    [{ servingGrams: '0' }, 'servingGrams'],
    [{ barcode: '036000291453' }, 'barcode'],
  ])('rejects %j at field %s', (overrides, field) => {
    expect(Object.keys(listErrors(overrides))).toEqual([field]);
  });

  test('reports every invalid field at once', () => {
    const errors = listErrors({ name: '', energy: 'x', energyUnit: 'kcalPerServing', barcode: '1' });

    expect(Object.keys(errors).sort()).toEqual(['barcode', 'energy', 'name', 'servingGrams']);
  });
});

describe('describeEnergy', () => {
  test.each([
    [{ energy: '3,600', energyUnit: 'kcalPerKg' }, '360 kcal/100 g'],
    [{ energy: '91.8', servingGrams: '85', servingUnit: 'pouch' }, '91.8 kcal/100 g · 78 kcal/pouch'],
    [{ energy: '3600' }, null],
  ])('describes %j as %j', (overrides, expected) => {
    expect(describeEnergy(buildValues(overrides))).toBe(expected);
  });
});

describe('createDensityConfirmation', () => {
  const denseWetFood = { type: 'wet', kcalPer100g: 400 };

  test.each([
    [denseWetFood, 'That is high for wet food'],
    [{ type: 'dry', kcalPer100g: 90 }, 'That is low for dry food'],
    [{ type: 'dry', kcalPer100g: 400 }, undefined],
  ])('gives %j the title %j', (input, expected) => {
    expect(createDensityConfirmation(input, {})?.title).toBe(expected);
  });

  test('returns null for a density that was already confirmed', () => {
    expect(createDensityConfirmation(denseWetFood, denseWetFood)).toBeNull();
  });
});
