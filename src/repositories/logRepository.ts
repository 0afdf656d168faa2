import { getMonth, listMonths } from '../domain/common/dates';
import { groupBy } from '../domain/common/groupBy';
import { createTimeSlicer } from '../domain/common/timeSlicer';
import type { LocalDate } from '../schemas/datedRecord';
import type { Database } from './database';
import {
  createListRepository,
  type FilterableListRepository,
  type ListOptions,
  type ListRepository,
  type RecordFilter,
} from './listRepository';

/**
 * Stores dated records under one key for each month (YYYY-MM), so write cost is independent of
 * history size.
 */
export interface LogRepository<Item> extends ListRepository<Item> {
  /** Returns the months that hold a record, oldest first. It reads no record. */
  listStoredMonths(): Promise<string[]>;
  readMonth(month: string): Promise<Item[]>;
  /** Returns the records from `firstDate` to `lastDate`, inclusive. Reads only those months. */
  readRange(firstDate: LocalDate, lastDate: LocalDate): Promise<Item[]>;
  /** Reads whole months, newest first, until they hold `minCount` valid records. */
  readLatest(minCount: number): Promise<{ items: Item[]; hasOlder: boolean }>;
  /**
   * Calls `visitMonth` for each stored month, newest first, until it returns false. It yields to the
   * event loop between months. With `isCandidate`, a month has only the records that pass.
   */
  forEachMonth(
    visitMonth: (items: Item[], month: string) => boolean | void,
    isCandidate?: RecordFilter,
  ): Promise<void>;
}

/** The operations of a log from which `createLogReads` derives the others. */
export interface MonthSource<Item> {
  listStoredMonths(): Promise<string[]>;
  readMonths(months: string[], isCandidate?: RecordFilter): Promise<Item[]>;
}

type LogWrites<Item> = Omit<ListRepository<Item>, 'readAll'>;

export function createLogReads<Item extends { date: LocalDate }>({
  listStoredMonths,
  readMonths,
}: MonthSource<Item>): Omit<LogRepository<Item>, keyof LogWrites<Item>> {
  const forEachMonth: LogRepository<Item>['forEachMonth'] = async (visitMonth, isCandidate) => {
    const yieldIfDue = createTimeSlicer();
    for (const month of (await listStoredMonths()).reverse()) {
      if (visitMonth(await readMonths([month], isCandidate), month) === false) return;
      await yieldIfDue();
    }
  };

  return {
    listStoredMonths,
    forEachMonth,
    readMonth: (month) => readMonths([month]),
    async readAll() {
      const monthItems: Item[][] = [];
      await forEachMonth((items) => void monthItems.unshift(items));
      return monthItems.flat();
    },
    async readLatest(minCount) {
      const months = await listStoredMonths();
      const items: Item[] = [];
      while (months.length > 0 && items.length < minCount) {
        items.push(...(await readMonths(months.splice(-1))));
      }
      return { items, hasOlder: months.length > 0 };
    },
    async readRange(firstDate, lastDate) {
      const items = await readMonths(listMonths(firstDate, lastDate));
      return items.filter(({ date }) => date >= firstDate && date <= lastDate);
    },
  };
}

export function createMonthShards<Item extends { date: LocalDate }>(
  database: Database,
  name: string,
  options: ListOptions<Item>,
): MonthSource<Item> & LogWrites<Item> {
  const keyPrefix = `${name}:`;

  function getShard(month: string): FilterableListRepository<Item> {
    return createListRepository(database, keyPrefix + month, options);
  }

  return {
    listStoredMonths: async () =>
      (await database.listKeys(keyPrefix)).map((key) => key.slice(keyPrefix.length)),
    readMonths: async (months, isCandidate) =>
      (await Promise.all(months.map((month) => getShard(month).readRecords(isCandidate)))).flat(),
    saveRecord: (item) => getShard(getMonth(item.date)).saveRecord(item),
    removeRecord: (item) => getShard(getMonth(item.date)).removeRecord(item),
    async mergeRecords(items, resolveConflict) {
      for (const [month, monthItems] of groupBy(items, ({ date }) => getMonth(date))) {
        await getShard(month).mergeRecords(monthItems, resolveConflict);
      }
    },
  };
}

export function createLogRepository<Item extends { date: LocalDate }>(
  database: Database,
  name: string,
  options: ListOptions<Item>,
): LogRepository<Item> {
  const shards = createMonthShards(database, name, options);
  return { ...shards, ...createLogReads(shards) };
}
