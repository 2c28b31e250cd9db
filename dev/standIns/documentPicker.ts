import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../../src/services/documentPicker';

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
    },
  };
}
