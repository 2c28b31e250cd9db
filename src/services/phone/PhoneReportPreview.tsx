export function PhoneReportPreview() {
  return null;
}
