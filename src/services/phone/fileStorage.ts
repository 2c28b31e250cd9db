import { Directory, File, Paths } from 'expo-file-system';

import type { FileDirectory, FileStorage } from '../fileStorage';

/** The last four are created by the Expo modules of the same names. */
const CACHE_DIRECTORY_NAMES = ['exports', 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

function getDirectory(directory: FileDirectory): Directory {
  return new Directory(directory === 'exports' ? Paths.cache : Paths.document, directory);
}

function getFile(directory: FileDirectory, fileName: string): File {
  return new File(getDirectory(directory), fileName);
}

function createDirectory(directory: FileDirectory): void {
  getDirectory(directory).create({ idempotent: true, intermediates: true });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const phoneFileStorage: FileStorage = {
  getUri: (directory, fileName) => getFile(directory, fileName).uri,
  getSize(directory, fileName) {
    const file = getFile(directory, fileName);
    return file.exists ? file.size : null;
  },
  list(directory) {
    const parent = getDirectory(directory);
    return parent.exists ? parent.list().map((entry) => entry.name) : [];
  },
  read(directory, fileName, encoding) {
    const file = getFile(directory, fileName);
    return encoding === 'base64' ? file.base64() : file.text();
  },
  async write(directory, fileName, content, encoding) {
    createDirectory(directory);
    const file = getFile(directory, fileName);
    file.create({ overwrite: true });
    file.write(content, { encoding });
  },
  async copyFrom(sourceUri, directory, fileName) {
    createDirectory(directory);
    await new File(sourceUri).copy(getFile(directory, fileName), { overwrite: true });
  },
  remove: (directory, fileName) => deleteIfPresent(getFile(directory, fileName)),
  clearCache: () =>
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name))),
};
