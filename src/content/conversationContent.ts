import {
  createResponseScript,
  createTemplateScript,
  EMPTY_SCRIPT,
} from '../domain/conversations/script';
import { createPhraseId } from '../domain/practice/phrases';
import type { Conversation } from '../schemas/conversation';
import type { ConversationTemplate } from '../schemas/conversationTemplate';
import type { PhraseSource } from '../schemas/savedPhrase';
import { findSituation, getConversationTemplates } from './bundledContent';

/**
 * Identifies the source of a new conversation. With neither property, the conversation is empty.
 */
export type ConversationOrigin = {
  templateId?: string;
  source?: PhraseSource;
};

const EMPTY_CONVERSATION: Conversation = {
  ...EMPTY_SCRIPT,
  id: 'empty',
  title: '',
  phone: null,
  templateId: null,
  blankValues: {},
};

export function findTemplate(templateId?: string | null): ConversationTemplate | undefined {
  return templateId ? getConversationTemplates().find(({ id }) => id === templateId) : undefined;
}

/** Returns the unsaved conversation of an origin. Its `id` identifies that origin. */
export function createInitialConversation({
  templateId,
  source,
}: ConversationOrigin): Conversation {
  const template = findTemplate(templateId);
  if (template) {
    const { id, title } = template;
    return {
      ...EMPTY_CONVERSATION,
      ...createTemplateScript(template, {}),
      id,
      title,
      templateId: id,
    };
  }

  const situation = source && findSituation(source.situationId);
  const option = source && situation?.options[source.optionIndex];
  if (!source || !situation || !option) return EMPTY_CONVERSATION;
  return {
    ...EMPTY_CONVERSATION,
    ...createResponseScript(option),
    id: createPhraseId(source),
    title: situation.title,
  };
}
