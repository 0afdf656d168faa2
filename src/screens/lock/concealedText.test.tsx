import { fireEvent, screen } from '@testing-library/react-native';

import { DONE_MISSION } from '../../../dev/seeds/sampleDiary';
import { seedConversations } from '../../../dev/seeds/seedConversations';
import { getMountedText } from '../../../test/lock';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';

const CRISIS_TEXT = 'Estou pensando em me matar';

async function seedCrisisTexts(context) {
  const { repositories, services } = context;
  await seedConversations(
    { title: CRISIS_TEXT, blankValues: { date: 'quinta', professional: CRISIS_TEXT } },
    { id: 'other' },
  )(context);
  await repositories.pinnedConversationId.updateValue(() => 'clinic');
  await repositories.communicationCards.saveRecord({ id: 'own', text: CRISIS_TEXT });
  await repositories.ownPhrases.saveRecord({
    id: 'phrase',
    at: services.clock.getNow().toISOString(),
    date: '2027-01-11',
    customText: CRISIS_TEXT,
  });
  await repositories.dailyMissions.saveRecord({
    ...DONE_MISSION,
    date: '2027-01-11',
    customText: CRISIS_TEXT,
  });
}

function renderRoute(name, params = undefined) {
  return renderApp({ route: { name, params }, setUp: seedCrisisTexts });
}

describe("the user's text with a sign of crisis", () => {
  it('is concealed on Home', async () => {
    await renderApp({ setUp: seedCrisisTexts });

    expect(screen.getByRole('button', { name: /Conversa pessoal/ })).toBeOnTheScreen();
    expect(getMountedText()).not.toContain(CRISIS_TEXT);
  });

  it.each([
    ['Conversations', /Conversa pessoal.*quinta/],
    ['Cards', /^Cartão pessoal/],
    ['Phrases', /Frase pessoal/],
  ])('is concealed in %s', async (name, rowName) => {
    await renderRoute(name);

    expect(screen.getByRole('button', { name: rowName })).toBeOnTheScreen();
    expect(getMountedText()).not.toContain(CRISIS_TEXT);
  });

  it('is concealed in PhraseOrder', async () => {
    await renderRoute('PhraseOrder');

    expect(screen.getByText('Frase pessoal')).toBeOnTheScreen();
    expect(getMountedText()).not.toContain(CRISIS_TEXT);
  });

  it('is concealed in PinnedCards', async () => {
    await renderRoute('PinnedCards');

    // The user's cards follow the built-in ones, below the rows that the list renders at first.
    fireEvent.scroll(screen.getByRole('checkbox', { name: /Não me toque/ }), {
      nativeEvent: {
        contentOffset: { x: 0, y: 600 },
        contentSize: { width: 390, height: 1444 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await advanceTime();

    expect(screen.getByRole('checkbox', { name: /Cartão pessoal/ })).toBeOnTheScreen();
    expect(getMountedText()).not.toContain(CRISIS_TEXT);
  });

  it('is concealed in the search results', async () => {
    await renderRoute('Search');

    await fillField('Buscar uma situação', 'dentista');

    expect(screen.getByRole('button', { name: /Conversa pessoal/ })).toBeOnTheScreen();
    expect(getMountedText()).not.toContain(CRISIS_TEXT);
  });

  it('is concealed when another conversation replaces it on Home', async () => {
    await renderRoute('Conversation', { conversationId: 'other' });

    await pressControl('Mostrar no Início');

    expect(screen.getByText(/Conversa pessoal/)).toBeOnTheScreen();
    expect(getMountedText()).not.toContain(CRISIS_TEXT);
  });

  it('is displayed when its card opens', async () => {
    await renderRoute('Cards');

    await pressControl(/^Cartão pessoal/);

    expect(screen.getByText(CRISIS_TEXT)).toBeOnTheScreen();
  });

  it('is listed among the cards that Crisis opens', async () => {
    await renderRoute('Cards', { isFromCrisis: true });

    expect(screen.getByRole('button', { name: CRISIS_TEXT })).toBeOnTheScreen();
  });
});

it.each([
  'Estou em crise. Preciso de ajuda.',
  'Não aguento mais este barulho. Preciso sair daqui.',
  'Meus remédios estão na mochila.',
  'Estou tendo uma crise. Não chame a polícia. Não vou machucar ninguém.',
  'Se eu bater a cabeça ou me arranhar, não me segure.',
])('lists the ordinary card "%s"', async (text) => {
  await renderApp({
    route: { name: 'Cards' },
    setUp: ({ repositories }) => repositories.communicationCards.saveRecord({ id: 'own', text }),
  });

  expect(screen.getByRole('button', { name: text })).toBeOnTheScreen();
});
