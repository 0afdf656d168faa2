import { z } from 'zod/v3';

import { createTimeSlicer } from '../../domain/common/timeSlicer';
import { type RecordMergeOptions, RecordMerger } from '../../domain/userData/recordMerger';
import type { TranslationKey } from '../../i18n/translate';
import type { Database } from '../database';
import type { ListOptions, ListRepository } from '../listRepository';
import { canStoreRecords } from '../storedValue';
import {
  createMergeCounts,
  ignoreReadFailure,
  type Section,
  type SectionLimit,
  SectionLimitError,
  type SectionPlan,
} from './section';

export interface ListSectionOptions<Item> extends RecordMergeOptions<Item> {
  label: TranslationKey;
  /** Returns the user's own text in `item`, which the restore review quotes when it is not kept. */
  getText?(item: Item): string | null | undefined;
}

/** A list or a log, seen as its shards: the keys that hold its records. */
export interface ShardAccess<Item> {
  listShards(): Promise<string[]>;
  readShard(shard: string): Promise<Item[]>;
  mergeRecords: ListRepository<Item>['mergeRecords'];
  /** Without it, a record never changes shard. */
  moveRecord?(previous: Item, item: Item): Promise<void>;
}

export interface Sharding<Item> {
  isMonthly: boolean;
  getShard(item: Item): string;
  createAccess(database: Database): ShardAccess<Item>;
}

function appendToShard<Item>(itemsByShard: Map<string, Item[]>, shard: string, item: Item): number {
  const items = itemsByShard.get(shard) ?? [];
  itemsByShard.set(shard, items);
  return items.push(item);
}

export function createListSection<Item extends object>(
  { schema, identityField, maxCount }: ListOptions<Item>,
  { isMonthly, getShard, createAccess }: Sharding<Item>,
  options: ListSectionOptions<Item>,
): Section {
  const { label, getText } = options;
  const limit: SectionLimit = { label, maxCount, isMonthly };

  function listDroppedTexts(droppedItem: Item, keptItem: Item): string[] {
    const text = getText?.(droppedItem);
    return text && text !== getText?.(keptItem) ? [text] : [];
  }

  async function planMerge(
    database: Database,
    incomingByShard: Map<string, Item[]>,
    incomingByIdentity: Map<unknown, Item>,
  ): Promise<SectionPlan> {
    const yieldIfDue = createTimeSlicer();
    const { listShards, readShard, mergeRecords, moveRecord } = createAccess(database);
    const merger = new RecordMerger(identityField, options, incomingByIdentity);
    const storedByShard = new Map<string, Item[]>();
    for (const shard of await listShards()) {
      if (!moveRecord && !incomingByShard.has(shard)) continue;
      const items = await readShard(shard);
      storedByShard.set(shard, items);
      for (const item of items) merger.addStoredRecord(item);
      await yieldIfDue();
    }

    const counts = createMergeCounts();
    const skippedTexts: string[] = [];
    const replacedTexts: string[] = [];
    const writesByShard = new Map<string, Item[]>();
    const moves: [previous: Item, item: Item][] = [];
    let isOverLimit = false;
    for (const [shard, items] of incomingByShard) {
      const mergedItems = new Map(
        storedByShard.get(shard)?.map((item) => [item[identityField], item]),
      );
      for (const incoming of items) {
        const step = merger.mergeRecord(incoming);
        counts[step.outcome] += 1;
        if (step.outcome === 'skipped') {
          skippedTexts.push(...listDroppedTexts(incoming, step.stored));
        } else if (step.outcome === 'replaced') {
          replacedTexts.push(...listDroppedTexts(step.stored, incoming));
        }
        if ('item' in step) {
          mergedItems.set(step.item[identityField], step.item);
          if (step.outcome === 'replaced' && getShard(step.stored) !== shard) {
            moves.push([step.stored, step.item]);
          } else {
            appendToShard(writesByShard, shard, step.item);
          }
        }
      }
      const hasGrown = writesByShard.has(shard) || moves.length > 0;
      isOverLimit ||= hasGrown && !canStoreRecords([...mergedItems.values()], maxCount);
      await yieldIfDue();
    }

    return {
      counts,
      fileText: null,
      choice: null,
      skippedTexts,
      replacedTexts,
      exceededLimit: isOverLimit ? limit : null,
      async applyPlan(_source, reportProgress) {
        const yieldBetweenWrites = createTimeSlicer();
        for (const [index, items] of [...writesByShard.values()].entries()) {
          await mergeRecords(items, (_stored, incoming) => incoming);
          reportProgress((index + 1) / writesByShard.size);
          await yieldBetweenWrites();
        }
        for (const [previous, item] of moves) {
          await moveRecord?.(previous, item);
          await yieldBetweenWrites();
        }
      },
    };
  }

  return {
    label,
    isList: true,
    async readData(database, receiveData) {
      const yieldIfDue = createTimeSlicer();
      const { listShards, readShard } = createAccess(database);
      for (const shard of (await listShards().catch(ignoreReadFailure)) ?? []) {
        await readShard(shard).then(receiveData, ignoreReadFailure);
        await yieldIfDue();
      }
    },
    createContent() {
      const incomingByShard = new Map<string, Item[]>();
      const incomingByIdentity = new Map<unknown, Item>();
      return {
        addData(data) {
          for (const record of z.custom<unknown[]>(Array.isArray).parse(data)) {
            const item = schema.parse(record);
            incomingByIdentity.set(item[identityField], item);
            const count = appendToShard(incomingByShard, getShard(item), item);
            if (count > maxCount) throw new SectionLimitError(limit);
          }
        },
        planMerge: async (database) =>
          incomingByShard.size > 0
            ? planMerge(database, incomingByShard, incomingByIdentity)
            : null,
      };
    },
  };
}
