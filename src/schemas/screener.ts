import { z } from 'zod/v3';

import { datedRecordSchema, editableRecordSchema } from './datedRecord';

export const SCREENER_TYPES = ['PHQ9', 'GAD7'] as const;
const SCREENER_BANDS = ['minimal', 'mild', 'moderate', 'moderatelySevere', 'severe'] as const;
export const SCREENER_ITEM_COUNTS = { PHQ9: 9, GAD7: 7 } as const;

export const screenerSchema = datedRecordSchema
  .merge(editableRecordSchema)
  .extend({
    type: z.enum(SCREENER_TYPES),
    answers: z.array(z.number().int().min(0).max(3)),
    total: z.number().int().min(0).max(27),
    band: z.enum(SCREENER_BANDS),
    crisisFlag: z.boolean(),
  })
  .refine(
    ({ type, answers }) => answers.length === SCREENER_ITEM_COUNTS[type],
    'answers.length differs from the item count of type',
  );

export type ScreenerType = (typeof SCREENER_TYPES)[number];
export type ScreenerBand = (typeof SCREENER_BANDS)[number];
export type Screener = z.infer<typeof screenerSchema>;
