const EAN_13_LENGTH = 13;
const UPC_E_PATTERN = /^[01]\d{7}$/;

/** Verifies the GS1 check digit: from the right, digits are weighted 1, 3, 1, 3 and sum to a multiple of 10. */
function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Restores the zeros that UPC-E suppresses. The last of the six `body` digits encodes their position. */
function restoreSuppressedZeros(body: string): string {
  const mode = body.slice(5);
  if (mode <= '2') return `${body.slice(0, 2)}${mode}0000${body.slice(2, 5)}`;
  if (mode === '3') return `${body.slice(0, 3)}00000${body.slice(3, 5)}`;
  if (mode === '4') return `${body.slice(0, 4)}00000${body.slice(4, 5)}`;
  return `${body.slice(0, 5)}0000${mode}`;
}

function expandUpcE(digits: string): string | null {
  if (!UPC_E_PATTERN.test(digits)) return null;
  const expanded = `0${digits.slice(0, 1)}${restoreSuppressedZeros(digits.slice(1, 7))}${digits.slice(7)}`;
  return hasValidCheckDigit(expanded) ? expanded : null;
}

function normalizeEightDigits(digits: string, symbology?: string | null): string | null {
  if (symbology === 'upc_e') return expandUpcE(digits);
  if (hasValidCheckDigit(digits)) return digits;
  return symbology === 'ean8' ? null : expandUpcE(digits);
}

/** Returns the digits of `code` without spaces and hyphens, or null unless there are 8, 12 or 13. */
export function extractBarcodeDigits(code: string): string | null {
  const digits = code.replace(/[\s-]/g, '');
  return /^(\d{8}|\d{12,13})$/.test(digits) ? digits : null;
}

/**
 * Returns 13 digits for EAN-13, UPC-A and UPC-E, 8 digits for EAN-8, and null for an invalid `code`.
 * `symbology` only distinguishes `upc_e` from `ean8`; without it, EAN-8 is tried first.
 */
export function normalizeBarcode(code: string, symbology?: string | null): string | null {
  const digits = extractBarcodeDigits(code);
  if (digits === null) return null;
  if (digits.length === 8) return normalizeEightDigits(digits, symbology);
  return hasValidCheckDigit(digits) ? digits.padStart(EAN_13_LENGTH, '0') : null;
}

/**
 * Returns the normalized `barcode` and its other encodings. About half of all UPC-E codes are also
 * valid EAN-8 codes, so the same package normalizes to 8 digits when typed and to 13 when scanned.
 */
export function listEquivalentBarcodes(barcode: string): string[] {
  if (barcode.length !== EAN_13_LENGTH) {
    const expanded = expandUpcE(barcode);
    return expanded === null ? [barcode] : [barcode, expanded];
  }
  const compressedCandidates = [
    `${barcode.slice(1, 4)}${barcode.slice(9, 12)}${barcode.slice(4, 5)}`,
    `${barcode.slice(1, 5)}${barcode.slice(10, 12)}3`,
    `${barcode.slice(1, 6)}${barcode.slice(11, 12)}4`,
    `${barcode.slice(1, 7)}${barcode.slice(11, 12)}`,
  ].map((prefix) => `${prefix}${barcode.slice(12)}`);
  return [barcode, ...compressedCandidates.filter((candidate) => expandUpcE(candidate) === barcode)];
}
