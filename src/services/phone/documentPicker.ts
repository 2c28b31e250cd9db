import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../documentPicker';

export function createPhoneDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // No type filter: mail and cloud apps often report a JSON file as application/octet-stream.
      // Android's content URI is readable as it is, and Expo Go denies access to the picker's cached copy.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
    },
  };
}
