import { z } from 'zod/v3';

import { NOTE_MAX_LENGTH } from '../constants/limits';
import { datedRecordSchema, editableRecordSchema, idSchema } from './datedRecord';
import { createTextSchema } from './text';

export const SCALE_NAMES = ['mood', 'energy'] as const;
export const SCALE_VALUES = [1, 2, 3, 4, 5] as const;

export type ScaleName = (typeof SCALE_NAMES)[number];
export type ScaleValue = (typeof SCALE_VALUES)[number];

/** Null is the answer "Não sei". It is never counted as a value. */
export type ScaleAnswer = ScaleValue | null;

/** A scale that has not been answered is absent. */
export type ScaleAnswers = Partial<Record<ScaleName, ScaleAnswer>>;

const scaleAnswerSchema = z.custom<ScaleAnswer | undefined>(
  (value) => value === undefined || value === null || SCALE_VALUES.includes(value),
);

/** False for an entry that has only a note. */
export function hasScaleAnswer({ mood, energy }: ScaleAnswers): boolean {
  return mood !== undefined || energy !== undefined;
}

export function hasBothAnswers({ mood, energy }: ScaleAnswers): boolean {
  return mood !== undefined && energy !== undefined;
}

/**
 * `tagIds` and `note` are absent when empty, and `updatedAt` until the first edit. Only an entry with
 * a `note` may lack an answer.
 */
export const moodEntrySchema = datedRecordSchema
  .merge(editableRecordSchema)
  .extend({
    mood: scaleAnswerSchema,
    energy: scaleAnswerSchema,
    tagIds: z.array(idSchema).optional(),
    note: createTextSchema(NOTE_MAX_LENGTH).optional(),
  })
  .refine(
    (entry) => hasBothAnswers(entry) || entry.note !== undefined,
    'an entry without note needs mood and energy',
  );

export type MoodEntry = z.infer<typeof moodEntrySchema>;
