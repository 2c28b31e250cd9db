/** `photos` and `reports` are permanent; `exports` is part of the cache. */
export type FileDirectory = 'photos' | 'reports' | 'exports';
type FileEncoding = 'utf8' | 'base64';

/** The app's own files, addressed by name because iOS moves the container on each update. */
export type FileStorage = {
  getUri(directory: FileDirectory, fileName: string): string;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize(directory: FileDirectory, fileName: string): number | null;
  list(directory: FileDirectory): string[];
  read(directory: FileDirectory, fileName: string, encoding: FileEncoding): Promise<string>;
  /** Creates or replaces the file. */
  write(directory: FileDirectory, fileName: string, content: string, encoding: FileEncoding): Promise<void>;
  /** Creates or replaces the file with a copy of `sourceUri`. */
  copyFrom(sourceUri: string, directory: FileDirectory, fileName: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  remove(directory: FileDirectory, fileName: string): void;
  /** Removes `exports` and the temporary files of the pickers and the printer. */
  clearCache(): void;
};
