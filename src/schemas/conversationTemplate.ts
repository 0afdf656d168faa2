import { z } from 'zod/v3';

export const CONVERSATION_AREAS = [
  'work',
  'health',
  'study',
  'home',
  'money',
  'relationships',
] as const;

const textSchema = z.string().min(1);

const blankSchema = z.object({
  name: z.string().regex(/^[a-z]+$/),
  label: textSchema,
  /** Shows the grammatical form that the lines expect. A blank without it holds a proper name. */
  example: textSchema.optional(),
});

/** `details`, `opening`, each `reply`, `closing` and `message` are patterns for `fillBlanks`. */
export const conversationTemplateSchema = z.object({
  id: z.string().regex(/^[a-z]+(-[a-z]+)+$/),
  area: z.enum(CONVERSATION_AREAS),
  title: textSchema,
  /** How such a conversation usually goes. */
  overview: textSchema,
  blanks: z.array(blankSchema).min(1),
  details: z.array(textSchema).min(1),
  opening: textSchema,
  exchanges: z
    .array(z.object({ prompt: textSchema, reply: textSchema }))
    .min(3)
    .max(6),
  closing: textSchema,
  message: textSchema,
});

export type ConversationArea = (typeof CONVERSATION_AREAS)[number];
export type ConversationTemplate = z.infer<typeof conversationTemplateSchema>;
/** The fields that a row of a list shows. */
export type TemplateSummary = Pick<ConversationTemplate, 'id' | 'title'>;
