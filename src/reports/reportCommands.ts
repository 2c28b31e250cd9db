import type { Cat } from '../cats/cat';
import { listCats } from '../cats/catRepository';
import { writeForCat } from '../cats/writeForCat';
import type { DateWindow } from '../charts/timeAxis';
import { removeOrphanedFiles, runWithFileCleanup } from '../files/orphanedFiles';
import { ENTITLEMENT, FREE_REPORT_USED } from '../premium/entitlement';
import { assertFeatureAllowed } from '../premium/gates';
import type { DataContext } from '../services/dataContext';
import type { PdfPrinter } from '../services/pdfPrinter';
import { resolveWeightUnit, WEIGHT_UNIT } from '../settings/weightUnit';
import { toLocalDate } from '../utils/localDate';
import { choosePaperSize } from './page/paperSize';
import { buildReportHtml } from './page/reportHtml';
import { loadReportData } from './reportData';
import { storeReportFiles } from './reportFiles';
import type { Report } from './reportRepository';

type ReportContext = DataContext & { pdfPrinter: PdfPrinter };
export type ReportInput = { period: DateWindow; note: string | null };

/** Checks the limit and spends the free report in one transaction, so that two requests cannot both pass. */
async function insertReport(context: DataContext, report: Report, html: string, pdfUri: string) {
  const { preferences, files } = context;
  let hasSpentFreeReport = false;
  try {
    await writeForCat(context, report.catId, async (transaction) => {
      assertFeatureAllowed(preferences, await listCats(transaction), 'report');
      await storeReportFiles(files, report.id, html, pdfUri);
      await transaction.insertRows('reports', [report]);
      if (preferences.get(ENTITLEMENT).premium) return;
      await preferences.set(FREE_REPORT_USED, true);
      hasSpentFreeReport = true;
    });
  } catch (error) {
    // The flag is outside SQLite, so a failed commit does not roll it back.
    if (hasSpentFreeReport) await preferences.set(FREE_REPORT_USED, false);
    throw error;
  }
}

/** Renders and stores a report. A failure leaves no record and no file, and does not spend the free report. */
export async function generateReport(
  context: ReportContext,
  cat: Cat,
  { period, note }: ReportInput,
): Promise<Report> {
  const { database, preferences, pdfPrinter, locale, clock, createId } = context;
  const now = clock.now();
  const today = toLocalDate(now);
  const paperSize = choosePaperSize(locale.regionCode);
  const data = await loadReportData(database, cat, period, today);
  const html = buildReportHtml(data, {
    note,
    paperSize,
    unit: resolveWeightUnit(preferences.get(WEIGHT_UNIT), locale),
    // The page also fits in the system font, which is better than no report.
    fonts: await pdfPrinter.loadFonts().catch(() => null),
  });
  const report = {
    id: createId(),
    catId: cat.id,
    fromDate: period.from,
    toDate: period.to,
    createdDate: today,
    createdAt: now.toISOString(),
  };
  try {
    // Rendering takes seconds, so it stays outside the transaction queue.
    await insertReport(context, report, html, await pdfPrinter.renderPdf(html, paperSize));
    return report;
  } finally {
    // A cleanup failure must not replace the result. The next start retries.
    await removeOrphanedFiles(context).catch(() => undefined);
  }
}

export async function deleteReport(context: DataContext, { id, catId }: Report): Promise<void> {
  await runWithFileCleanup(context, () =>
    writeForCat(context, catId, (transaction) => transaction.run('DELETE FROM reports WHERE id = ?', [id])),
  );
}
