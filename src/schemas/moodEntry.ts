import { z } from 'zod/v3';

import { datedRecordSchema, editableRecordSchema } from './datedRecord';

export const SCALE_VALUES = [1, 2, 3, 4, 5] as const;

export type ScaleValue = (typeof SCALE_VALUES)[number];

const scaleValueSchema = z.custom<ScaleValue>((value) => SCALE_VALUES.includes(value));

export const moodEntrySchema = datedRecordSchema.merge(editableRecordSchema).extend({
  mood: scaleValueSchema,
  energy: scaleValueSchema,
});

export type MoodEntry = z.infer<typeof moodEntrySchema>;
