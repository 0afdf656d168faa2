import type { z } from 'zod/v3';

import { situationIdSchema } from './content';
import { datedRecordSchema } from './datedRecord';

/** An entry of the review list. Its `id` is the situation's, so a situation is marked at most once. */
export const reviewMarkSchema = datedRecordSchema.extend({ id: situationIdSchema });

export type ReviewMark = z.infer<typeof reviewMarkSchema>;
