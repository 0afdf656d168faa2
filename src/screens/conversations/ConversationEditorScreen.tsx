import { createConversationScreen } from '../../components/conversations/ConversationGate';
import { ScriptEditor } from '../../components/conversations/ScriptEditor';

export const ConversationEditorScreen = createConversationScreen(ScriptEditor);
