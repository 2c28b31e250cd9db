export function FakeReportPreview() {
  return null;
}
