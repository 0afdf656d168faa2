import { z } from 'zod/v3';

import {
  BLANK_MAX_LENGTH,
  CONVERSATION_TITLE_MAX_LENGTH,
  LINE_MAX_COUNT,
  LINE_MAX_LENGTH,
  MESSAGE_MAX_LENGTH,
} from '../constants/conversationLimits';
import { editableRecordSchema, idSchema } from './datedRecord';
import { dialableNumberSchema } from './phoneNumber';
import { createTextSchema } from './text';

const lineSchema = createTextSchema(LINE_MAX_LENGTH);
const linesSchema = z.array(lineSchema).max(LINE_MAX_COUNT);

/** The lines are final text. They are never parsed, so a user's brackets stay text. */
const scriptSchema = z.object({
  openingLines: linesSchema,
  details: linesSchema,
  exchanges: z.array(z.object({ prompt: lineSchema, reply: lineSchema })).max(LINE_MAX_COUNT),
  closingLines: linesSchema,
  /** When it is null, the message is built from `openingLines`. */
  message: createTextSchema(MESSAGE_MAX_LENGTH).nullable(),
});

export const conversationSchema = editableRecordSchema.merge(scriptSchema).extend({
  id: idSchema,
  title: createTextSchema(CONVERSATION_TITLE_MAX_LENGTH),
  phone: dialableNumberSchema.nullable(),
  templateId: idSchema.nullable(),
  /** The non-empty blanks of the template, by name. */
  blankValues: z.record(idSchema, createTextSchema(BLANK_MAX_LENGTH)),
});

export type Conversation = z.infer<typeof conversationSchema>;
export type Script = z.infer<typeof scriptSchema>;
export type Exchange = Script['exchanges'][number];
export type BlankValues = Conversation['blankValues'];
