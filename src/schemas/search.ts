import { z } from 'zod/v3';

const wordListSchema = z.array(z.string().min(2)).min(1);

/** A query that has one of `words` also finds the situations that have one of `matches`. */
export const synonymSchema = z.object({ words: wordListSchema, matches: wordListSchema });

/**
 * The comma-separated search phrases of one situation. `subject` names what it is about, which a
 * literal scene often does not; `related` has other wordings and the needs that it also rehearses.
 */
export const searchKeywordsSchema = z.object({
  subject: z.string().min(1),
  related: z.string().min(1),
});

export type Synonym = z.infer<typeof synonymSchema>;
