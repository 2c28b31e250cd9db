const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses an unsigned decimal with a point or a comma. Returns null for any other `text`. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

export function roundToDigits(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // toPrecision removes binary representation error, so that 4.35 rounds to 4.4.
  return Math.round(Number((value * scale).toPrecision(12))) / scale;
}
