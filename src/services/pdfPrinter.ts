/** In PostScript points, 72 to the inch. */
export type PaperSize = { width: number; height: number };

/** The app's TrueType fonts, in base64. */
export type EmbeddedFonts = { regular: string; semibold: string };

export type PdfPrinter = {
  loadFonts(): Promise<EmbeddedFonts>;
  /** Renders self-contained `html` without margins, and resolves to the URI of a temporary PDF file. */
  renderPdf(html: string, paperSize: PaperSize): Promise<string>;
  /** Opens the system's print dialog for the PDF file at `uri`. Also resolves if the dialog is cancelled. */
  printFile(uri: string): Promise<void>;
};
