import type { FileStorage } from '../../src/services/fileStorage';
import { createMemoryFileStorage, decodeBase64, encodeBase64 } from './memoryFileStorage';

const STORAGE_KEY = 'dev.files';

/** Keeps the permanent files in the tab's session storage, so that they survive a reload. */
export function createBrowserFileStorage(): FileStorage {
  const storedFiles: [string, string][] = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '[]');
  const contents = new Map(storedFiles.map(([path, base64]) => [path, decodeBase64(base64)]));
  const objectUrls = new WeakMap<Uint8Array, string>();

  window.addEventListener('pagehide', () => {
    const permanentFiles = [...contents].filter(([path]) => !path.startsWith('exports/'));
    sessionStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(permanentFiles.map(([path, content]) => [path, encodeBase64(content)])),
    );
  });

  return createMemoryFileStorage({
    contents,
    getUri(path) {
      const content = contents.get(path);
      if (!content) return 'data:,';
      const url = objectUrls.get(content) ?? URL.createObjectURL(new Blob([content]));
      objectUrls.set(content, url);
      return url;
    },
    readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  });
}
