import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export function createFakeBilling(_storeAccount: KeyValueStorage) {
  return {};
}
