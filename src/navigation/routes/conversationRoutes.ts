import { translate } from '../../i18n/translate';
import { ConversationEditorScreen } from '../../screens/conversations/ConversationEditorScreen';
import { ConversationMessageScreen } from '../../screens/conversations/ConversationMessageScreen';
import { ConversationRehearsalScreen } from '../../screens/conversations/ConversationRehearsalScreen';
import { ConversationScreen } from '../../screens/conversations/ConversationScreen';
import { ConversationSetupScreen } from '../../screens/conversations/ConversationSetupScreen';
import { ConversationsScreen } from '../../screens/conversations/ConversationsScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const conversationRoutes = {
  Conversations: defineRoute(() => ConversationsScreen, createHeaderGetter('conversations.title')),
  Conversation: defineRoute(
    () => ConversationScreen,
    createHeaderGetter('conversations.page.title'),
  ),
  ConversationSetup: defineRoute(
    () => ConversationSetupScreen,
    ({ conversationId }) => ({
      title: translate(`conversations.setup.${conversationId ? 'editTitle' : 'newTitle'}`),
    }),
  ),
  ConversationEditor: defineRoute(
    () => ConversationEditorScreen,
    createHeaderGetter('conversations.editor.title'),
  ),
  ConversationRehearsal: defineRoute(
    () => ConversationRehearsalScreen,
    createHeaderGetter('conversations.rehearsal.title'),
  ),
  ConversationMessage: defineRoute(
    () => ConversationMessageScreen,
    createHeaderGetter('conversations.message.title'),
  ),
};
