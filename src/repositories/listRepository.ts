import { z } from 'zod/v3';

import type { Database } from './database';

/** Chooses the record to store when `incoming` has the identity of `stored`. */
type ConflictResolver<Item> = (stored: Item, incoming: Item) => Item;

/** Records under one key. An invalid record is skipped by reads and kept by writes. */
export interface ListRepository<Item> {
  readAll(): Promise<Item[]>;
  /** Appends `item`, or replaces the record that has its identity. */
  saveRecord(item: Item): Promise<void>;
  /** Appends the new `items` in one write. By default the stored record takes precedence. */
  mergeRecords(items: readonly Item[], resolveConflict?: ConflictResolver<Item>): Promise<void>;
  removeRecord(item: Item): Promise<void>;
}

export interface ListOptions<Item> {
  schema: z.ZodType<Item>;
  /** The field that is unique among the records. */
  identityField: keyof Item & string;
}

// Writes leave the other records unparsed, so that their cost does not grow with validation.
const storedListSchema = z.custom<unknown[]>(Array.isArray);

export function createListRepository<Item>(
  database: Database,
  key: string,
  { schema, identityField }: ListOptions<Item>,
): ListRepository<Item> {
  function getIdentity(record: unknown): unknown {
    return (record as Partial<Item> | null)?.[identityField];
  }

  async function mergeItems(
    items: readonly Item[],
    resolveConflict: ConflictResolver<Item> = (stored) => stored,
  ): Promise<void> {
    await database.updateValue(key, storedListSchema, (stored) => {
      const records = stored ?? [];
      const identities = records.map(getIdentity);
      for (const item of items.map((unparsedItem) => schema.parse(unparsedItem))) {
        // An invalid record with this identity stays, and the valid one is stored after it.
        const index = identities.lastIndexOf(getIdentity(item));
        const existing = index === -1 ? undefined : schema.safeParse(records[index]).data;
        if (existing === undefined) {
          records.push(item);
          identities.push(getIdentity(item));
        } else {
          records[index] = resolveConflict(existing, item);
        }
      }
      return records;
    });
  }

  return {
    async readAll() {
      const records = (await database.readValue(key, storedListSchema)) ?? [];
      const items = records.flatMap((record) => {
        const result = schema.safeParse(record);
        return result.success ? [result.data] : [];
      });
      if (items.length < records.length) database.reportProblem('damaged');
      return items;
    },
    saveRecord: (item) => mergeItems([item], (_stored, incoming) => incoming),
    mergeRecords: mergeItems,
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
