import type { z } from 'zod/v3';

import { optionIndexSchema, situationIdSchema } from './content';
import { datedRecordSchema } from './datedRecord';

export const practiceLogSchema = datedRecordSchema.extend({
  situationId: situationIdSchema,
  /** Null when the situation was skipped. */
  chosenIndex: optionIndexSchema.nullable(),
});

export type PracticeLog = z.infer<typeof practiceLogSchema>;
