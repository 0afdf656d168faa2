import { createConversationScreen } from '../../components/conversations/ConversationGate';
import { Rehearsal } from '../../components/conversations/Rehearsal';

export const ConversationRehearsalScreen = createConversationScreen(Rehearsal);
