import { StackActions, useNavigation } from '@react-navigation/native';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement } from 'react';

import { LINE_MAX_COUNT, LINE_MAX_LENGTH } from '../../constants/conversationLimits';
import { useConversationStore } from '../../hooks/useStores';
import { translate, type TranslationKey } from '../../i18n/translate';
import type { Conversation } from '../../schemas/conversation';
import { TextListEditor } from '../forms/TextListEditor';
import { Screen } from '../layout/Screen';
import { RemoveControl } from '../storage/RemoveControl';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { ExchangeListEditor } from './ExchangeListEditor';
import { useCloseConversation } from './useCloseConversation';

const SUGGESTION_KEYS = {
  openingLines: [
    'conversations.suggestions.openingLines.time',
    'conversations.suggestions.openingLines.notes',
  ],
  details: [
    'conversations.suggestions.details.document',
    'conversations.suggestions.details.paper',
  ],
  closingLines: [
    'conversations.suggestions.closingLines.writing',
    'conversations.suggestions.closingLines.thanks',
  ],
} satisfies Record<string, TranslationKey[]>;

interface LinesEditorProps {
  conversation: Conversation;
  part: keyof typeof SUGGESTION_KEYS;
}

function LinesEditor({ conversation, part }: LinesEditorProps): ReactElement {
  const updateConversation = useConversationStore((state) => state.updateConversation);
  const label = translate(`conversations.parts.${part}`);
  return (
    <>
      <SectionHeading title={label} />
      <TextListEditor
        isReorderable
        label={label}
        draftId={`${conversation.id}:${part}`}
        items={conversation[part]}
        onChange={(lines) => updateConversation(conversation.id, { [part]: lines })}
        suggestions={SUGGESTION_KEYS[part].map((key) => translate(key))}
        maxCount={LINE_MAX_COUNT}
        maxLength={LINE_MAX_LENGTH}
        crisisPolicy="save"
      />
    </>
  );
}

/**
 * Edits, adds, removes and reorders the lines of `conversation`. Each change is saved immediately.
 */
export function ScriptEditor({ conversation }: { conversation: Conversation }): ReactElement {
  const { id: conversationId, title, exchanges } = conversation;
  const navigation = useNavigation();
  const updateConversation = useConversationStore((state) => state.updateConversation);
  const removeConversation = useConversationStore((state) => state.removeConversation);
  const closeConversation = useCloseConversation(conversationId);

  return (
    <Screen
      footer={
        <Button
          label={translate('conversations.editor.done')}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('Conversation', { conversationId }))
          }
        />
      }
    >
      <ListRow
        icon={TextCursorInput}
        title={title}
        subtitle={translate('conversations.editor.setup')}
        onPress={() => navigation.navigate('ConversationSetup', { conversationId })}
      />
      <AppText variant="caption" color="textMuted">
        {translate('conversations.editor.hint', { maxCount: LINE_MAX_COUNT })}
      </AppText>
      <LinesEditor conversation={conversation} part="openingLines" />
      <LinesEditor conversation={conversation} part="details" />
      <SectionHeading
        title={translate('conversations.parts.exchanges')}
        subtitle={translate('conversations.editor.repairHint')}
      />
      <ExchangeListEditor
        draftId={`${conversationId}:exchanges`}
        exchanges={exchanges}
        onChange={(items) => updateConversation(conversationId, { exchanges: items })}
      />
      <LinesEditor conversation={conversation} part="closingLines" />
      <RemoveControl
        label={translate('conversations.editor.remove')}
        question={translate('conversations.editor.removeQuestion')}
        confirmLabel={translate('conversations.editor.removeConfirm')}
        failureMessage={translate('conversations.editor.removeFailed')}
        onRemove={() => removeConversation(conversation).then(closeConversation)}
      />
    </Screen>
  );
}
