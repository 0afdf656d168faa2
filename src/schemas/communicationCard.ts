import type { z } from 'zod/v3';

import { CARD_TEXT_MAX_LENGTH } from '../constants/limits';
import { editableRecordSchema, idSchema } from './datedRecord';
import { createTextSchema } from './text';

export const communicationCardSchema = editableRecordSchema.extend({
  id: idSchema,
  text: createTextSchema(CARD_TEXT_MAX_LENGTH),
});

export type CommunicationCard = z.infer<typeof communicationCardSchema>;
