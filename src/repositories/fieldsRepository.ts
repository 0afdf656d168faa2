import { z } from 'zod/v3';

import type { Database } from './database';

/** An object whose fields are validated one by one, so an invalid field does not affect the others. */
export interface FieldsRepository<Fields> {
  /** Returns the fields that are set and valid. */
  readFields(): Promise<Partial<Fields>>;
  /** Sets the fields of `patch` and leaves the others as stored. */
  writeFields(patch: Partial<Fields>): Promise<void>;
  /** Sets only the fields of `patch` that have no stored value. */
  writeUnset(patch: Partial<Fields>): Promise<void>;
}

const storedFieldsSchema = z.record(z.unknown());

export function createFieldsRepository<Shape extends z.ZodRawShape>(
  database: Database,
  key: string,
  schema: z.ZodObject<Shape>,
): FieldsRepository<z.infer<typeof schema>> {
  type Patch = Partial<z.infer<typeof schema>>;
  const parsePatch = (patch: unknown): Patch => schema.partial().parse(patch) as Patch;

  return {
    async readFields() {
      const entries = Object.entries((await database.readValue(key, storedFieldsSchema)) ?? {});
      const validEntries = entries.filter(
        ([name, value]) => schema.shape[name]?.safeParse(value).success !== false,
      );
      if (validEntries.length < entries.length) database.reportProblem('damaged');
      return parsePatch(Object.fromEntries(validEntries));
    },
    async writeFields(patch) {
      await database.updateValue(key, storedFieldsSchema, (stored) => ({
        ...stored,
        ...parsePatch(patch),
      }));
    },
    async writeUnset(patch) {
      await database.updateValue(key, storedFieldsSchema, (stored) => ({
        ...parsePatch(patch),
        ...stored,
      }));
    },
  };
}
