import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createPhoneDocumentPicker } from './documentPicker';

jest.mock('expo-document-picker');

test('a picked document has the size and the text of its file', async () => {
  const file = new File(Paths.cache, 'copy.json');
  file.create();
  file.write('{}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'backup.json', uri: file.uri }] });
  const document = await createPhoneDocumentPicker().pickDocument();
  expect([document.name, document.sizeBytes, await document.readText()]).toEqual(['backup.json', 2, '{}']);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createPhoneDocumentPicker().pickDocument()).toBeNull();
});

test('only iOS copies the document to the cache', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await createPhoneDocumentPicker().pickDocument();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
});
