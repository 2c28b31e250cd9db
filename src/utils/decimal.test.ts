import fc from 'fast-check';

import { parseDecimal } from './decimal';

test.each([
  ['4,25', 4.25],
  ['4.25', 4.25],
  [' 4.25 ', 4.25],
  ['.5', 0.5],
  ['4.', 4],
  ['４．２５', 4.25],
  ['٤٫٢٥', 4.25],
  ['۴٫۲۵', 4.25],
])('parses "%s"', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['4,2,5', '1e1', '-4', '4kg2', '', '.', '4 2', '0x10', 'Infinity'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('a comma and a point give the same number', () => {
  fc.assert(
    fc.property(fc.nat(9999), fc.nat(999), (whole, fraction) => {
      expect(parseDecimal(`${whole},${fraction}`)).toBe(Number(`${whole}.${fraction}`));
    }),
  );
});

test('any text gives null or a finite, non-negative number', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const value = parseDecimal(text);
      return value === null || (Number.isFinite(value) && value >= 0);
    }),
  );
});
