import { z } from 'zod/v3';

import { situationIdSchema, THEME_IDS, themeIdSchema } from './content';
import { type DatedRecord, datedRecordSchema } from './datedRecord';

export const SEED_LENGTH = 8;
export const SUGGESTED_THEME_COUNT = 3;
/** The index of an answer is its stored value and its weight. */
export const SELF_CHECK_ANSWERS = ['know', 'unsure', 'hard'] as const;

/** The ids of the situations that a seed can select, by theme. */
export const selfCheckPoolSchema = z.record(themeIdSchema, z.array(situationIdSchema).nonempty());

export const selfCheckSchema = datedRecordSchema.extend({
  seed: z.string().length(SEED_LENGTH),
  situationIds: z.array(situationIdSchema).length(THEME_IDS.length),
  /** Indexes of `SELF_CHECK_ANSWERS`, in the order of `situationIds`. */
  answers: z.array(z.number().int().min(0).max(2)).length(THEME_IDS.length),
  topThemes: z.array(themeIdSchema).length(SUGGESTED_THEME_COUNT),
});

export type SelfCheck = z.infer<typeof selfCheckSchema>;
export type SelfCheckResult = Omit<SelfCheck, keyof DatedRecord>;
export type SelfCheckAnswer = (typeof SELF_CHECK_ANSWERS)[number];
export type SelfCheckPool = z.infer<typeof selfCheckPoolSchema>;
