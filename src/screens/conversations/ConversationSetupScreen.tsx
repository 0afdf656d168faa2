import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConversationGate } from '../../components/conversations/ConversationGate';
import { SetupView } from '../../components/conversations/SetupView';
import {
  type ConversationOrigin,
  createInitialConversation,
  findTemplate,
} from '../../content/conversationContent';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useConversationStore } from '../../hooks/useStores';

type ConversationSetupParams = ConversationOrigin & {
  /** Edits this conversation instead of creating one. */
  conversationId?: string;
};

function NewConversationSetup(origin: ConversationOrigin): ReactElement {
  const { replaceScreen } = useRouteActions();
  // The form states the count limit before the user types, so it needs the stored conversations.
  useLoadOnFocus(useConversationStore((state) => state.loadConversations));
  return (
    <SetupView
      isNew
      conversation={createInitialConversation(origin)}
      template={findTemplate(origin.templateId)}
      onSaved={({ id, openingLines }) =>
        replaceScreen(openingLines.length > 0 ? 'Conversation' : 'ConversationEditor', {
          conversationId: id,
        })
      }
    />
  );
}

export function ConversationSetupScreen({
  route,
}: StaticScreenProps<ConversationSetupParams>): ReactElement {
  const { conversationId, ...origin } = route.params;
  const { closeScreen } = useRouteActions();
  if (!conversationId) return <NewConversationSetup {...origin} />;
  return (
    <ConversationGate
      conversationId={conversationId}
      renderScreen={(conversation) => (
        <SetupView
          isNew={false}
          conversation={conversation}
          template={findTemplate(conversation.templateId)}
          onSaved={closeScreen}
        />
      )}
    />
  );
}
