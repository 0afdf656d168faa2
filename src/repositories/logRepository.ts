import { getMonth, listMonths } from '../domain/common/dates';
import type { LocalDate } from '../schemas/datedRecord';
import type { Database } from './database';
import { createListRepository, type ListOptions, type ListRepository } from './listRepository';

/** Dated records under one key a month, so that a write costs the same after ten years. */
export interface LogRepository<Item> extends ListRepository<Item> {
  /** Returns the records from `firstDate` to `lastDate`, inclusive. Reads only those months. */
  readRange(firstDate: LocalDate, lastDate: LocalDate): Promise<Item[]>;
  /** Reads whole months, newest first, until they hold `minCount` valid records. */
  readLatest(minCount: number): Promise<{ items: Item[]; hasOlder: boolean }>;
}

export function createLogRepository<Item extends { date: LocalDate }>(
  database: Database,
  name: string,
  options: ListOptions<Item>,
): LogRepository<Item> {
  const keyPrefix = `${name}:`;

  function getShard(month: string): ListRepository<Item> {
    return createListRepository(database, keyPrefix + month, options);
  }

  async function listStoredMonths(): Promise<string[]> {
    return (await database.listKeys(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  }

  async function readMonths(months: string[]): Promise<Item[]> {
    return (await Promise.all(months.map((month) => getShard(month).readAll()))).flat();
  }

  return {
    readAll: async () => readMonths(await listStoredMonths()),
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
    saveRecord: (item) => getShard(getMonth(item.date)).saveRecord(item),
    removeRecord: (item) => getShard(getMonth(item.date)).removeRecord(item),
    async mergeRecords(items, resolveConflict) {
      const itemsByMonth = new Map<string, Item[]>();
      for (const item of items) {
        const month = getMonth(item.date);
        const monthItems = itemsByMonth.get(month) ?? [];
        monthItems.push(item);
        itemsByMonth.set(month, monthItems);
      }
      for (const [month, monthItems] of itemsByMonth) {
        await getShard(month).mergeRecords(monthItems, resolveConflict);
      }
    },
  };
}
