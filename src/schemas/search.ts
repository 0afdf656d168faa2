import { z } from 'zod/v3';

const wordListSchema = z.array(z.string().min(2)).min(1);

/** A query that has one of `words` also finds the situations that have one of `matches`. */
export const synonymSchema = z.object({ words: wordListSchema, matches: wordListSchema });

/** By situation id: everyday names for its subject, which a literal scene often does not use. */
export const searchKeywordsSchema = z.record(z.string().min(1));

export type Synonym = z.infer<typeof synonymSchema>;
