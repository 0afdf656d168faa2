import {
  BLANK_MAX_LENGTH,
  CONVERSATION_TITLE_MAX_LENGTH,
} from '../../constants/conversationLimits';
import { formatPhoneNumber, parseDialableNumber } from '../../domain/common/phoneNumber';
import { cleanText } from '../../domain/common/text';
import { refillScript } from '../../domain/conversations/script';
import { defineDraft } from '../../hooks/useDraft';
import { type Form, type TextRules, useForm } from '../../hooks/useForm';
import { useConversationStore } from '../../hooks/useStores';
import type { Conversation } from '../../schemas/conversation';
import type { ConversationTemplate } from '../../schemas/conversationTemplate';
import { describePhoneProblem } from '../contact/contactForm';

type FieldName = 'title' | 'phone' | `blank.${string}`;
type SetupFields = Record<FieldName, string>;

const SETUP_DRAFT = defineDraft<SetupFields>();

export interface SetupOptions {
  /** For a new conversation, its `id` only keys the draft. */
  conversation: Conversation;
  template: ConversationTemplate | undefined;
  isNew: boolean;
  onSaved(conversation: Conversation): void;
}

interface SetupForm {
  form: Form<SetupFields, FieldName>;
  /** Holds the conversation that submitting the current fields would save. */
  preview: Conversation;
}

export function useSetupForm({ conversation, template, isNew, onSaved }: SetupOptions): SetupForm {
  const saveConversation = useConversationStore((state) => state.saveConversation);
  const blankNames = template?.blanks.map(({ name }) => name) ?? [];
  const initialValue: SetupFields = {
    title: conversation.title,
    phone: conversation.phone ? formatPhoneNumber(conversation.phone) : '',
  };
  const textFields: Record<FieldName, TextRules> = {
    title: { maxLength: CONVERSATION_TITLE_MAX_LENGTH },
    phone: { isOptional: true },
  };
  for (const name of blankNames) {
    initialValue[`blank.${name}`] = conversation.blankValues[name] ?? '';
    textFields[`blank.${name}`] = { maxLength: BLANK_MAX_LENGTH, isOptional: true };
  }

  function applyFields(fields: SetupFields): Conversation {
    const blankValues = Object.fromEntries(
      blankNames
        .map((name) => [name, cleanText(fields[`blank.${name}`] ?? '')] as const)
        .filter(([, value]) => value !== ''),
    );
    return {
      ...conversation,
      ...(template && { blankValues, ...refillScript(conversation, template, blankValues) }),
      title: fields.title,
      phone: parseDialableNumber(fields.phone).phoneNumber ?? null,
    };
  }

  const form = useForm<SetupFields, FieldName>({
    draft: SETUP_DRAFT,
    draftId: conversation.id,
    initialValue,
    textFields,
    crisisPolicy: 'save',
    isPrefilled: true,
    findErrors({ phone }) {
      const { problem } = parseDialableNumber(phone);
      return problem === 'blank' ? {} : { phone: describePhoneProblem(problem) };
    },
    async onSubmit(fields, recordId) {
      const saved = { ...applyFields(fields), id: isNew ? recordId : conversation.id };
      await saveConversation(saved);
      onSaved(saved);
    },
  });

  return { form, preview: applyFields(form.value) };
}
