import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';

import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useConversationStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';
import { getListedText } from '../../i18n/formatListedText';

/** Links Home to the pinned conversation. It renders nothing when none is pinned. */
export function PinnedConversationRow(): ReactElement | null {
  const navigation = useNavigation();
  useLoadOnFocus(useConversationStore((state) => state.loadPinnedConversation));
  const conversation = useConversationStore(({ conversations, pinnedId }) =>
    conversations.find(({ id }) => id === pinnedId),
  );
  if (!conversation) return null;
  return (
    <ListRow
      icon={Pin}
      title={getListedText(conversation.title, 'conversation')}
      subtitle={translate('conversations.pinnedLabel')}
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
    />
  );
}
