import { randomUUID } from 'node:crypto';

import { createMemoryFileStorage } from '../../dev/standIns/memoryFileStorage';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import { openTestConnection } from './sqlite';

const FILE_URI_PREFIX = 'file:///';

export function createFakeKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** A URI outside the storage, such as a picked photo's, reads as its own text. */
function createFakeFileStorage() {
  const contents = new Map<string, Uint8Array<ArrayBuffer>>();
  return createMemoryFileStorage({
    contents,
    getUri: (path) => FILE_URI_PREFIX + path,
    readUri: async (uri) => contents.get(uri.slice(FILE_URI_PREFIX.length)) ?? new TextEncoder().encode(uri),
  });
}

/** The services that hold data, with no dependency on React Native. The clock stands at 15:00 on 2027-01-10. */
export function createFakeStorageServices(databasePath?: string) {
  const connection = openTestConnection(databasePath);
  let currentTime = new Date('2027-01-10T15:00:00');
  return {
    connection,
    openConnection: async () => connection,
    keyValueStorage: createFakeKeyValueStorage(),
    files: createFakeFileStorage(),
    locale: { regionCode: 'GB' as string | null, uses24HourClock: false },
    createId: () => randomUUID() as string,
    clock: {
      now: () => currentTime,
      /** `time` without an offset is local, such as `2027-01-11T00:00:00`. */
      setTime(time: string) {
        currentTime = new Date(time);
      },
    },
  };
}
