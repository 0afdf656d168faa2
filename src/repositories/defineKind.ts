import type { z } from 'zod/v3';

import { getMonth } from '../domain/common/dates';
import type { LocalDate } from '../schemas/datedRecord';
import type { Database } from './database';
import {
  createFieldsRepository,
  createPatchSchema,
  type FieldsRepository,
} from './fieldsRepository';
import { createListRepository, type ListOptions, type ListRepository } from './listRepository';
import { createLogRepository, type LogRepository } from './logRepository';
import { createMovableLogRepository, type MovableLogRepository } from './movableLogRepository';
import { createListSection, type ListSectionOptions } from './sections/listSection';
import type { Section } from './sections/section';
import { createValueSection, type ValueSectionOptions } from './sections/valueSection';
import type { Schema } from './storedValue';
import { createValueRepository, type ValueRepository } from './valueRepository';

/** A row of `RECORD_KINDS`. `name` is the row's name: its storage key and its section in the file. */
export interface RecordKind<Repository> {
  createRepository(database: Database, name: string): Repository;
  /** Returns null for a kind that is neither exported nor touched by a restore. */
  createSection(name: string): Section | null;
}

interface ListDefinition<Item> {
  schema: Schema<Item>;
  /** For a log, the limit applies to each month. */
  maxCount: number;
  section: ListSectionOptions<NoInfer<Item>> | null;
}

/** Defines a kind that stores one value under one key. */
export function defineValue<Value>({
  schema,
  section,
}: {
  schema: Schema<Value>;
  section: ValueSectionOptions<NoInfer<Value>> | null;
}): RecordKind<ValueRepository<Value>> {
  return {
    createRepository: (database, name) => createValueRepository(database, name, schema),
    createSection: (name) =>
      section &&
      createValueSection(
        schema,
        (database) => {
          const { readValue, updateValue } = createValueRepository(database, name, schema);
          return { readValue, writeValue: (value) => updateValue(() => value) };
        },
        section,
      ),
  };
}

/** Defines a kind that stores one object, whose fields are optional and validated separately. */
export function defineFields<Shape extends z.ZodRawShape>({
  schema,
  section,
}: {
  schema: z.ZodObject<Shape>;
  section: ValueSectionOptions<Partial<z.infer<z.ZodObject<NoInfer<Shape>>>>> | null;
}): RecordKind<FieldsRepository<z.infer<typeof schema>>> {
  return {
    createRepository: (database, name) => createFieldsRepository(database, name, schema),
    createSection: (name) =>
      section &&
      createValueSection(
        createPatchSchema(schema),
        (database) => {
          const { readFields, writeFields } = createFieldsRepository(database, name, schema);
          return { readValue: readFields, writeValue: writeFields };
        },
        section,
      ),
  };
}

/** Defines a kind that stores records with an `id` under one key. */
export function defineList<Item extends { id: string }>({
  section,
  ...definition
}: ListDefinition<Item>): RecordKind<ListRepository<Item>> {
  const options: ListOptions<Item> = { ...definition, identityField: 'id' };
  return {
    createRepository: (database, name) => createListRepository(database, name, options),
    createSection: (name) =>
      section &&
      createListSection(
        options,
        {
          isMonthly: false,
          getShard: () => name,
          createAccess(database) {
            const { readAll, mergeRecords } = createListRepository(database, name, options);
            return { listShards: async () => [name], readShard: readAll, mergeRecords };
          },
        },
        section,
      ),
  };
}

function defineMonthlyKind<Item extends { date: LocalDate }, Log extends LogRepository<Item>>(
  createLog: (database: Database, name: string, options: ListOptions<Item>) => Log,
  { section, ...options }: ListDefinition<Item> & ListOptions<Item>,
): RecordKind<Log> {
  return {
    createRepository: (database, name) => createLog(database, name, options),
    createSection: (name) =>
      section &&
      createListSection(
        options,
        {
          isMonthly: true,
          getShard: ({ date }) => getMonth(date),
          createAccess(database) {
            const log = createLog(database, name, options);
            return { ...log, listShards: log.listStoredMonths, readShard: log.readMonth };
          },
        },
        section,
      ),
  };
}

/** Defines a kind that stores records with an immutable `date`, under one key for each month. */
export function defineLog<Item extends { date: LocalDate }>(
  definition: ListDefinition<Item> & Pick<ListOptions<NoInfer<Item>>, 'identityField'>,
): RecordKind<LogRepository<Item>> {
  return defineMonthlyKind<Item, LogRepository<Item>>(createLogRepository, definition);
}

/**
 * Defines a kind that stores records with an `id` and an editable `date`, under one key for each
 * month.
 */
export function defineMovableLog<Item extends { id: string; date: LocalDate }>(
  definition: ListDefinition<Item>,
): RecordKind<MovableLogRepository<Item>> {
  return defineMonthlyKind<Item, MovableLogRepository<Item>>(createMovableLogRepository, {
    ...definition,
    identityField: 'id',
  });
}
