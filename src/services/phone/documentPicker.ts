import type { DocumentPicker } from '../documentPicker';

export function createPhoneDocumentPicker(): DocumentPicker {
  return {};
}
