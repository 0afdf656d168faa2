import { screen } from '@testing-library/react-native';

import { failReads, failWrites } from '../../../dev/fakes/simulateFailures';
import { seedConversations, seedPinnedConversation } from '../../../dev/seeds/seedConversations';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { EMPTY_SCRIPT } from '../../domain/conversations/script';

const PROMPT = '“Só tenho vaga daqui a dois meses.”';
const REPLY = 'Pode marcar. E pode me pôr na lista de desistência?';
const route = { name: 'Conversation', params: { conversationId: 'clinic' } };

function renderPage(changes = {}) {
  return renderApp({ route, setUp: seedConversations(changes) });
}

describe('page', () => {
  it('keeps the screen awake', async () => {
    const { services } = await renderPage();

    expect(services.keepAwake.activeTags.size).toBe(1);
  });

  it('hides a reply until its row opens', async () => {
    await renderPage();

    expect(screen.queryByText(REPLY)).toBeNull();
  });

  it('shows a reply in the full-screen display', async () => {
    await renderPage();

    await pressControl(PROMPT);
    await pressControl(REPLY);

    expect(screen.getByRole('button', { name: 'Virar o texto' })).toBeOnTheScreen();
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  it.each([
    ['Algo que eu não entendi', /Pode repetir/],
    ['Algo que eu não entendi', /mais devagar/],
    ['Algo que não consigo responder agora', /ligo de volta/],
  ])('has "%s" with %s in an empty conversation', async (rowName, expectedLine) => {
    await renderPage(EMPTY_SCRIPT);

    await pressControl(rowName);

    expect(screen.getByRole('button', { name: expectedLine })).toBeOnTheScreen();
  });

  it('has no call button without a number', async () => {
    await renderPage({ phone: null });

    expect(screen.queryByRole('button', { name: /^Ligar/ })).toBeNull();
  });

  it('shows the number when the dialer does not open', async () => {
    const { services } = await renderPage();
    services.dialer.isFailing = true;

    await pressControl(/^Ligar para/);

    expect(screen.getByText(/não começou.*\(11\) 3333-4444/)).toBeOnTheScreen();
  });

  it('states that a removed conversation is missing', async () => {
    await renderApp({ route });

    expect(screen.getByText('Esta conversa não está mais aqui.')).toBeOnTheScreen();
  });

  it('shows the read error instead of the missing state', async () => {
    await renderApp({ route, setUp: failReads(/conversations/) });

    expect(screen.queryByText('Esta conversa não está mais aqui.')).toBeNull();
    expect(screen.getByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
  });
});

describe('pin', () => {
  it('opens the pinned conversation from Home after a restart', async () => {
    const { services } = await renderPage();
    await pressControl('Mostrar no Início');
    screen.unmount();
    await renderApp({ services });

    await pressControl(/^Remarcar uma consulta/);

    expect(screen.getByRole('button', { name: 'Tirar do Início' })).toBeOnTheScreen();
  });

  it('names the conversation that it replaces', async () => {
    await renderApp({
      route: { name: 'Conversation', params: { conversationId: 'manager' } },
      setUp: seedPinnedConversation,
    });

    await pressControl('Mostrar no Início');

    expect(screen.getByText(/no lugar de “Remarcar uma consulta”/)).toBeOnTheScreen();
  });

  it('removes the row from Home', async () => {
    await renderApp({ route, setUp: seedPinnedConversation });

    await pressControl('Tirar do Início');
    await pressControl('Voltar');

    expect(screen.queryByRole('button', { name: /^Remarcar uma consulta/ })).toBeNull();
  });

  it('reports a failed write', async () => {
    failWrites(await renderPage());

    await pressControl('Mostrar no Início');

    expect(screen.getByText(/^Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.queryByText('Esta conversa está no Início.')).toBeNull();
  });
});

describe('rehearsal', () => {
  async function openFirstExchange() {
    const app = await renderPage({ exchanges: [{ prompt: 'Quando?', reply: 'Amanhã.' }] });
    await pressControl('Ensaiar');
    await pressControl('Próximo passo');
    return app;
  }

  it('starts a turn without speech and without the reply', async () => {
    const { services } = await openFirstExchange();

    expect(screen.getByText('Passo 2 de 3')).toBeOnTheScreen();
    expect(screen.queryByText('Amanhã.')).toBeNull();
    expect(services.speech.utterances).toEqual([]);
  });

  it('speaks the prompt on request', async () => {
    const { services } = await openFirstExchange();

    await pressControl('Ouvir a pessoa');

    expect(services.speech.getActiveText()).toBe('Quando?');
  });

  it('shows the reply on request', async () => {
    await openFirstExchange();

    await pressControl('Ver a minha resposta');

    expect(screen.getByText('Amanhã.')).toBeOnTheScreen();
  });

  it('returns to the page after the last turn', async () => {
    await openFirstExchange();

    await pressControl('Próximo passo');
    await pressControl('Terminar');

    expect(screen.getByRole('button', { name: 'Ensaiar' })).toBeOnTheScreen();
  });
});

describe('message', () => {
  const message = 'Olá. <b>Posso</b> remarcar & ir às 9h?';

  async function openMessage(changes = {}) {
    const app = await renderPage({ message, ...changes });
    await pressControl('Como mensagem');
    return app;
  }

  it.each([
    ['Copiar', 'copiedTexts'],
    ['Enviar', 'sharedTexts'],
  ])('passes the unchanged text on %s', async (buttonName, listName) => {
    const { services } = await openMessage();

    await pressControl(buttonName);

    expect(services.textSharing[listName]).toEqual([message]);
  });

  it('opens WhatsApp with the number of the conversation', async () => {
    const { services } = await openMessage();

    await pressControl('Abrir no WhatsApp');

    expect(services.dialer.requests).toEqual([
      { kind: 'whatsApp', target: '+551133334444', message },
    ]);
  });

  it('offers no WhatsApp for a service number', async () => {
    await openMessage({ phone: '40040001' });

    expect(screen.queryByRole('button', { name: 'Abrir no WhatsApp' })).toBeNull();
  });

  it('stores a rewritten message with its line breaks', async () => {
    const { repositories } = await openMessage();

    await pressControl('Reescrever');
    await fillField('Texto da mensagem', 'Oi.\r\nPode ser amanhã?');
    await pressControl('Salvar');

    expect(await repositories.conversations.readAll()).toMatchObject([
      { message: 'Oi.\nPode ser amanhã?' },
    ]);
  });
});

it('deletes the conversations and the pin with all data', async () => {
  const { repositories } = await renderApp({
    route: { name: 'DeleteAll' },
    setUp: seedPinnedConversation,
  });

  await pressControl('Apagar tudo');
  await pressControl('Sim, apagar tudo');
  await advanceTime();

  expect(await repositories.conversations.readAll()).toEqual([]);
  expect(await repositories.pinnedConversationId.readValue()).toBeNull();
});

it('is offered at the end of a guided note', async () => {
  await renderApp({ route: { name: 'GuidedNote' } });

  await fillField('O que aconteceu?', 'A reunião mudou de dia.');
  await pressControl('Salvar nota');
  await pressControl(/^Preparar uma conversa/);

  expect(screen.getByRole('button', { name: 'Pedir instruções por escrito' })).toBeOnTheScreen();
});
