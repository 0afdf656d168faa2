import type { KeyValueStorage } from '../../src/services/keyValueStorage';

/** Android stores a larger value, and then fails every read of it. */
const CURSOR_WINDOW_SIZE_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Reads of the keys that match reject. */
  failingReadKeys: RegExp | null;
  /** When true, writes reject as on a full disk. */
  isFull: boolean;
  /** When true, a write that `isFull` rejects is still stored, as on iOS. */
  storesRejectedWrites: boolean;
}

function exceedsCursorWindow(value: string): boolean {
  return (
    value.length * 3 > CURSOR_WINDOW_SIZE_BYTES &&
    new TextEncoder().encode(value).length > CURSOR_WINDOW_SIZE_BYTES
  );
}

export function createFakeStorage(): FakeStorage {
  const storage: FakeStorage = {
    values: new Map(),
    failingReadKeys: null,
    isFull: false,
    storesRejectedWrites: false,
    async getItem(key) {
      if (storage.failingReadKeys?.test(key)) throw new Error(`Simulated read failure of ${key}`);
      const value = storage.values.get(key) ?? null;
      if (value && exceedsCursorWindow(value)) throw new Error(`${key} exceeds the cursor window`);
      return value;
    },
    async setItem(key, value) {
      if (!storage.isFull || storage.storesRejectedWrites) storage.values.set(key, value);
      if (storage.isFull) throw new Error(`Simulated full disk on write of ${key}`);
    },
    async removeItem(key) {
      storage.values.delete(key);
    },
    getAllKeys: async () => [...storage.values.keys()],
  };
  return storage;
}
