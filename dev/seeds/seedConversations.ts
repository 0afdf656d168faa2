import { createInitialConversation, findTemplate } from '../../src/content/conversationContent';
import { createTemplateScript } from '../../src/domain/conversations/script';
import type { Conversation } from '../../src/schemas/conversation';
import type { AppContext } from '../prepareApp';

const TEMPLATE_ID = 'health-reschedule-appointment';
const BLANK_VALUES = { date: 'quinta', professional: 'a dentista' };

/** Returns a filled-in conversation with the id `clinic`. */
export function createSampleConversation(changes: Partial<Conversation> = {}): Conversation {
  const template = findTemplate(TEMPLATE_ID);
  if (!template) throw new RangeError(`templateId ${TEMPLATE_ID} is not bundled`);
  return {
    ...createInitialConversation({ templateId: TEMPLATE_ID }),
    ...createTemplateScript(template, BLANK_VALUES),
    id: 'clinic',
    blankValues: BLANK_VALUES,
    phone: '+551133334444',
    ...changes,
  };
}

/** Returns a `setUp` that stores one sample conversation for each of `changesList`. */
export function seedConversations(
  ...changesList: Partial<Conversation>[]
): (context: AppContext) => Promise<void> {
  return ({ repositories }) =>
    repositories.conversations.mergeRecords(changesList.map(createSampleConversation));
}

export async function seedPinnedConversation(context: AppContext): Promise<void> {
  const other = createInitialConversation({ templateId: 'work-written-instructions' });
  await seedConversations({}, { ...other, id: 'manager' })(context);
  await context.repositories.pinnedConversationId.updateValue(() => 'clinic');
}
