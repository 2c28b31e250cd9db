import fc from 'fast-check';

import { convertToKcalPer100g, isPlausibleDensity } from './energy';

describe('convertToKcalPer100g', () => {
  test.each([
    ['360', 'kcalPer100g', 360],
    ['83,7', 'kcalPer100g', 83.7],
    ['3600', 'kcalPerKg', 360],
    ['3,600', 'kcalPerKg', 360],
    ['3.600', 'kcalPerKg', 360],
    [' 3 600 ', 'kcalPerKg', 360],
    ['3,612.8', 'kcalPerKg', 361.3],
    ['3.612,8', 'kcalPerKg', 361.3],
    ['918,5', 'kcalPerKg', 91.9],
    ['350', 'kjPer100g', 83.7],
    ['1.506', 'kjPer100g', 359.9],
  ])('converts %j in %s to %d', (text, unit, expected) => {
    expect(convertToKcalPer100g(text, unit, null)).toBe(expected);
  });

  test('converts 78 kcal per 85 g can to 91.8', () => {
    expect(convertToKcalPer100g('78', 'kcalPerServing', 85)).toBe(91.8);
  });

  test.each([null, 0])('returns null for kcal per serving when servingGrams is %s', (servingGrams) => {
    expect(convertToKcalPer100g('78', 'kcalPerServing', servingGrams)).toBeNull();
  });

  test.each(['', '3,6,0', '3,600,5', '-3600', '3e3', '3600 kcal'])('rejects %j', (text) => {
    expect(convertToKcalPer100g(text, 'kcalPerKg', null)).toBeNull();
  });

  test('gives the same result for kcal/kg in every locale format', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 10, max: 7000 }),
        fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
        (kcalPerKg, locale) => {
          expect(convertToKcalPer100g(kcalPerKg.toLocaleString(locale), 'kcalPerKg', null)).toBe(
            kcalPerKg / 10,
          );
        },
      ),
    );
  });
});

describe('isPlausibleDensity', () => {
  test.each([
    [400, 'wet', false],
    [90, 'wet', true],
    [90, 'dry', false],
    [400, 'dry', true],
    [40, 'treat', true],
    [2, 'treat', false],
  ])('%d kcal/100 g of type %s gives %s', (kcalPer100g, type, expected) => {
    expect(isPlausibleDensity(kcalPer100g, type)).toBe(expected);
  });
});
