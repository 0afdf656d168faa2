import { z } from 'zod/v3';

import type { KeyValueStorage } from '../services/keyValueStorage';
import { StorageError } from './storageError';

const FORMAT_VERSION = 1;

const KEY_PREFIX = 'aolado:';
export const DAMAGED_KEY_PREFIX = 'damaged:';

/** Why a read returned less than the phone holds. */
export type ReadProblem = 'read_failed' | 'damaged' | 'newer_format';

const envelopeSchema = z.object({ version: z.number().int().min(1), data: z.unknown() });

type StoredValue<Data> =
  | { status: 'valid'; data: Data }
  | { status: 'missing' | 'newer_format' }
  | { status: 'damaged'; text: string };

function decodeValue<Data>(text: string | null, schema: z.ZodType<Data>): StoredValue<Data> {
  if (text === null) return { status: 'missing' };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { status: 'newer_format' };
    return { status: 'valid', data: schema.parse(data) };
  } catch {
    return { status: 'damaged', text };
  }
}

/** Versioned JSON values over `KeyValueStorage`. Operations on one key run in call order. */
export class Database {
  private readonly queues = new Map<string, Promise<unknown>>();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly reportProblem: (problem: ReadProblem) => void,
  ) {}

  /** Returns whether `key` holds any value, readable or not. */
  hasKey(key: string): Promise<boolean> {
    return this.enqueueOperation(key, async () => (await this.readText(key)) !== null);
  }

  /** Returns the keys that start with `prefix`, in ascending order. */
  async listKeys(prefix: string): Promise<string[]> {
    await this.waitForQueues();
    const storageKeys = await this.storage.getAllKeys().catch(this.createReadFailure(prefix));
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(KEY_PREFIX + prefix))
      .map((storageKey) => storageKey.slice(KEY_PREFIX.length))
      .sort();
  }

  /** Returns null for a missing value, and for a damaged or newer one, which it also reports. */
  readValue<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null> {
    return this.enqueueOperation(key, async () => {
      const stored = decodeValue(await this.readText(key), schema);
      if (stored.status === 'valid') return stored.data;
      if (stored.status !== 'missing') this.reportProblem(stored.status);
      return null;
    });
  }

  /**
   * Replaces the value of `key` with the result of `change`; a null result removes the key.
   * Nothing is written after a failed read or over a newer format. A damaged value is copied to
   * its own key first.
   */
  updateValue<Data, Result extends Data | null>(
    key: string,
    schema: z.ZodType<Data>,
    change: (current: Data | null) => Result,
  ): Promise<Result> {
    return this.enqueueOperation(key, async () => {
      const stored = decodeValue(await this.readText(key), schema);
      if (stored.status === 'newer_format') throw new StorageError('newer_format', key);

      const data = change(stored.status === 'valid' ? stored.data : null);
      if (stored.status === 'damaged') await this.keepDamagedText(key, stored.text);
      await this.writeText(
        key,
        data === null ? null : JSON.stringify({ version: FORMAT_VERSION, data }),
      );
      return data;
    });
  }

  /**
   * Removes every key of the app but `keptKeys`, after the writes in flight have settled. This
   * instance then refuses all writes, so that no late write restores a record.
   */
  async eraseAndClose(keptKeys: readonly string[]): Promise<void> {
    this.isClosed = true;
    const keys = (await this.listKeys('')).filter((key) => !keptKeys.includes(key));
    await Promise.all(
      keys.map((key) =>
        this.storage.removeItem(KEY_PREFIX + key).catch((cause: unknown) => {
          throw new StorageError('write_failed', key, cause);
        }),
      ),
    );
  }

  private enqueueOperation<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    const result = (this.queues.get(key) ?? Promise.resolve()).then(operation);
    this.queues.set(
      key,
      result.catch(() => undefined),
    );
    return result;
  }

  private async waitForQueues(): Promise<void> {
    await Promise.all(this.queues.values());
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

  private async writeText(key: string, text: string | null): Promise<void> {
    if (this.isClosed) throw new StorageError('closed', key);
    try {
      if (text === null) await this.storage.removeItem(KEY_PREFIX + key);
      else await this.storage.setItem(KEY_PREFIX + key, text);
    } catch (cause) {
      throw new StorageError('write_failed', key, cause);
    }
  }

  /** Copies `text` to the first free `damaged:<key>:<index>`, unless one already holds it. */
  private async keepDamagedText(key: string, text: string): Promise<void> {
    for (let index = 0; ; index += 1) {
      const damagedKey = `${DAMAGED_KEY_PREFIX}${key}:${index}`;
      const keptText = await this.readText(damagedKey);
      if (keptText === text) return;
      if (keptText === null) return this.writeText(damagedKey, text);
    }
  }
}
