import { z } from 'zod/v3';

import {
  CONTACT_NOTE_MAX_LENGTH,
  PERSON_NAME_MAX_LENGTH,
  PLAN_CONTACT_MAX_COUNT,
  PLAN_ITEM_MAX_COUNT,
  PLAN_ITEM_MAX_LENGTH,
} from '../constants/limits';
import { idSchema } from './datedRecord';
import { dialableNumberSchema } from './phoneNumber';
import { createTextSchema } from './text';

/** One contact is always reserved for the favourite person, who is stored under another key. */
export const STORED_CONTACT_MAX_COUNT = PLAN_CONTACT_MAX_COUNT - 1;

export const CONTACT_STEP_IDS = ['distractions', 'helpers', 'services'] as const;

const itemsSchema = z
  .array(createTextSchema(PLAN_ITEM_MAX_LENGTH))
  .max(PLAN_ITEM_MAX_COUNT)
  .transform((items) => [...new Set(items)]);

const storedContactSchema = z.object({
  id: idSchema,
  stepId: z.enum(CONTACT_STEP_IDS),
  name: createTextSchema(PERSON_NAME_MAX_LENGTH),
  phone: dialableNumberSchema,
  note: createTextSchema(CONTACT_NOTE_MAX_LENGTH).optional(),
});

export const safetyPlanSchema = z.object({
  warningSigns: itemsSchema,
  coping: itemsSchema,
  distractions: itemsSchema,
  helpers: itemsSchema,
  services: itemsSchema,
  saferHome: itemsSchema,
  communication: itemsSchema,
  reasons: itemsSchema,
  contacts: z.array(storedContactSchema).max(STORED_CONTACT_MAX_COUNT),
});

export type SafetyPlan = z.infer<typeof safetyPlanSchema>;
export type StoredContact = z.infer<typeof storedContactSchema>;
export type ContactStepId = StoredContact['stepId'];
export type PlanPartId = Exclude<keyof SafetyPlan, 'contacts'>;
