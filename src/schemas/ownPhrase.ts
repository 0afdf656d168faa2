import type { z } from 'zod/v3';

import { PHRASE_TEXT_MAX_LENGTH } from '../constants/limits';
import { datedRecordSchema, editableRecordSchema } from './datedRecord';
import type { SavedPhrase } from './savedPhrase';
import { createTextSchema } from './text';

/** A phrase that the user wrote, with no situation as its source. */
export const ownPhraseSchema = datedRecordSchema.merge(editableRecordSchema).extend({
  customText: createTextSchema(PHRASE_TEXT_MAX_LENGTH),
});

export type OwnPhrase = z.infer<typeof ownPhraseSchema>;
export type Phrase = SavedPhrase | OwnPhrase;

export function isSavedPhrase(phrase: Phrase): phrase is SavedPhrase {
  return 'situationId' in phrase;
}
