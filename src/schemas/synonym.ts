import { z } from 'zod/v3';

const wordListSchema = z.array(z.string().min(2)).min(1);

/** A query that has one of `words` also finds the situations that have one of `matches`. */
export const synonymSchema = z.object({ words: wordListSchema, matches: wordListSchema });

export type Synonym = z.infer<typeof synonymSchema>;
