import { z } from 'zod/v3';

import { situationIdSchema, THEME_IDS, themeIdSchema } from './content';
import { type DatedRecord, datedRecordSchema } from './datedRecord';

export const SEED_LENGTH = 8;
export const SUGGESTED_THEME_COUNT = 3;
/** The index of an answer is its stored value and its weight. */
export const SELF_CHECK_ANSWERS = ['know', 'unsure', 'hard'] as const;

/** The ids of the situations that a seed can select, by theme. */
export const selfCheckPoolSchema = z.record(themeIdSchema, z.array(situationIdSchema).nonempty());

const answersSchema = z.array(
  z
    .number()
    .int()
    .min(0)
    .max(SELF_CHECK_ANSWERS.length - 1),
);

export const selfCheckSchema = datedRecordSchema.extend({
  seed: z.string().length(SEED_LENGTH),
  situationIds: z.array(situationIdSchema).length(THEME_IDS.length),
  /** Indexes of `SELF_CHECK_ANSWERS`, in the order of `situationIds`. */
  answers: answersSchema.length(THEME_IDS.length),
  topThemes: z.array(themeIdSchema).length(SUGGESTED_THEME_COUNT),
});

/** An unfinished self-check. `id` becomes the id of its result. */
export const selfCheckAttemptSchema = selfCheckSchema
  .pick({ id: true, seed: true })
  .extend({ answers: answersSchema.max(THEME_IDS.length) });

export type SelfCheckAttempt = z.infer<typeof selfCheckAttemptSchema>;
export type SelfCheck = z.infer<typeof selfCheckSchema>;
export type SelfCheckResult = Omit<SelfCheck, keyof DatedRecord>;
export type SelfCheckAnswer = (typeof SELF_CHECK_ANSWERS)[number];
export type SelfCheckPool = z.infer<typeof selfCheckPoolSchema>;
