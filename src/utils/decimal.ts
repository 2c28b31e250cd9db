const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
/** Arabic-Indic, Persian and full-width digits. Each block starts at a multiple of 16. */
const LOCALIZED_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
const LOCALIZED_SEPARATOR_PATTERN = /[\u066B\uFF0C\uFF0E]/g;

/** Parses an unsigned decimal as a phone's keypad types it. Returns null for any other `text`. */
export function parseDecimal(text: string): number | null {
  const asciiText = text
    .trim()
    .replace(LOCALIZED_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(LOCALIZED_SEPARATOR_PATTERN, '.');
  if (!DECIMAL_PATTERN.test(asciiText)) return null;
  const value = Number(asciiText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Parses one part of a compound value, such as the ounces of a weight, where empty `text` means 0. */
export function parseDecimalOrZero(text: string): number | null {
  return text.trim() === '' ? 0 : parseDecimal(text);
}

export function roundToDigits(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // toPrecision removes binary representation error, so that 4.35 rounds to 4.4.
  return Math.round(Number((value * scale).toPrecision(12))) / scale;
}
