import type { DocumentPicker } from '../../src/services/documentPicker';

export function createBrowserDocumentPicker(): DocumentPicker {
  return {};
}
