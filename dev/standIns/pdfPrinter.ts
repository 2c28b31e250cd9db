import type { PdfPrinter } from '../../src/services/pdfPrinter';

export function createBrowserPdfPrinter(): PdfPrinter {
  return {};
}
