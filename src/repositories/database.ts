import { Mutex } from 'async-mutex';

import { createErrorLogger } from '../domain/common/logError';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { StorageError } from './storageError';
import {
  countBytes,
  decodeValue,
  encodeValue,
  isWithinSizeLimit,
  type Schema,
  type StoredValue,
} from './storedValue';

const KEY_PREFIX = 'aolado:';
export const DAMAGED_KEY_PREFIX = 'damaged:';

/** Identifies why a read omitted stored data. */
export type ReadProblem = 'read_failed' | 'damaged' | 'newer_format';

type WriteGuard = (key: string) => Promise<boolean>;

interface SharedState {
  mutexesByKey: Map<string, Mutex>;
  canWrite: WriteGuard;
}

/** Versioned JSON values over `KeyValueStorage`. Operations on one key run in call order. */
export class Database {
  constructor(
    private readonly storage: KeyValueStorage,
    readonly reportProblem: (problem: ReadProblem) => void,
    private readonly shared: SharedState = { mutexesByKey: new Map(), canWrite: async () => true },
  ) {}

  /**
   * Returns a database that shares this one's mutexes and reports read problems to `reportProblem`.
   */
  createView(reportProblem: (problem: ReadProblem) => void): Database {
    return new Database(this.storage, reportProblem, this.shared);
  }

  /**
   * Returns the mutex of `key`. A name that is not a storage key can serialize work on several
   * keys.
   */
  getMutex(key: string): Mutex {
    const mutex = this.shared.mutexesByKey.get(key) ?? new Mutex();
    this.shared.mutexesByKey.set(key, mutex);
    return mutex;
  }

  /** Returns the keys that start with `prefix`, in ascending order, after their queued writes. */
  async listKeys(prefix: string): Promise<string[]> {
    await Promise.all(
      [...this.shared.mutexesByKey]
        .filter(([key]) => key.startsWith(prefix))
        .map(([, mutex]) => mutex.waitForUnlock()),
    );
    const storageKeys = await this.storage.getAllKeys().catch(this.createReadFailure(prefix));
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(KEY_PREFIX + prefix))
      .map((storageKey) => storageKey.slice(KEY_PREFIX.length))
      .sort();
  }

  /** Returns the value of `key` with its status. It reports only a failed read, which rejects. */
  inspectValue<Data>(key: string, schema: Schema<Data>): Promise<StoredValue<Data>> {
    return this.getMutex(key).runExclusive(async () =>
      decodeValue(key, await this.readText(key), schema),
    );
  }

  /** Returns null for a missing value, and for a damaged or newer one, which it also reports. */
  async readValue<Data>(key: string, schema: Schema<Data>): Promise<Data | null> {
    const stored = await this.inspectValue(key, schema);
    if (stored.status === 'valid') return stored.data;
    if (stored.status !== 'missing') this.reportProblem(stored.status);
    return null;
  }

  /**
   * Replaces the value of `key` with the result of `applyChange`; a null result removes the key.
   * Nothing is written after a failed read, over a newer format or above the size limit. A damaged
   * value is copied to its own key first.
   */
  updateValue<Data, Result extends Data | null>(
    key: string,
    schema: Schema<Data>,
    applyChange: (current: Data | null) => Result,
  ): Promise<Result> {
    return this.getMutex(key).runExclusive(async () => {
      const previousText = await this.readText(key);
      const stored = decodeValue(key, previousText, schema);
      if (stored.status === 'newer_format') throw new StorageError('newer_format', key);

      const data = applyChange(stored.status === 'valid' ? stored.data : null);
      const text = data === null ? null : encodeValue(data);
      // Format 1 had no size limit, so a readable value above it may still shrink.
      if (text && !isWithinSizeLimit(text) && countBytes(text) > countBytes(previousText ?? '')) {
        throw new StorageError('limit_reached', key);
      }
      if (stored.status === 'damaged' && previousText)
        await this.copyDamagedText(key, previousText);
      await this.writeText(key, text, previousText);
      return data;
    });
  }

  /**
   * After this call, a write rejects with `closed` unless `canWrite` resolves to true for its key.
   */
  setWriteGuard(canWrite: WriteGuard): void {
    this.shared.canWrite = canWrite;
  }

  /** Waits for the writes in flight, then attempts to remove every key of the app but `keptKeys`. */
  async removeAllKeys(keptKeys: readonly string[]): Promise<void> {
    const keys = (await this.listKeys('')).filter((key) => !keptKeys.includes(key));
    const removals = keys.map((key) => this.storeText(key, null));
    await Promise.allSettled(removals);
    await Promise.all(removals);
  }

  private createReadFailure(key: string): (cause: unknown) => never {
    return (cause) => {
      this.reportProblem('read_failed');
      throw new StorageError('read_failed', key, cause);
    };
  }

  private readText(key: string): Promise<string | null> {
    return this.storage.getItem(KEY_PREFIX + key).catch(this.createReadFailure(key));
  }

  private async storeText(key: string, text: string | null): Promise<void> {
    try {
      if (text === null) await this.storage.removeItem(KEY_PREFIX + key);
      else await this.storage.setItem(KEY_PREFIX + key, text);
    } catch (cause) {
      throw new StorageError('write_failed', key, cause);
    }
  }

  /**
   * iOS keeps a rejected write in memory and persists it with a later one. Writing `previousText`
   * undoes that, even when the second write is rejected too.
   */
  private async writeText(
    key: string,
    text: string | null,
    previousText: string | null,
  ): Promise<void> {
    if (!(await this.shared.canWrite(key))) throw new StorageError('closed', key);
    try {
      await this.storeText(key, text);
    } catch (error) {
      await this.storeText(key, previousText).catch(createErrorLogger('Undoing a rejected write'));
      throw error;
    }
  }

  /** Copies `text` to the first free `damaged:<key>:<index>`, unless one already holds it. */
  private async copyDamagedText(key: string, text: string): Promise<void> {
    for (let index = 0; ; index += 1) {
      const damagedKey = `${DAMAGED_KEY_PREFIX}${key}:${index}`;
      const copiedText = await this.readText(damagedKey);
      if (copiedText === text) return;
      if (copiedText === null) return this.writeText(damagedKey, text, null);
    }
  }
}
