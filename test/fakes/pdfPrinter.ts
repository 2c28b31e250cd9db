export function createFakePdfPrinter() {
  return {};
}
