import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Reads of the keys that match reject. */
  failingReadKeys: RegExp | null;
  /** Writes reject, as on a full disk. */
  isFull: boolean;
}

export function createFakeStorage(): FakeStorage {
  const storage: FakeStorage = {
    values: new Map(),
    failingReadKeys: null,
    isFull: false,
    async getItem(key) {
      if (storage.failingReadKeys?.test(key)) throw new Error(`Simulated read failure of ${key}`);
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.isFull) throw new Error(`Simulated full disk on write of ${key}`);
      storage.values.set(key, value);
    },
    async removeItem(key) {
      storage.values.delete(key);
    },
    getAllKeys: async () => [...storage.values.keys()],
  };
  return storage;
}
