import type { Database } from './database';
import type { Schema, StoredValue } from './storedValue';

/** One validated value under one key. */
export interface ValueRepository<Value> {
  /** Returns whether the key holds anything, readable or not. */
  hasValue(): Promise<boolean>;
  readValue(): Promise<Value | null>;
  /** Distinguishes a damaged or newer value from a missing one. It rejects when the read fails. */
  inspectValue(): Promise<StoredValue<Value>>;
  /** `applyChange` receives the stored value, so an update never builds on stale state. */
  updateValue(applyChange: (current: Value | null) => Value): Promise<Value>;
  removeValue(): Promise<void>;
}

export function createValueRepository<Value>(
  database: Database,
  key: string,
  schema: Schema<Value>,
): ValueRepository<Value> {
  return {
    hasValue: async () => (await database.inspectValue(key, schema)).status !== 'missing',
    readValue: () => database.readValue(key, schema),
    inspectValue: () => database.inspectValue(key, schema),
    updateValue: (applyChange) =>
      database.updateValue(key, schema, (current) => schema.parse(applyChange(current))),
    async removeValue() {
      await database.updateValue(key, schema, () => null);
    },
  };
}
