import type { FileStorage } from '../services/fileStorage';
import { RuleError } from '../utils/errors';
import type { LocalDate } from '../utils/localDate';
import type { Report } from './reportRepository';

/** Matches all but ASCII letters and digits and the blocks of other scripts: no separator, symbol or emoji remains. */
const UNSAFE_CHARACTERS = /[^A-Za-z0-9\u00C0-\u061B\u061D-\u1FFF\u3040-\uD7A3]+/;

/** "Miso-vet-report-2027-01-10.pdf" */
export function createExportFileName(catName: string, createdDate: LocalDate): string {
  const safeName = catName.split(UNSAFE_CHARACTERS).filter(Boolean).join('-') || 'Cat';
  return `${safeName}-vet-report-${createdDate}.pdf`;
}

/** Stores the PDF, and the HTML that the preview shows. */
export async function storeReportFiles(files: FileStorage, reportId: string, html: string, pdfUri: string) {
  await files.copyFrom(pdfUri, 'reports', `${reportId}.pdf`);
  await files.write('reports', `${reportId}.html`, html, 'utf8');
}

export function readReportHtml(files: FileStorage, reportId: string): Promise<string> {
  return files.read('reports', `${reportId}.html`, 'utf8');
}

/** Copies the PDF to the cache under the name that its recipient sees, and resolves to the URI of the copy. */
export async function exportReportPdf(files: FileStorage, report: Report, catName: string): Promise<string> {
  const storedName = `${report.id}.pdf`;
  if (files.getSize('reports', storedName) === null) {
    throw new RuleError(
      `File reports/${storedName} does not exist.`,
      'This report’s PDF is no longer on this phone.',
    );
  }
  const exportName = createExportFileName(catName, report.createdDate);
  await files.copyFrom(files.getUri('reports', storedName), 'exports', exportName);
  return files.getUri('exports', exportName);
}
