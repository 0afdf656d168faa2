import { z } from 'zod/v3';

import { optionIndexSchema, situationIdSchema } from './content';
import { type DatedRecord, datedRecordSchema } from './datedRecord';

export const practiceLogSchema = datedRecordSchema.extend({
  situationId: situationIdSchema,
  /** Null when the situation was skipped. */
  chosenIndex: optionIndexSchema.nullable(),
  /** The skip happened at a sensitive situation's notice, so the scene was not shown. */
  isSkippedAtNotice: z.literal(true).optional(),
});

export type PracticeLog = z.infer<typeof practiceLogSchema>;
export type PracticeChoice = Omit<PracticeLog, keyof DatedRecord>;
