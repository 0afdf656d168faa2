import { z } from 'zod/v3';

import { getMonth } from '../domain/common/dates';
import { createErrorLogger } from '../domain/common/logError';
import { type LocalDate, localDateSchema } from '../schemas/datedRecord';
import type { Database } from './database';
import type { ListOptions } from './listRepository';
import { createLogReads, createMonthShards, type LogRepository } from './logRepository';
import { StorageError } from './storageError';
import { canStoreRecords } from './storedValue';
import { createValueRepository } from './valueRepository';

export interface MovableLogRepository<Item> extends LogRepository<Item> {
  /** Replaces `previous` with `item`, which has the same id and may have any date. */
  moveRecord(previous: Item, item: Item): Promise<void>;
}

/**
 * A log whose records can change month. One write to a journal key commits such a move. Reads apply
 * a journal that an interruption left, and the next write finishes it.
 */
export function createMovableLogRepository<Item extends { id: string; date: LocalDate }>(
  database: Database,
  name: string,
  options: ListOptions<Item>,
): MovableLogRepository<Item> {
  const shards = createMonthShards(database, name, options);
  const journal = createValueRepository(
    database,
    `pendingMove:${name}`,
    z
      .object({ previousDate: localDateSchema, item: z.unknown() })
      .transform(({ previousDate, item }) => ({ previousDate, item: options.schema.parse(item) })),
  );
  const writeMutex = database.getMutex(name);

  async function finishPendingMove(): Promise<void> {
    const move = await journal.readValue();
    if (!move) return;
    await shards.saveRecord(move.item);
    await shards.removeRecord({ ...move.item, date: move.previousDate });
    await journal.removeValue();
  }

  function runWrite(performWrite: () => Promise<void>): Promise<void> {
    return writeMutex.runExclusive(async () => {
      await finishPendingMove();
      await performWrite();
    });
  }

  /**
   * Rejects a move that `finishPendingMove` could never complete, because it would block every
   * write.
   */
  async function checkTargetMonth(item: Item): Promise<void> {
    const key = `${name}:${getMonth(item.date)}`;
    const stored = await database.inspectValue(key, z.array(z.unknown()));
    if (stored.status === 'newer_format') throw new StorageError('newer_format', key);
    if (stored.status === 'valid' && !canStoreRecords([...stored.data, item], options.maxCount)) {
      throw new StorageError('limit_reached', key);
    }
  }

  return {
    ...createLogReads({
      async listStoredMonths() {
        await writeMutex.waitForUnlock();
        const [move, months] = await Promise.all([journal.readValue(), shards.listStoredMonths()]);
        return move ? [...new Set([...months, getMonth(move.item.date)])].sort() : months;
      },
      async readMonths(months, isCandidate) {
        await writeMutex.waitForUnlock();
        // These reads are queued together, so they precede every write of a later move.
        const [move, items] = await Promise.all([
          journal.readValue(),
          shards.readMonths(months, isCandidate),
        ]);
        if (!move) return items;
        const otherItems = items.filter(({ id }) => id !== move.item.id);
        const isIncluded =
          months.includes(getMonth(move.item.date)) && isCandidate?.(move.item) !== false;
        return isIncluded ? [...otherItems, move.item] : otherItems;
      },
    }),
    saveRecord: (item) => runWrite(() => shards.saveRecord(item)),
    removeRecord: (item) => runWrite(() => shards.removeRecord(item)),
    mergeRecords: (items, resolveConflict) =>
      runWrite(() => shards.mergeRecords(items, resolveConflict)),
    moveRecord: (previous, item) =>
      runWrite(async () => {
        if (getMonth(previous.date) === getMonth(item.date)) return shards.saveRecord(item);
        await checkTargetMonth(item);
        await journal.updateValue(() => ({ previousDate: previous.date, item }));
        // The journal already holds the move, so a failure is only logged. The next write retries
        // it.
        await finishPendingMove().catch(createErrorLogger('Finishing a move'));
      }),
  };
}
