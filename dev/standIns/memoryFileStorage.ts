import type { FileDirectory, FileStorage } from '../../src/services/fileStorage';

type Content = Uint8Array<ArrayBuffer>;

type Options = {
  /** File contents by `<directory>/<fileName>`. */
  contents: Map<string, Content>;
  getUri(path: string): string;
  readUri(uri: string): Promise<Content>;
};

export function encodeBase64(content: Content): string {
  return btoa(Array.from(content, (byte) => String.fromCharCode(byte)).join(''));
}

export function decodeBase64(text: string): Content {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** File storage over a map, shared by the browser preview and the tests. */
export function createMemoryFileStorage({ contents, getUri, readUri }: Options): FileStorage {
  function listFiles(directory: FileDirectory) {
    const prefix = `${directory}/`;
    return [...contents.keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
  }

  return {
    list: listFiles,
    getUri: (directory, fileName) => getUri(`${directory}/${fileName}`),
    getSize: (directory, fileName) => contents.get(`${directory}/${fileName}`)?.length ?? null,
    async read(directory, fileName, encoding) {
      const content = contents.get(`${directory}/${fileName}`);
      if (!content) throw new Error(`File ${directory}/${fileName} does not exist.`);
      return encoding === 'base64' ? encodeBase64(content) : new TextDecoder().decode(content);
    },
    async write(directory, fileName, text, encoding) {
      const content = encoding === 'base64' ? decodeBase64(text) : new TextEncoder().encode(text);
      contents.set(`${directory}/${fileName}`, content);
    },
    async copyFrom(sourceUri, directory, fileName) {
      contents.set(`${directory}/${fileName}`, await readUri(sourceUri));
    },
    remove: (directory, fileName) => void contents.delete(`${directory}/${fileName}`),
    clearCache: () => listFiles('exports').forEach((fileName) => contents.delete(`exports/${fileName}`)),
  };
}
