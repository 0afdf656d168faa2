import { z } from 'zod/v3';

export const THEME_IDS = [
  'street',
  'friends',
  'work',
  'college',
  'family',
  'phone',
  'health',
  'money',
  'noise',
  'setbacks',
  'dating',
] as const;

export const TOPIC_TAGS = [
  'interoception',
  'last-minute-change',
  'delayed-processing',
  'masking-burnout',
  'rumination',
  'adjustment-without-disclosure',
] as const;

export const MISSION_LEVELS = ['light', 'medium', 'bigger'] as const;

export const themeIdSchema = z.enum(THEME_IDS);
export const situationIdSchema = z.string().regex(/^[a-z]+-\d{3}$/);
export const optionIndexSchema = z.number().int().min(0).max(2);

const contentTextSchema = z.string().min(1);

export const themeSchema = z.object({
  id: themeIdSchema,
  title: contentTextSchema,
  order: z.number().int(),
});

const optionSchema = z.object({
  text: contentTextSchema,
  outcome: contentTextSchema,
  /** What the other person may say next, and a reply to it. */
  followUp: z.object({ prompt: contentTextSchema, reply: contentTextSchema }).optional(),
});

export const situationSchema = z.object({
  id: situationIdSchema,
  themeId: themeIdSchema,
  title: contentTextSchema,
  /** Names the subject of a `sensitive` situation before it opens. */
  notice: contentTextSchema.optional(),
  text: contentTextSchema,
  options: z.array(optionSchema).length(3),
  tags: z.array(z.enum([...TOPIC_TAGS, 'sensitive'])),
});

export const missionSchema = z.object({
  id: z.string().regex(/^[a-z]+-\d{3}$/),
  level: z.enum(MISSION_LEVELS),
  text: contentTextSchema,
});

export const presetSchema = z.object({ id: z.number().int(), text: contentTextSchema });

export type ThemeId = (typeof THEME_IDS)[number];
export type TopicTag = (typeof TOPIC_TAGS)[number];
export type MissionLevel = (typeof MISSION_LEVELS)[number];
export type Theme = z.infer<typeof themeSchema>;
export type Situation = z.infer<typeof situationSchema>;
/** The fields that a row of a list shows. */
export type SituationSummary = Pick<Situation, 'id' | 'themeId' | 'title' | 'tags'>;
export type SituationOption = Situation['options'][number];
export type FollowUp = NonNullable<SituationOption['followUp']>;
export type Mission = z.infer<typeof missionSchema>;
export type Preset = z.infer<typeof presetSchema>;
