/** The fake file storage reads the returned URI as its own text. */
export const RENDERED_PDF_URI = 'file:///cache/Print/rendered.pdf';

export function createFakePdfPrinter() {
  return {
    loadFonts: jest.fn().mockResolvedValue({ regular: 'cmVndWxhcg==', semibold: 'c2VtaWJvbGQ=' }),
    renderPdf: jest.fn().mockResolvedValue(RENDERED_PDF_URI),
    printFile: jest.fn().mockResolvedValue(undefined),
  };
}
