import { z } from 'zod/v3';

/** A calendar date as YYYY-MM-DD. These strings sort chronologically. */
export const localDateSchema = z.string().date();

export const idSchema = z.string().min(1).max(64);

/** `date` is the local date at the instant `at`, so a record keeps its day in any time zone. */
export const datedRecordSchema = z.object({
  id: idSchema,
  at: z.string().datetime(),
  date: localDateSchema,
});

export type LocalDate = z.infer<typeof localDateSchema>;
export type DatedRecord = z.infer<typeof datedRecordSchema>;
