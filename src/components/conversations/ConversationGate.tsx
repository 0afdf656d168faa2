import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ComponentType, ReactElement } from 'react';

import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useConversationStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { Conversation } from '../../schemas/conversation';
import { Screen } from '../layout/Screen';
import { LoadGate } from '../storage/LoadGate';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export type ConversationParams = { conversationId: string };

interface ConversationGateProps extends ConversationParams {
  renderScreen(conversation: Conversation): ReactElement;
}

/** Loads the conversation `conversationId`, and shows the loading, failed and missing states. */
export function ConversationGate({
  conversationId,
  renderScreen,
}: ConversationGateProps): ReactElement {
  const navigation = useNavigation();
  const loadStatus = useLoadOnFocus(useConversationStore((state) => state.loadConversations));
  const conversation = useConversationStore(({ conversations }) =>
    conversations.find(({ id }) => id === conversationId),
  );
  if (conversation) return renderScreen(conversation);
  return (
    <Screen>
      <LoadGate status={loadStatus}>
        <EmptyState
          icon={MessageSquareText}
          title={translate('conversations.missing.title')}
          body={translate('conversations.missing.body')}
        >
          <Button
            label={translate('conversations.missing.open')}
            onPress={() => navigation.navigate('Conversations', undefined, { pop: true })}
          />
        </EmptyState>
      </LoadGate>
    </Screen>
  );
}

/** Returns a screen that renders `View` with the conversation of its route. */
export function createConversationScreen(
  View: ComponentType<{ conversation: Conversation }>,
): ComponentType<StaticScreenProps<ConversationParams>> {
  return function GatedScreen({ route }) {
    return (
      <ConversationGate
        conversationId={route.params.conversationId}
        renderScreen={(conversation) => <View key={conversation.id} conversation={conversation} />}
      />
    );
  };
}
