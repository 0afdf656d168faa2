import { z } from 'zod/v3';

import { situationIdSchema, THEME_IDS, themeIdSchema } from './content';
import { datedRecordSchema } from './datedRecord';

export const selfCheckSchema = datedRecordSchema.extend({
  seed: z.string().length(8),
  situationIds: z.array(situationIdSchema).length(THEME_IDS.length),
  /** 0 is "would know what to do", 1 is "unsure" and 2 is "hard". */
  answers: z.array(z.number().int().min(0).max(2)).length(THEME_IDS.length),
  topThemes: z.array(themeIdSchema).length(3),
});

export type SelfCheck = z.infer<typeof selfCheckSchema>;
