import { screen } from '@testing-library/react-native';

import { seedConversations, seedPinnedConversation } from '../../../dev/seeds/seedConversations';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { LINE_MAX_COUNT } from '../../constants/conversationLimits';

const FIRST = { prompt: 'Quando?', reply: 'Amanhã.' };
const SECOND = { prompt: 'Onde?', reply: 'Aqui.' };
const route = { name: 'ConversationEditor', params: { conversationId: 'clinic' } };

/** Returns a function that reads the stored conversation. */
async function renderEditor(changes = {}) {
  const setUp = seedConversations({
    openingLines: ['Oi.'],
    exchanges: [FIRST, SECOND],
    ...changes,
  });
  const { repositories } = await renderApp({ route, setUp });
  return async () => (await repositories.conversations.readAll())[0];
}

async function addExchange({ prompt, reply }) {
  await pressControl('Escrever outro: Se a pessoa disser');
  await fillField('A pessoa diz', prompt);
  await fillField('Eu respondo', reply);
  await pressControl('Adicionar');
}

it('shows a rewritten line on the page, with brackets as text', async () => {
  await renderEditor();

  await pressControl('Reescrever: Oi.');
  await fillField('Com as suas palavras', 'Bom dia [{date}].');
  await pressControl('Trocar o texto');
  await pressControl('Ver a página');

  expect(screen.getByRole('button', { name: 'Bom dia [{date}].' })).toBeOnTheScreen();
});

it('appends a typed exchange', async () => {
  const readConversation = await renderEditor({ exchanges: [FIRST] });

  await addExchange(SECOND);

  expect((await readConversation()).exchanges).toEqual([FIRST, SECOND]);
});

it('rewrites the reply of an exchange in its position', async () => {
  const readConversation = await renderEditor();

  await pressControl('Reescrever: Quando?');
  await fillField('Eu respondo', 'Hoje.');
  await pressControl('Trocar o texto');

  expect((await readConversation()).exchanges).toEqual([{ ...FIRST, reply: 'Hoje.' }, SECOND]);
});

it.each([
  ['Mover para baixo: Quando?', [SECOND, FIRST]],
  ['Tirar da lista: Quando?', [SECOND]],
])('stores the result of "%s"', async (controlName, expectedExchanges) => {
  const readConversation = await renderEditor();

  await pressControl(controlName);

  expect((await readConversation()).exchanges).toEqual(expectedExchanges);
});

it('undoes the removal of an exchange', async () => {
  const readConversation = await renderEditor();

  await pressControl('Tirar da lista: Quando?');
  await pressControl('Desfazer');

  expect((await readConversation()).exchanges).toEqual([FIRST, SECOND]);
});

it.each([
  ['a duplicate prompt', { prompt: 'onde?', reply: 'Lá.' }, /já está na lista/],
  ['a long reply', { prompt: 'Como?', reply: 'a'.repeat(401) }, /limite é de 400 caracteres/],
])('refuses %s', async (_name, exchange, expectedMessage) => {
  const readConversation = await renderEditor();

  await addExchange(exchange);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect((await readConversation()).exchanges).toEqual([FIRST, SECOND]);
});

it('refuses a line past the limit', async () => {
  await renderEditor({ details: Array.from({ length: LINE_MAX_COUNT }, (_, index) => `${index}`) });

  await pressControl('Adicionar: Papel e caneta');

  expect(screen.getByText(/^O limite desta lista é de 12 itens/)).toBeOnTheScreen();
});

it('removes the conversation and its pin, and returns to the list', async () => {
  const { repositories } = await renderApp({
    route: { name: 'Conversations' },
    setUp: seedPinnedConversation,
  });

  await pressControl(/^Remarcar uma consulta/);
  await pressControl('Editar');
  await pressControl('Apagar esta conversa');
  await pressControl('Apagar');

  expect(screen.getByRole('radio', { name: 'Minhas' })).toBeOnTheScreen();
  expect(screen.queryByText('Remarcar uma consulta')).toBeNull();
  expect(await repositories.pinnedConversationId.readValue()).toBeNull();
});
