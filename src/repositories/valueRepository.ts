import type { z } from 'zod/v3';

import type { Database } from './database';

/** One validated value under one key. */
export interface ValueRepository<Value> {
  exists(): Promise<boolean>;
  read(): Promise<Value | null>;
  /** `change` receives the stored value, so an update never builds on stale state. */
  update(change: (current: Value | null) => Value): Promise<Value>;
  remove(): Promise<void>;
}

export function createValueRepository<Value>(
  database: Database,
  key: string,
  schema: z.ZodType<Value>,
): ValueRepository<Value> {
  return {
    exists: () => database.hasKey(key),
    read: () => database.read(key, schema),
    update: (change) => database.update(key, schema, (current) => schema.parse(change(current))),
    async remove() {
      await database.update(key, schema, () => null);
    },
  };
}
