import { z } from 'zod/v3';

import type { Database } from './database';
import { StorageError } from './storageError';
import type { Schema } from './storedValue';

/** Chooses the record to store when `incoming` has the identity of `stored`. */
type ConflictResolver<Item> = (stored: Item, incoming: Item) => Item;

/** Tests a stored record before its validation, which is most of the cost of a read. */
export type RecordFilter = (record: unknown) => boolean;

/** Records under one key. An invalid record is skipped by reads and kept by writes. */
export interface ListRepository<Item> {
  readAll(): Promise<Item[]>;
  /** Appends `item`, or replaces the record that has its identity. */
  saveRecord(item: Item): Promise<void>;
  /** Appends the new `items` in one write. By default the stored record takes precedence. */
  mergeRecords(items: readonly Item[], resolveConflict?: ConflictResolver<Item>): Promise<void>;
  removeRecord(item: Item): Promise<void>;
}

export interface FilterableListRepository<Item> extends ListRepository<Item> {
  /** With `isCandidate`, it validates and returns only the records that pass. */
  readRecords(isCandidate?: RecordFilter): Promise<Item[]>;
}

export interface ListOptions<Item> {
  schema: Schema<Item>;
  /** The field that is unique among the records. */
  identityField: keyof Item & string;
  /** A write that adds a record beyond this count under one key rejects with `limit_reached`. */
  maxCount: number;
}

// Writes leave the other records unparsed, so that their cost does not grow with validation.
const storedListSchema = z.custom<unknown[]>(Array.isArray);

export function createListRepository<Item>(
  database: Database,
  key: string,
  { schema, identityField, maxCount }: ListOptions<Item>,
): FilterableListRepository<Item> {
  function getIdentity(record: unknown): unknown {
    return (record as Partial<Item> | null)?.[identityField];
  }

  async function mergeRecords(
    items: readonly Item[],
    resolveConflict: ConflictResolver<Item> = (stored) => stored,
  ): Promise<void> {
    if (items.length === 0) return;
    await database.updateValue(key, storedListSchema, (stored) => {
      const records = stored ?? [];
      const indexesByIdentity = new Map(
        records.map((record, index) => [getIdentity(record), index]),
      );
      for (const item of items.map((unparsedItem) => schema.parse(unparsedItem))) {
        // An invalid record with this identity stays, and the valid one is stored after it.
        const index = indexesByIdentity.get(getIdentity(item));
        const existing = index === undefined ? undefined : schema.safeParse(records[index]).data;
        if (index !== undefined && existing !== undefined) {
          records[index] = resolveConflict(existing, item);
          continue;
        }
        if (records.length >= maxCount) throw new StorageError('limit_reached', key);
        indexesByIdentity.set(getIdentity(item), records.push(item) - 1);
      }
      return records;
    });
  }

  async function readRecords(isCandidate?: RecordFilter): Promise<Item[]> {
    const stored = (await database.readValue(key, storedListSchema)) ?? [];
    const records = isCandidate ? stored.filter(isCandidate) : stored;
    const items = records.flatMap((record) => {
      const result = schema.safeParse(record);
      return result.success ? [result.data] : [];
    });
    if (items.length < records.length) database.reportProblem('damaged');
    return items;
  }

  return {
    readRecords,
    readAll: () => readRecords(),
    saveRecord: (item) => mergeRecords([item], (_stored, incoming) => incoming),
    mergeRecords,
    async removeRecord(item) {
      await database.updateValue(key, storedListSchema, (stored) => {
        const records = (stored ?? []).filter(
          (record) => getIdentity(record) !== getIdentity(item),
        );
        return records.length > 0 ? records : null;
      });
    },
  };
}
