import type { z } from 'zod/v3';

import { PHRASE_TEXT_MAX_LENGTH } from '../constants/limits';
import { optionIndexSchema, situationIdSchema } from './content';
import { datedRecordSchema, editableRecordSchema } from './datedRecord';
import { createTextSchema } from './text';

export const savedPhraseSchema = datedRecordSchema.merge(editableRecordSchema).extend({
  situationId: situationIdSchema,
  optionIndex: optionIndexSchema,
  /** The user's rewrite of the response, or null for the bundled words. */
  customText: createTextSchema(PHRASE_TEXT_MAX_LENGTH).nullable(),
});

export type SavedPhrase = z.infer<typeof savedPhraseSchema>;
