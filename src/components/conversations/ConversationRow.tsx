import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactElement } from 'react';

import { useConversationStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { Conversation } from '../../schemas/conversation';
import { ListRow } from '../ui/ListRow';
import { getListableText, getListedText } from '../../i18n/formatListedText';

const SUBTITLE_VALUE_COUNT = 3;

/** Opens `conversation`. The subtitle lists its `blankValues`, which distinguish equal titles. */
export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const navigation = useNavigation();
  const isPinned = useConversationStore(({ pinnedId }) => pinnedId === conversation.id);
  const facts = [
    ...(isPinned ? [translate('conversations.list.pinned')] : []),
    ...Object.values(conversation.blankValues).filter(getListableText),
  ];
  return (
    <ListRow
      variant="grouped"
      icon={isPinned ? Pin : MessageSquareText}
      title={getListedText(conversation.title, 'conversation')}
      subtitle={facts.slice(0, SUBTITLE_VALUE_COUNT).join(' · ') || undefined}
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
    />
  );
});
