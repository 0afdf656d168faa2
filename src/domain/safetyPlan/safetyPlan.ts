import type { FavoritePerson } from '../../schemas/favoritePerson';
import {
  CONTACT_STEP_IDS,
  type ContactStepId,
  type PlanPartId,
  type SafetyPlan,
  type StoredContact,
} from '../../schemas/safetyPlan';
import { foldText } from '../common/text';

/** The order of the steps is that of Stanley and Brown's Safety Planning Intervention. */
export const PLAN_STEP_IDS: readonly PlanPartId[] = [
  'warningSigns',
  'coping',
  'distractions',
  'helpers',
  'services',
  'saferHome',
];
export const OPTIONAL_PART_IDS: readonly PlanPartId[] = ['communication', 'reasons'];
export const PLAN_PART_IDS = [...PLAN_STEP_IDS, ...OPTIONAL_PART_IDS];

export const EMPTY_PLAN: SafetyPlan = {
  warningSigns: [],
  coping: [],
  distractions: [],
  helpers: [],
  services: [],
  saferHome: [],
  communication: [],
  reasons: [],
  contacts: [],
};

export interface PlanContact extends Omit<StoredContact, 'id'> {
  photoUri?: string | null;
}

/** A plan, and the result of `listPlanContacts` for it. */
export interface PlanContent {
  plan: SafetyPlan;
  contacts: PlanContact[];
}

export type PlanTool = 'breathing' | 'farm' | 'cards';

const TOOL_PATTERNS: readonly [PlanTool, RegExp][] = [
  ['breathing', /\brespir/],
  ['farm', /\bfazenda\b/],
  ['cards', /\bcart(ao|oes)\b/],
];

export function isPlanEmpty(plan: SafetyPlan): boolean {
  return Object.values(plan).every((entries) => entries.length === 0);
}

export function isContactStep(partId: PlanPartId): partId is ContactStepId {
  return CONTACT_STEP_IDS.some((stepId) => stepId === partId);
}

/** Returns the number of a step, from 1, or undefined for an optional part. */
export function getStepNumber(partId: PlanPartId): number | undefined {
  return PLAN_STEP_IDS.indexOf(partId) + 1 || undefined;
}

/**
 * Returns the parts that the `SafetyPlan` screen shows: every step, and the optional parts with
 * items.
 */
export function listShownParts(plan: SafetyPlan): PlanPartId[] {
  return [...PLAN_STEP_IDS, ...OPTIONAL_PART_IDS.filter((partId) => plan[partId].length > 0)];
}

/** Returns the favourite person, then the stored contacts that have another number. */
export function listPlanContacts(
  { contacts }: SafetyPlan,
  person: FavoritePerson | null,
  photoUri: string | null = null,
): PlanContact[] {
  if (!person) return contacts;
  const { name, phone } = person;
  const note = person.note ?? contacts.find((contact) => contact.phone === phone)?.note;
  return [
    { stepId: 'helpers', name, phone, note, photoUri },
    ...contacts.filter((contact) => contact.phone !== phone),
  ];
}

/** Returns the number of items and contacts in a part. */
export function countPartEntries({ plan, contacts }: PlanContent, partId: PlanPartId): number {
  return plan[partId].length + contacts.filter(({ stepId }) => stepId === partId).length;
}

/**
 * Returns the screen of the app that `item` names. Only two parts list things to do: in the others
 * the same words mean something else, such as short breath as a warning sign.
 */
export function findItemTool(partId: PlanPartId, item: string): PlanTool | undefined {
  if (partId !== 'coping' && partId !== 'communication') return undefined;
  const text = foldText(item);
  return TOOL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
