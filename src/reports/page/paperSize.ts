import type { PaperSize } from '../../services/pdfPrinter';

/** CSS has 96 pixels to the inch. */
export const PIXELS_PER_POINT = 96 / 72;

const LETTER: PaperSize = { width: 612, height: 792 };
const A4: PaperSize = { width: 595, height: 842 };

const LETTER_REGION_CODES = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export function choosePaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER : A4;
}
