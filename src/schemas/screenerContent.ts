import { z } from 'zod/v3';

import { SCREENER_ITEM_COUNTS, type ScreenerType } from './screener';

const textSchema = z.string().min(1);

const instrumentSchema = z.object({
  stem: textSchema,
  items: z.array(textSchema),
  bands: z.array(z.object({ min: z.number().int(), max: z.number().int(), label: textSchema })),
});

function createInstrumentSchema(type: ScreenerType): typeof instrumentSchema {
  return instrumentSchema.extend({
    items: instrumentSchema.shape.items.length(SCREENER_ITEM_COUNTS[type]),
  });
}

export const screenerFileSchema = z.object({
  credit: textSchema,
  options: z.array(z.object({ value: z.number().int(), label: textSchema })).length(4),
  PHQ9: createInstrumentSchema('PHQ9'),
  GAD7: createInstrumentSchema('GAD7'),
});

export type ScreenerFile = z.infer<typeof screenerFileSchema>;
export type ScreenerContent = ScreenerFile[ScreenerType] & Pick<ScreenerFile, 'options'>;
