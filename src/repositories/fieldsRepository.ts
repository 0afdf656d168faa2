import { z } from 'zod/v3';

import type { Database } from './database';
import type { Schema } from './storedValue';

/** An object whose fields are validated one by one, so an invalid field does not affect the others. */
export interface FieldsRepository<Fields> {
  /** Returns the fields that are set and valid. */
  readFields(): Promise<Partial<Fields>>;
  /** Sets the fields of `patch` and leaves the others as stored. */
  writeFields(patch: Partial<Fields>): Promise<void>;
}

const storedFieldsSchema = z.record(z.unknown());

/** Returns `schema` with every field optional. */
export function createPatchSchema<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
): Schema<Partial<z.infer<typeof schema>>> {
  // TypeScript cannot relate the result of `partial` to `Partial` while `Shape` is generic.
  return schema.partial() as Schema<Partial<z.infer<typeof schema>>>;
}

export function createFieldsRepository<Shape extends z.ZodRawShape>(
  database: Database,
  key: string,
  schema: z.ZodObject<Shape>,
): FieldsRepository<z.infer<typeof schema>> {
  const patchSchema = createPatchSchema(schema);

  return {
    async readFields() {
      const entries = Object.entries((await database.readValue(key, storedFieldsSchema)) ?? {});
      const validEntries = entries.filter(
        ([name, value]) => schema.shape[name]?.safeParse(value).success !== false,
      );
      if (validEntries.length < entries.length) database.reportProblem('damaged');
      return patchSchema.parse(Object.fromEntries(validEntries));
    },
    async writeFields(patch) {
      await database.updateValue(key, storedFieldsSchema, (stored) => ({
        ...stored,
        ...patchSchema.parse(patch),
      }));
    },
  };
}
