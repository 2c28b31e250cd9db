import { useRunAction } from '../components/useRunAction';
import { useRunExclusive } from '../components/useRunExclusive';
import { useServices } from '../services/ServicesContext';
import { formatPeriod } from './periodText';
import { deleteReport } from './reportCommands';
import { exportReportPdf } from './reportFiles';
import type { Report } from './reportRepository';

/** The actions on a stored report. Each reports its failure in the snackbar. `confirmAndDelete` resolves to its success. */
export function useReportActions(catName: string) {
  const services = useServices();
  const { files, shareSheet, pdfPrinter, dialogs } = services;
  const runAction = useRunAction();
  // The share sheet and the print dialog both reject a second request while they are open.
  const runExclusive = useRunExclusive();

  function sendPdf(report: Report, sendFile: (uri: string) => Promise<void>, failureMessage: string) {
    const exportAndSend = async () => sendFile(await exportReportPdf(files, report, catName));
    return runExclusive(() => runAction(exportAndSend, failureMessage));
  }

  async function confirmAndDelete(report: Report) {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this report?',
      message: `The PDF for ${formatPeriod({ from: report.fromDate, to: report.toDate })} will be removed from this phone. ${catName}’s records stay.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return (
      isConfirmed &&
      runAction(() => deleteReport(services, report), 'The report could not be deleted. Please try again.')
    );
  }

  return {
    shareReport: (report: Report) =>
      sendPdf(
        report,
        (uri) => shareSheet.shareFile(uri, 'pdf'),
        'The report could not be shared. Please try again.',
      ),
    printReport: (report: Report) =>
      sendPdf(
        report,
        (uri) => pdfPrinter.printFile(uri),
        'The report could not be printed. Please try again.',
      ),
    confirmAndDelete,
  };
}
