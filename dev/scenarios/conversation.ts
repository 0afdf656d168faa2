import { EMPTY_SCRIPT } from '../../src/domain/conversations/script';
import { failReads } from '../fakes/simulateFailures';
import { seedConversations, seedPinnedConversation } from '../seeds/seedConversations';
import type { Scenario } from './scenario';

const params = { conversationId: 'clinic' };
const setUp = seedConversations({});
const LIST_ROUTE = { name: 'Conversations' } as const;
const PAGE_ROUTE = { name: 'Conversation', params } as const;
const EDITOR_ROUTE = { name: 'ConversationEditor', params } as const;
const MESSAGE_ROUTE = { name: 'ConversationMessage', params } as const;
const REHEARSAL_ROUTE = { name: 'ConversationRehearsal', params } as const;
const TEMPLATE_ROUTE = {
  name: 'ConversationSetup',
  params: { templateId: 'work-written-instructions' },
} as const;

export const conversationScenarios: Scenario[] = [
  { name: 'conversation-templates', route: LIST_ROUTE },
  { name: 'conversation-list', route: LIST_ROUTE, setUp: seedPinnedConversation },
  { name: 'conversation-list-read-failed', route: LIST_ROUTE, setUp: failReads(/conversations/) },
  { name: 'conversation-setup', route: TEMPLATE_ROUTE },
  {
    name: 'conversation-setup-invalid-phone',
    route: TEMPLATE_ROUTE,
    steps: [{ fill: 'Telefone', text: '3333-4444' }, { press: 'Criar a página' }],
  },
  { name: 'conversation-setup-empty', route: { name: 'ConversationSetup', params: {} } },
  {
    name: 'conversation-setup-situation',
    route: {
      name: 'ConversationSetup',
      params: { source: { situationId: 'friends-001', optionIndex: 1 } },
    },
  },
  { name: 'conversation-page', route: PAGE_ROUTE, setUp },
  { name: 'conversation-page-reply', route: PAGE_ROUTE, setUp, steps: [{ press: '“Só tenho' }] },
  {
    name: 'conversation-page-repair',
    route: PAGE_ROUTE,
    setUp,
    steps: [{ press: 'Algo que não consigo' }],
  },
  {
    name: 'conversation-page-empty',
    route: PAGE_ROUTE,
    setUp: seedConversations({ ...EMPTY_SCRIPT, phone: null }),
  },
  { name: 'conversation-missing', route: PAGE_ROUTE },
  { name: 'conversation-editor', route: EDITOR_ROUTE, setUp },
  {
    name: 'conversation-editor-exchange',
    route: EDITOR_ROUTE,
    setUp,
    steps: [{ press: 'Reescrever: Só tenho' }],
  },
  { name: 'conversation-rehearsal', route: REHEARSAL_ROUTE, setUp },
  {
    name: 'conversation-rehearsal-reply',
    route: REHEARSAL_ROUTE,
    setUp,
    steps: [{ press: 'Próximo passo' }, { press: 'Ver a minha resposta' }],
  },
  { name: 'conversation-message', route: MESSAGE_ROUTE, setUp, steps: [{ press: 'Copiar' }] },
  {
    name: 'conversation-message-form',
    route: MESSAGE_ROUTE,
    setUp,
    steps: [{ press: 'Reescrever' }],
  },
  { name: 'conversation-pinned-home', setUp: seedPinnedConversation },
];
