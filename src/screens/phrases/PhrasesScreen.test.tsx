import { screen } from '@testing-library/react-native';

import { OWN_PHRASE, PHRASES, seedPhrases } from '../../../dev/seeds/seedPhrases';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { findSituation } from '../../content/bundledContent';

const SAVE = 'Guardar em Minhas frases';
const OPEN_SAVED = 'Guardada. Ver frases';
const route = { name: 'Phrases' };
const dentist = findSituation('health-002');
const situationRoute = {
  name: 'Situation',
  params: { situationId: dentist.id },
};

const QUOTED_WORDS = 'Se eu levantar a mão esquerda, você para um pouco?';
const seedThreePhrases = seedPhrases(PHRASES.quoted, PHRASES.rewritten, OWN_PHRASE);

function listRowTexts() {
  return screen
    .queryAllByText(/^(Se eu levantar|Prefiro ir|Preciso pensar)/)
    .map(({ props }) => props.children);
}

describe('saving a response', () => {
  it('adds it to the list with its situation', async () => {
    await renderApp({ route: situationRoute });

    await pressControl(dentist.options[0].text);
    await pressControl(SAVE);
    await pressControl(OPEN_SAVED);

    expect(
      screen.getByText('Se eu levantar a mão esquerda, você para um pouco?'),
    ).toBeOnTheScreen();
    expect(screen.getByText(dentist.title)).toBeOnTheScreen();
  });

  it('announces the save', async () => {
    const { services } = await renderApp({ route: situationRoute });
    await pressControl(dentist.options[0].text);

    await pressControl(SAVE);

    expect(services.accessibility.announcements.at(-1)).toBe('Guardada em Minhas frases.');
  });

  it('stores one record and stays on the situation on a double tap', async () => {
    const { repositories, user } = await renderApp({ route: situationRoute });
    await pressControl(dentist.options[1].text);

    await user.press(screen.getByRole('button', { name: SAVE }));
    await user.press(screen.getByRole('button', { name: /^Guarda.* frases$/ }));

    expect(screen.getByText(OPEN_SAVED)).toBeOnTheScreen();
    expect(await repositories.savedPhrases.readAll()).toMatchObject([
      { situationId: dentist.id, optionIndex: 1, customText: null, date: '2027-01-11' },
    ]);
  });

  it.each([
    [0, OPEN_SAVED],
    [1, SAVE],
  ])('shows for response %d "%s" when an earlier launch saved response 0', async (index, text) => {
    await renderApp({ route: situationRoute, setUp: seedPhrases(PHRASES.quoted) });

    await pressControl(dentist.options[index].text);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('keeps a stored rewrite that the screen had not read', async () => {
    const { repositories } = await renderApp({ route: situationRoute });
    const phrase = { ...PHRASES.quoted, customText: 'Preciso de pausas.' };
    await repositories.savedPhrases.saveRecord(phrase);

    await pressControl(dentist.options[0].text);
    await pressControl(SAVE);

    expect(await repositories.savedPhrases.readAll()).toEqual([phrase]);
  });

  it('states that it failed on a full disk', async () => {
    const { services } = await renderApp({ route: situationRoute });
    await pressControl(dentist.options[0].text);
    services.storage.isFull = true;

    await pressControl(SAVE);

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.queryByText(OPEN_SAVED)).toBeNull();
  });
});

describe('the list', () => {
  it('explains how to save a phrase when it is empty', async () => {
    await renderApp({ route });

    expect(screen.getByText('Nenhuma frase guardada')).toBeOnTheScreen();
  });

  it('leads to the themes when it is empty', async () => {
    await renderApp({ route });

    await pressControl('Escolher um tema');

    expect(screen.getByRole('radio', { name: 'Temas' })).toBeOnTheScreen();
  });

  it('puts the newest phrase first', async () => {
    const newest = { ...PHRASES.quoted, at: '2027-01-10T12:00:00.000Z' };
    await renderApp({ route, setUp: seedPhrases(newest, PHRASES.rewritten) });

    expect(listRowTexts()).toEqual([QUOTED_WORDS, PHRASES.rewritten.customText]);
  });

  it.each([null, 'Pare com isso.'])(
    'hides a sensitive phrase with customText %s',
    async (customText) => {
      await renderApp({ route, setUp: seedPhrases({ ...PHRASES.sensitive, customText }) });

      expect(
        screen.getByRole('button', {
          name: new RegExp(`^${findSituation('work-022').title}.*Situação delicada`),
        }),
      ).toBeOnTheScreen();
      expect(screen.queryByText(/Pare com|comentários/)).toBeNull();
      expect(screen.queryByRole('button', { name: /Pare com|comentários/ })).toBeNull();
    },
  );

  it('shows on the next focus what a restore has merged', async () => {
    const { repositories } = await renderApp({ route, tab: 'Practice' });
    await pressControl('Voltar');
    await repositories.savedPhrases.mergeRecords([PHRASES.rewritten]);

    await pressControl(/^Minhas frases/);

    expect(screen.getByText(PHRASES.rewritten.customText)).toBeOnTheScreen();
  });

  function renderUnreadablePhrases() {
    return renderApp({
      route,
      async setUp(context) {
        await seedPhrases(PHRASES.rewritten)(context);
        context.services.storage.failingReadKeys = /savedPhrases/;
      },
    });
  }

  it('shows no empty state after a failed read', async () => {
    await renderUnreadablePhrases();

    expect(screen.queryByText('Nenhuma frase guardada')).toBeNull();
  });

  it('shows the phrases when a failed read is retried', async () => {
    const { services } = await renderUnreadablePhrases();
    services.storage.failingReadKeys = null;

    await pressControl('Tentar de novo');

    expect(screen.getByText(PHRASES.rewritten.customText)).toBeOnTheScreen();
  });
});

describe('an own phrase', () => {
  it('is stored with its lines and listed', async () => {
    const { repositories } = await renderApp({ route });

    await pressControl('Escrever uma frase');
    await fillField('Sua frase', ' Bom dia. \r\nUm café, por favor.');
    await pressControl('Salvar');

    const customText = 'Bom dia.\nUm café, por favor.';
    expect(await repositories.ownPhrases.readAll()).toMatchObject([{ customText }]);
    expect(screen.getByText('Escrita por você')).toBeOnTheScreen();
  });

  it('keeps its id and date when it is edited', async () => {
    const { repositories } = await renderApp({ route, setUp: seedPhrases(OWN_PHRASE) });

    await pressControl(/^Preciso pensar/);
    await pressControl('Mudar o texto');
    await fillField('Sua frase', 'Respondo depois.');
    await pressControl('Salvar');

    expect(await repositories.ownPhrases.readAll()).toEqual([
      { ...OWN_PHRASE, customText: 'Respondo depois.', updatedAt: expect.any(String) },
    ]);
  });

  it('is removed after a confirmation', async () => {
    const { repositories } = await renderApp({ route, setUp: seedPhrases(OWN_PHRASE) });

    await pressControl(/^Preciso pensar/);
    await pressControl('Remover da lista');
    await pressControl('Remover');

    expect(await repositories.ownPhrases.readAll()).toEqual([]);
  });

  it('opens the shared display from its row', async () => {
    await renderApp({ route, setUp: seedPhrases(OWN_PHRASE) });

    await pressControl(/^Tela cheia/);

    expect(screen.getByRole('button', { name: 'Não sei' })).toBeOnTheScreen();
    expect(screen.getByText(/Preciso pensar/)).toBeOnTheScreen();
  });
});

describe('searching the phrases', () => {
  it.each([
    [' SILENCIO  prefiro', [PHRASES.rewritten.customText]],
    ['amanha', [OWN_PHRASE.customText]],
    [dentist.title, [QUOTED_WORDS]],
    ['bicicleta', []],
  ])('for "%s" lists its matches', async (query, expectedTexts) => {
    await renderApp({ route, setUp: seedThreePhrases });

    await fillField('Buscar nas frases', query);

    expect(listRowTexts()).toEqual(expectedTexts);
  });

  it('does not match the concealed text of a sensitive phrase', async () => {
    const sensitive = { ...PHRASES.sensitive, customText: 'Bicicleta.' };
    await renderApp({ route, setUp: seedPhrases(sensitive, OWN_PHRASE) });

    await fillField('Buscar nas frases', 'bicicleta');

    expect(screen.getByText('Nenhuma frase com essas palavras')).toBeOnTheScreen();
  });

  it('refuses a query past its limit', async () => {
    await renderApp({ route, setUp: seedThreePhrases });

    await fillField('Buscar nas frases', 'a'.repeat(70_000));

    expect(screen.getByText(/O limite é de 100 caracteres/)).toBeOnTheScreen();
  });
});

describe('ordering the phrases', () => {
  it.each([
    [
      /^Para o começo: Se eu levantar/,
      [QUOTED_WORDS, OWN_PHRASE.customText, PHRASES.rewritten.customText],
    ],
    [
      /^Mover para baixo: Preciso pensar/,
      [PHRASES.rewritten.customText, OWN_PHRASE.customText, QUOTED_WORDS],
    ],
  ])('with %s changes the order that the list reads', async (buttonName, expectedTexts) => {
    await renderApp({ route: { name: 'PhraseOrder' }, tab: 'Practice', setUp: seedThreePhrases });

    await pressControl(buttonName);
    await pressControl('Concluir');
    // A list that is already mounted recycles its rows, so only a new one has them in tree order.
    await pressControl(/^Minhas frases/);

    expect(listRowTexts()).toEqual(expectedTexts);
  });

  it('lists a phrase that was added afterwards first', async () => {
    await renderApp({
      route,
      async setUp(context) {
        await seedThreePhrases(context);
        await context.repositories.phraseOrder.updateValue(() => [
          PHRASES.quoted.id,
          PHRASES.rewritten.id,
        ]);
      },
    });

    expect(listRowTexts()).toEqual([
      OWN_PHRASE.customText,
      QUOTED_WORDS,
      PHRASES.rewritten.customText,
    ]);
  });
});
