import { screen } from '@testing-library/react-native';

import { PHRASES, seedPhrases } from '../../../dev/seeds/seedPhrases';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { findSituation } from '../../content/bundledContent';

const QUOTED_WORDS = 'Se eu levantar a mão esquerda, você para um pouco?';
const REWRITE = 'Reescrever com minhas palavras';

async function openPhrase(phrase) {
  const app = await renderApp({ route: { name: 'Phrases' }, setUp: seedPhrases(phrase) });
  await pressControl(new RegExp(findSituation(phrase.situationId)?.title ?? 'versão mais nova'));
  return app;
}

describe('a phrase', () => {
  it.each([
    ['quoted', 'Copiar', QUOTED_WORDS],
    ['rewritten', 'Copiar', PHRASES.rewritten.customText],
    ['action', 'Copiar', findSituation('college-003').options[PHRASES.action.optionIndex].text],
    ['twoParts', 'Copiar. Parte 1', 'Valeu, pai.'],
    ['twoParts', 'Copiar. Parte 2', expect.stringMatching(/^Não consegui .* de mim\.$/)],
  ])('of kind %s copies its words on "%s"', async (kind, buttonName, expectedText) => {
    const { services } = await openPhrase(PHRASES[kind]);

    await pressControl(buttonName);

    expect(services.textSharing.copiedTexts).toEqual([expectedText]);
    expect(screen.getByText('Copiado.')).toBeOnTheScreen();
  });

  it('states that a copy failed', async () => {
    const { services } = await openPhrase(PHRASES.quoted);
    services.textSharing.isFailing = true;

    await pressControl('Copiar');

    expect(screen.getByText(/Não foi possível copiar/)).toBeOnTheScreen();
    expect(screen.queryByText('Copiado.')).toBeNull();
  });

  it('shows only its words in full screen', async () => {
    await openPhrase(PHRASES.quoted);

    await pressControl('Tela cheia');

    expect(screen.getByText(QUOTED_WORDS)).toBeOnTheScreen();
    expect(screen.queryByText(/Combino/)).toBeNull();
  });

  it('opens its situation', async () => {
    await openPhrase(PHRASES.quoted);

    await pressControl('Abrir a situação');

    expect(screen.getByRole('button', { name: /^Proponho/ })).toBeOnTheScreen();
  });

  it('keeps a sensitive scene behind its notice', async () => {
    await openPhrase(PHRASES.sensitive);

    expect(screen.getByText('Não quero. Pare com esses comentários.')).toBeOnTheScreen();
    expect(screen.queryByText(findSituation('work-022').text)).toBeNull();
  });

  it('keeps the rewrite of a situation from a later release', async () => {
    await openPhrase({ ...PHRASES.unknownSituation, customText: 'Respondo amanhã.' });

    expect(screen.getByText('Respondo amanhã.')).toBeOnTheScreen();
    expect(screen.getByText(/versão mais nova/)).toBeOnTheScreen();
  });
});

describe('removing a phrase', () => {
  it('returns to the list after confirmation', async () => {
    const { repositories } = await openPhrase(PHRASES.quoted);

    await pressControl('Remover da lista');
    await pressControl('Remover');

    expect(screen.getByText('Nenhuma frase guardada')).toBeOnTheScreen();
    expect(await repositories.savedPhrases.readAll()).toEqual([]);
  });

  it('keeps it on cancel', async () => {
    const { repositories } = await openPhrase(PHRASES.rewritten);

    await pressControl('Remover da lista');
    await pressControl('Cancelar');

    expect(await repositories.savedPhrases.readAll()).toEqual([PHRASES.rewritten]);
  });

  it('keeps it and shows a notice when storage fails', async () => {
    const { services } = await openPhrase(PHRASES.quoted);
    services.storage.failingReadKeys = /savedPhrases/;

    await pressControl('Remover da lista');
    await pressControl('Remover');

    expect(screen.getByText(/Não foi possível remover/)).toBeOnTheScreen();
    expect(screen.getByText(QUOTED_WORDS)).toBeOnTheScreen();
  });
});

describe('rewriting a phrase', () => {
  async function typeRewrite(phrase, text) {
    const app = await openPhrase(phrase);
    await pressControl(REWRITE);
    await fillField('Sua frase', text);
    return app;
  }

  it('replaces its words', async () => {
    const { repositories } = await typeRewrite(PHRASES.quoted, ' Preciso de pausas. ');

    await pressControl('Salvar');

    expect(screen.getByText('Preciso de pausas.')).toBeOnTheScreen();
    expect(await repositories.savedPhrases.readAll()).toEqual([
      { ...PHRASES.quoted, customText: 'Preciso de pausas.', updatedAt: expect.any(String) },
    ]);
  });

  it('restores the bundled words', async () => {
    const { repositories } = await openPhrase({ ...PHRASES.quoted, customText: 'Pausa.' });

    await pressControl(REWRITE);
    await pressControl('Voltar ao texto original');
    await pressControl('Salvar');

    expect(await repositories.savedPhrases.readAll()).toEqual([
      { ...PHRASES.quoted, updatedAt: expect.any(String) },
    ]);
  });

  it.each([
    ['Voltar', 'Preciso de'],
    ['Cancelar', QUOTED_WORDS],
  ])('after %s opens again with "%s"', async (buttonName, expectedText) => {
    await typeRewrite(PHRASES.quoted, 'Preciso de');

    await pressControl(buttonName);
    await pressControl(REWRITE);

    expect(screen.getByLabelText('Sua frase')).toHaveDisplayValue(expectedText);
  });

  it.each([
    ['blank', ' ', /Este campo está vazio/],
    ['long', 'a'.repeat(201), /O limite é de 200/],
  ])('does not save %s text', async (_kind, text, expectedMessage) => {
    const { repositories } = await typeRewrite(PHRASES.quoted, text);

    await pressControl('Salvar');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await repositories.savedPhrases.readAll()).toEqual([PHRASES.quoted]);
  });

  it('opens Crisis and still saves text that states a crisis', async () => {
    const customText = 'Tenho pensado em morrer e preciso de ajuda.';
    const { repositories } = await typeRewrite(PHRASES.quoted, customText);

    await pressControl('Salvar');

    expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
    expect(await repositories.savedPhrases.readAll()).toMatchObject([{ customText }]);
  });

  it('keeps the typed text on a full disk', async () => {
    const { services } = await typeRewrite(PHRASES.quoted, 'Preciso de pausas.');
    services.storage.isFull = true;

    await pressControl('Salvar');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sua frase')).toHaveDisplayValue('Preciso de pausas.');
  });
});
