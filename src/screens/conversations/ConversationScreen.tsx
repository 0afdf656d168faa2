import { createConversationScreen } from '../../components/conversations/ConversationGate';
import { ConversationPage } from '../../components/conversations/ConversationPage';

export const ConversationScreen = createConversationScreen(ConversationPage);
