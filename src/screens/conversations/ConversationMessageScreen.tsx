import { createConversationScreen } from '../../components/conversations/ConversationGate';
import { MessageView } from '../../components/conversations/MessageView';

export const ConversationMessageScreen = createConversationScreen(MessageView);
