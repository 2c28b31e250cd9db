export function BrowserReportPreview() {
  return null;
}
