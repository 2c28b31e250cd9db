import type { Services } from '../../src/services/services';
import { createBrowserBarcodeCamera } from './barcodeCamera';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserReportPreview } from './BrowserReportPreview';
import { createBrowserDocumentPicker } from './documentPicker';
import { createBrowserFileStorage } from './fileStorage';
import { createBrowserNotifications } from './notifications';
import { createBrowserPdfPrinter } from './pdfPrinter';
import { installTextScale } from './textScale';

function downloadFile(uri: string, fileType: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = `tabbyweight.${fileType}`;
  link.click();
}

/** Replaces the services that have no browser implementation. */
export function createBrowserStandIns() {
  installTextScale();
  return {
    files: createBrowserFileStorage(),
    dialogs: { confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`) },
    openSystemSettings: () => window.alert('A phone opens its settings here.'),
    haptics: { playSuccess: () => undefined, playSelection: () => undefined },
    shareSheet: { shareFile: async (uri, fileType) => downloadFile(uri, fileType) },
    documentPicker: createBrowserDocumentPicker(),
    pdfPrinter: createBrowserPdfPrinter(),
    notifications: createBrowserNotifications(),
    barcodeCamera: createBrowserBarcodeCamera(),
    DateTimePicker: BrowserDateTimePicker,
    ReportPreview: BrowserReportPreview,
  } satisfies Partial<Services>;
}
