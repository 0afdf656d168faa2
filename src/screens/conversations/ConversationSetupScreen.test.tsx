import { screen } from '@testing-library/react-native';

import { failWrites } from '../../../dev/fakes/simulateFailures';
import { seedConversations } from '../../../dev/seeds/seedConversations';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { CONVERSATION_MAX_COUNT } from '../../constants/conversationLimits';

const CREATE = 'Criar a página';
const DATE_LABEL = 'Dia da consulta marcada';
const route = {
  name: 'ConversationSetup',
  params: { templateId: 'health-reschedule-appointment' },
};

it('creates a page from Praticar with one filled blank', async () => {
  await renderApp({ tab: 'Practice' });

  await pressControl('Preparar conversa');
  await pressControl('Saúde', 'radio');
  await pressControl('Remarcar uma consulta');
  await fillField(DATE_LABEL, '  sexta ');
  await pressControl(CREATE);

  expect(screen.getByRole('button', { name: 'Como mensagem' })).toBeOnTheScreen();
  expect(
    screen.getByText('Olá. Tenho uma consulta marcada para sexta e preciso remarcar.'),
  ).toBeOnTheScreen();
});

it('fills the page with the response and follow-up of a situation', async () => {
  const { repositories } = await renderApp({
    route: { name: 'Situation', params: { situationId: 'friends-001', openOptionIndex: 1 } },
  });

  await pressControl('Preparar uma conversa');
  await pressControl(CREATE);

  expect(await repositories.conversations.readAll()).toMatchObject([
    {
      title: 'Saber a que horas a festa termina',
      openingLines: ['Vou, sim. Fico das 19h às 21h.'],
      exchanges: [{ prompt: 'Só até as nove? Mas aí você vai perder o bolo!' }],
    },
  ]);
});

it('opens the line editor for a conversation that starts empty', async () => {
  await renderApp({ route: { name: 'Conversations' } });

  await pressControl(/^Começar do zero/);
  await fillField('Nome da conversa', 'Síndica');
  await pressControl('Continuar');

  expect(screen.getByRole('button', { name: 'Escrever outro: Para começar' })).toBeOnTheScreen();
});

it.each([
  ['0800 701 0001', '08007010001'],
  ['4004-0001', '40040001'],
  ['156', '156'],
  ['(11) 3333-4444', '+551133334444'],
])('dials the typed number %s', async (input, target) => {
  const { services } = await renderApp({ route });

  await fillField('Telefone (opcional)', input);
  await pressControl(CREATE);
  await pressControl(/^Ligar para/);

  expect(services.dialer.requests).toEqual([{ kind: 'call', target }]);
});

it.each([
  ['Telefone (opcional)', '3333-4444', /^Falta o DDD/],
  [DATE_LABEL, 'a'.repeat(81), /^O limite é de 80 caracteres/],
  ['Nome da conversa', ' ', /^Este campo está vazio/],
])('refuses an invalid value in %s', async (label, text, expectedMessage) => {
  const { repositories } = await renderApp({ route });

  await fillField(label, text);
  await pressControl(CREATE);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await repositories.conversations.readAll()).toEqual([]);
});

it('offers no crisis support for the unchanged title of a template', async () => {
  await renderApp({
    route: { name: 'ConversationSetup', params: { templateId: 'money-cancel-subscription' } },
  });

  expect(screen.queryByRole('button', { name: 'Ver opções de apoio' })).toBeNull();
});

it('opens Crisis and saves when a blank has a statement of crisis', async () => {
  const { repositories } = await renderApp({ route });

  await fillField(DATE_LABEL, 'quero me matar');
  await pressControl(CREATE);

  expect(screen.getByRole('button', { name: /^Ligar para 188/ })).toBeOnTheScreen();
  expect(await repositories.conversations.readAll()).toHaveLength(1);
});

it('keeps the typed text after a failed write', async () => {
  await renderApp({ route, setUp: failWrites });

  await fillField(DATE_LABEL, 'sexta');
  await pressControl(CREATE);

  expect(screen.getByText(/^Não foi possível salvar/)).toBeOnTheScreen();
  expect(screen.getByLabelText(DATE_LABEL)).toHaveDisplayValue('sexta');
});

it('restores the draft of a template after Back', async () => {
  await renderApp({ route: { name: 'Conversations' } });

  await pressControl('Pedir instruções por escrito');
  await fillField('Qual é a tarefa', 'o estoque');
  await pressControl('Voltar');
  await pressControl('Pedir instruções por escrito');

  expect(screen.getByText('Há alterações que ainda não foram salvas.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Qual é a tarefa')).toHaveDisplayValue('o estoque');
});

it('states the limit and refuses a conversation past it', async () => {
  const ids = Array.from({ length: CONVERSATION_MAX_COUNT }, (_, index) => ({ id: `${index}` }));
  const { repositories } = await renderApp({ route, setUp: seedConversations(...ids) });

  await pressControl(CREATE);

  expect(screen.getByText(/^O limite é de 100 conversas/)).toBeOnTheScreen();
  expect(await repositories.conversations.readAll()).toHaveLength(CONVERSATION_MAX_COUNT);
});

it('updates the message when a blank of a stored conversation changes', async () => {
  const { repositories } = await renderApp({
    route: { name: 'ConversationSetup', params: { conversationId: 'clinic' } },
    setUp: seedConversations({}),
  });

  await fillField(DATE_LABEL, 'sexta');
  await pressControl('Salvar');

  expect(await repositories.conversations.readAll()).toMatchObject([
    { phone: '+551133334444', message: expect.stringContaining('para sexta com a dentista') },
  ]);
});
