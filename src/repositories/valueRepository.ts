import type { z } from 'zod/v3';

import type { Database } from './database';

/** One validated value under one key. */
export interface ValueRepository<Value> {
  hasValue(): Promise<boolean>;
  readValue(): Promise<Value | null>;
  /** `change` receives the stored value, so an update never builds on stale state. */
  updateValue(change: (current: Value | null) => Value): Promise<Value>;
  removeValue(): Promise<void>;
}

export function createValueRepository<Value>(
  database: Database,
  key: string,
  schema: z.ZodType<Value>,
): ValueRepository<Value> {
  return {
    hasValue: () => database.hasKey(key),
    readValue: () => database.readValue(key, schema),
    updateValue: (change) =>
      database.updateValue(key, schema, (current) => schema.parse(change(current))),
    async removeValue() {
      await database.updateValue(key, schema, () => null);
    },
  };
}
