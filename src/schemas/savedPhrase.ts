import { z } from 'zod/v3';

import { PHRASE_TEXT_MAX_LENGTH } from '../constants/limits';
import { optionIndexSchema, situationIdSchema } from './content';
import { datedRecordSchema, editableRecordSchema } from './datedRecord';
import { createTextSchema } from './text';

export const savedPhraseSchema = datedRecordSchema.merge(editableRecordSchema).extend({
  situationId: situationIdSchema,
  optionIndex: optionIndexSchema,
  /** The phrase is the reply of the response's follow-up. Absent for the response itself. */
  isFollowUp: z.literal(true).optional(),
  /** The user's rewrite of the response, or null for the bundled words. */
  customText: createTextSchema(PHRASE_TEXT_MAX_LENGTH).nullable(),
});

export type SavedPhrase = z.infer<typeof savedPhraseSchema>;
/** Identifies the bundled words that a phrase was saved from. */
export type PhraseSource = Pick<SavedPhrase, 'situationId' | 'optionIndex' | 'isFollowUp'>;
