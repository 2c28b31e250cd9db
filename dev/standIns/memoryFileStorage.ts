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
  function setContent(path: string, content: Content | null) {
    if (content) contents.set(path, content);
    else contents.delete(path);
  }

  function list(directory: FileDirectory) {
    const prefix = `${directory}/`;
    return [...contents.keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
  }

  return {
    list,
    getUri: (directory, fileName) => getUri(`${directory}/${fileName}`),
    getSize: (directory, fileName) => contents.get(`${directory}/${fileName}`)?.length ?? null,
    async read(directory, fileName, encoding) {
      const content = contents.get(`${directory}/${fileName}`);
      if (!content) throw new Error(`File ${directory}/${fileName} does not exist.`);
      return encoding === 'base64' ? encodeBase64(content) : new TextDecoder().decode(content);
    },
    write: async (directory, fileName, text, encoding) =>
      setContent(
        `${directory}/${fileName}`,
        encoding === 'base64' ? decodeBase64(text) : new TextEncoder().encode(text),
      ),
    copyFrom: async (sourceUri, directory, fileName) =>
      setContent(`${directory}/${fileName}`, await readUri(sourceUri)),
    remove: (directory, fileName) => setContent(`${directory}/${fileName}`, null),
    clearCache: () => list('exports').forEach((fileName) => setContent(`exports/${fileName}`, null)),
  };
}
