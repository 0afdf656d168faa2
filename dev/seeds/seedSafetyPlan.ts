import {
  CONTACT_NOTE_MAX_LENGTH,
  PERSON_NAME_MAX_LENGTH,
  PLAN_ITEM_MAX_COUNT,
  PLAN_ITEM_MAX_LENGTH,
} from '../../src/constants/limits';
import {
  EMPTY_PLAN,
  listPlanContacts,
  PLAN_PART_IDS,
  type PlanContent,
} from '../../src/domain/safetyPlan/safetyPlan';
import type { SafetyPlan, StoredContact } from '../../src/schemas/safetyPlan';
import type { AppContext } from '../prepareApp';
import { createFillerText } from './seedConsultation';
import { seedFavoritePerson } from './seedFavoritePerson';

export const SAMPLE_CONTACTS: StoredContact[] = [
  { id: 'contact-1', stepId: 'distractions', name: 'Léo', phone: '+5521987654321' },
  {
    id: 'contact-2',
    stepId: 'helpers',
    name: 'Rafa',
    phone: '+5581988320000',
    note: 'Sabe que eu perco a fala.',
  },
  { id: 'contact-3', stepId: 'services', name: 'CAPS Centro', phone: '+551131234567' },
  { id: 'contact-4', stepId: 'services', name: 'Plano de saúde', phone: '08001234567' },
];

export const SAMPLE_PLAN: SafetyPlan = {
  warningSigns: ['Perco a fala', 'Passo dias sem comer direito', 'Quase não durmo'],
  coping: ['Ficar no escuro, em silêncio', 'Respirar devagar', 'Olhar a fazenda do app'],
  distractions: ['Uma biblioteca'],
  helpers: [],
  services: ['A UPA mais próxima'],
  saferHome: ['Pedir que alguém guarde o que pode me machucar'],
  communication: ['Escreva em vez de falar', 'Posso responder com cartões'],
  reasons: ['Meu animal', 'Um projeto que comecei'],
  contacts: SAMPLE_CONTACTS,
};

/** Stores the sample plan with `changes`, and the favourite person. */
export async function seedSafetyPlan(
  context: AppContext,
  changes: Partial<SafetyPlan> = {},
): Promise<void> {
  await seedFavoritePerson(context, { note: 'Irmã. Atende de madrugada.' });
  await context.repositories.safetyPlan.updateValue(() => ({ ...SAMPLE_PLAN, ...changes }));
}

/** Returns a plan at every limit, whose texts repeat `filler`. */
export function createLargestPlanContent(filler: string): PlanContent {
  const texts = {
    name: createFillerText(filler, PERSON_NAME_MAX_LENGTH),
    note: createFillerText(filler, CONTACT_NOTE_MAX_LENGTH),
  };
  const plan = {
    ...EMPTY_PLAN,
    contacts: SAMPLE_CONTACTS.map((contact) => ({ ...contact, ...texts })),
  };
  for (const partId of PLAN_PART_IDS) {
    plan[partId] = Array.from(
      { length: PLAN_ITEM_MAX_COUNT },
      (_, index) => `${createFillerText(filler, PLAN_ITEM_MAX_LENGTH - 1)}${index}`,
    );
  }
  const person = { ...texts, phone: '+5511912345678', photoId: null };
  return { plan, contacts: listPlanContacts(plan, person) };
}
