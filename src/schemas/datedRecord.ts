import { datetimeRegex, z } from 'zod/v3';

/** A calendar date as YYYY-MM-DD. These strings sort chronologically. */
export const localDateSchema = z.string().date();

export const idSchema = z.string().min(1).max(64);

/** `z.string().datetime()` would compile this pattern again for each value. */
const INSTANT_PATTERN = datetimeRegex({ offset: true });

/** Rewrites a space before the time, and an offset without a colon, in the form that `Date.parse` defines. */
function normalizeInstant(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** An ISO 8601 instant, in UTC or with an offset. Compare instants with `Date.parse`. */
export const instantSchema = z.string().transform((text, context) => {
  const instant = normalizeInstant(text);
  if (INSTANT_PATTERN.test(instant)) return instant;
  context.addIssue({ code: 'invalid_string', validation: 'datetime' });
  return z.NEVER;
});

/** Each save of a record that the user can edit sets `updatedAt`, by which a restore finds the newer. */
export const editableRecordSchema = z.object({ updatedAt: instantSchema.optional() });

/** A time of day as HH:MM. These strings sort chronologically. */
const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/**
 * `date` and `time` are the local date and time at the instant `at`, so a record keeps them in any
 * time zone. A record of format 1 has no `time`.
 */
export const datedRecordSchema = z.object({
  id: idSchema,
  at: instantSchema,
  date: localDateSchema,
  time: localTimeSchema.optional(),
});

export type LocalDate = z.infer<typeof localDateSchema>;
export type LocalTime = z.infer<typeof localTimeSchema>;
export type DatedRecord = z.infer<typeof datedRecordSchema>;
export type EditableRecord = z.infer<typeof editableRecordSchema>;
