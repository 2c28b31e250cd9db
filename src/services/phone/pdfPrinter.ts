import type { PdfPrinter } from '../pdfPrinter';

export function createPhonePdfPrinter(): PdfPrinter {
  return {};
}
