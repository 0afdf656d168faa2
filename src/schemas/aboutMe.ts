import { z } from 'zod/v3';

import {
  ABOUT_ME_FIELD_MAX_LENGTHS,
  type AboutMeField,
  type AboutMeTopic,
  STATEMENT_MAX_COUNTS,
  STATEMENT_MAX_LENGTH,
} from '../constants/consultationLimits';
import { createTextSchema } from './text';

function createFieldSchema(field: AboutMeField): z.ZodType<string> {
  return createTextSchema(ABOUT_ME_FIELD_MAX_LENGTHS[field]).or(z.literal(''));
}

function createStatementsSchema(topic: AboutMeTopic): z.ZodType<string[]> {
  return z.array(createTextSchema(STATEMENT_MAX_LENGTH)).max(STATEMENT_MAX_COUNTS[topic]);
}

/** A checked statement is stored as text, so that a later release cannot change its wording. */
export const aboutMeSchema = z.object({
  name: createFieldSchema('name'),
  allergies: createFieldSchema('allergies'),
  medication: createFieldSchema('medication'),
  contact: createFieldSchema('contact'),
  mentionsAutism: z.boolean(),
  communication: createStatementsSchema('communication'),
  senses: createStatementsSchema('senses'),
  touch: createStatementsSchema('touch'),
  pain: createStatementsSchema('pain'),
  overload: createStatementsSchema('overload'),
  waiting: createStatementsSchema('waiting'),
});

export type AboutMe = z.infer<typeof aboutMeSchema>;

export const EMPTY_ABOUT_ME: AboutMe = {
  name: '',
  allergies: '',
  medication: '',
  contact: '',
  mentionsAutism: false,
  communication: [],
  senses: [],
  touch: [],
  pain: [],
  overload: [],
  waiting: [],
};
