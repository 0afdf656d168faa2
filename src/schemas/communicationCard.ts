import { z } from 'zod/v3';

import { CARD_TEXT_MAX_LENGTH } from '../constants/limits';
import { idSchema } from './datedRecord';
import { createTextSchema } from './text';

export const communicationCardSchema = z.object({
  id: idSchema,
  text: createTextSchema(CARD_TEXT_MAX_LENGTH),
});

export type CommunicationCard = z.infer<typeof communicationCardSchema>;
