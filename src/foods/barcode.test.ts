import fc from 'fast-check';

import { listEquivalentBarcodes, normalizeBarcode } from './barcode';

const DIGITS = [...'0123456789'];

function generateDigits(length) {
  return fc.string({ unit: fc.constantFrom(...DIGITS), minLength: length, maxLength: length });
}

function listValidCodes(payload, symbology?) {
  return DIGITS.map((digit) => payload + digit).filter((code) => normalizeBarcode(code, symbology));
}

describe('normalizeBarcode', () => {
  test('keeps an EAN-13 code', () => {
    expect(normalizeBarcode('4006381333931')).toBe('4006381333931');
  });

  test('keeps an EAN-8 code', () => {
    expect(normalizeBarcode('96385074')).toBe('96385074');
  });

  test.each([
    ['036000291452', undefined],
    ['036000291452', 'upc_a'],
    ['036000291452', 'ean13'],
    ['0036000291452', 'ean13'],
  ])('normalizes UPC-A %s reported as %s to 13 digits', (code, symbology) => {
    expect(normalizeBarcode(code, symbology)).toBe('0036000291452');
  });

  test.each([
    ['04252614', '0042100005264'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('expands UPC-E %s to %s', (code, expected) => {
    expect(normalizeBarcode(code, 'upc_e')).toBe(expected);
  });

  test.each(['ean8', undefined])(
    'keeps a code valid as EAN-8 and UPC-E when symbology is %s',
    (symbology) => {
      expect(normalizeBarcode('01234565', symbology)).toBe('01234565');
    },
  );

  test('expands a code without symbology that is only valid as UPC-E', () => {
    expect(normalizeBarcode('04252614')).toBe('0042100005264');
  });

  test('rejects a code that is invalid in the reported symbology', () => {
    expect(normalizeBarcode('04252614', 'ean8')).toBeNull();
    expect(normalizeBarcode('96385074', 'upc_e')).toBeNull();
  });

  test('ignores spaces and hyphens', () => {
    expect(normalizeBarcode(' 0 36000-29145 2 ')).toBe('0036000291452');
  });

  test.each(['', '425261', '036000291453', '00036000291452', '03600029145x', 'https://example.com'])(
    'rejects %j',
    (code) => {
      expect(normalizeBarcode(code)).toBeNull();
    },
  );

  test.each([7, 11, 12])('accepts exactly one check digit after %i digits', (length) => {
    fc.assert(
      fc.property(generateDigits(length), (payload) => {
        expect(listValidCodes(payload, 'ean8')).toHaveLength(1);
      }),
    );
  });

  test('rejects every single-digit error', () => {
    fc.assert(
      fc.property(
        generateDigits(12),
        fc.nat(12),
        fc.integer({ min: 1, max: 9 }),
        (payload, index, offset) => {
          const digits = [...listValidCodes(payload)[0]];
          digits[index] = String((Number(digits[index]) + offset) % 10);
          expect(normalizeBarcode(digits.join(''))).toBeNull();
        },
      ),
    );
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(fc.constantFrom(7, 11, 12).chain(generateDigits), (payload) => {
        const normalized = listValidCodes(payload).map((code) => normalizeBarcode(code));
        expect(normalized.map((code) => normalizeBarcode(code))).toEqual(normalized);
      }),
    );
  });
});

describe('listEquivalentBarcodes', () => {
  test.each(['4006381333931', '0036000291452', '96385074'])(
    'returns only %s, which has no UPC-E form',
    (code) => {
      expect(listEquivalentBarcodes(code)).toEqual([code]);
    },
  );

  test('relates the typed and the scanned form of every UPC-E code', () => {
    fc.assert(
      fc.property(generateDigits(6), (body) => {
        const [code] = listValidCodes(`0${body}`, 'upc_e');
        const typed = normalizeBarcode(code);
        const scanned = normalizeBarcode(code, 'upc_e');
        expect(listEquivalentBarcodes(typed)).toContain(scanned);
        expect(listEquivalentBarcodes(scanned)).toContain(typed);
      }),
    );
  });
});
