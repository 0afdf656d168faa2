import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { designTokens } from '../../constants/designTokens';
import { GRID_CARD_IDS } from '../../domain/cards/builtInCards';
import { cards } from '../../i18n/ptBR/cards';

const route = { name: 'Cards' };
const builtInCards = GRID_CARD_IDS.map((id) => cards.builtIn[id]);
const ownCard = { id: 'own', text: 'Vou descer no próximo ponto.' };
const FIELD = 'Texto do cartão';

function renderOwnCard() {
  return renderApp({
    route,
    setUp: ({ repositories }) => repositories.communicationCards.saveRecord(ownCard),
  });
}

async function writeCard(text) {
  const app = await renderApp({ route });
  await pressControl('Escrever um cartão');
  await fillField(FIELD, text);
  return app;
}

describe('a built-in card', () => {
  it.each(builtInCards)('shows "$label" in one tap', async ({ label, text }) => {
    await renderApp({ route });

    await pressControl(label);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('discloses a diagnosis only where its label does', () => {
    const disclosingCards = builtInCards.filter(({ text }) => /autis/i.test(text));

    expect(disclosingCards).toMatchObject([{ label: 'Sou autista' }]);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Simulated read failure'))],
    ['never settles', () => new Promise(() => undefined)],
  ])('opens when the read of the own cards %s', async (_description, readCards) => {
    await renderApp({
      route,
      setUp({ services: { storage } }) {
        const { getItem } = storage;
        storage.getItem = (key) => (/communicationCards/.test(key) ? readCards() : getItem(key));
      },
    });

    await pressControl('Não me toque');

    expect(screen.getByText(cards.builtIn.noTouch.text)).toBeOnTheScreen();
  });
});

describe('the display', () => {
  it('keeps the screen awake only while it is open', async () => {
    const { services } = await renderApp({ route });

    await pressControl('Sair daqui');
    expect(services.keepAwake.activeTags.size).toBe(1);
    await pressControl('Voltar');
    expect(services.keepAwake.activeTags.size).toBe(0);
  });

  it('is dark in the light scheme', async () => {
    await renderApp({
      route: { name: 'CardDisplay', params: { text: ownCard.text } },
      setUp: ({ repositories }) => repositories.settings.writeFields({ colorScheme: 'light' }),
    });

    expect(screen.getByText(ownCard.text)).toHaveStyle({ color: designTokens.dark.text });
  });
});

describe('an own card', () => {
  it('opens in one tap', async () => {
    const { services } = await renderOwnCard();

    await pressControl(ownCard.text);

    expect(screen.getByText(ownCard.text)).toBeOnTheScreen();
    expect(services.keepAwake.activeTags.size).toBe(1);
  });

  it('is listed after its save', async () => {
    const { repositories } = await writeCard('  Preciso   de água. ');

    await pressControl('Salvar');

    expect(screen.getByRole('button', { name: 'Preciso de água.' })).toBeOnTheScreen();
    expect(await repositories.communicationCards.readAll()).toMatchObject([
      { text: 'Preciso de água.' },
    ]);
  });

  it('is saved once on a double tap', async () => {
    const { repositories } = await writeCard('Preciso de água.');

    fireEvent.press(screen.getByRole('button', { name: 'Salvar' }));
    fireEvent.press(screen.getByRole('button', { name: 'Salvar' }));
    await advanceTime();

    expect(await repositories.communicationCards.readAll()).toHaveLength(1);
  });

  it('keeps its draft after Back', async () => {
    await writeCard('Preciso de');

    await pressControl('Voltar');
    await pressControl('Escrever um cartão');

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Preciso de');
  });

  it.each([
    ['blank', '  ', /Este campo está vazio/],
    ['too long', 'a '.repeat(101), /O limite é de 200 caracteres/],
  ])('is not saved when its text is %s', async (_description, text, expectedMessage) => {
    const { repositories } = await writeCard(text);

    await pressControl('Salvar');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await repositories.communicationCards.readAll()).toEqual([]);
  });

  it('opens Crisis and is still saved when its text states a crisis', async () => {
    const text = 'Estou com pensamentos suicidas. Ligue para minha irmã.';
    const { repositories } = await writeCard(text);

    await pressControl('Salvar');

    expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
    expect(await repositories.communicationCards.readAll()).toMatchObject([{ text }]);
  });

  it('keeps its text on a full disk', async () => {
    const { services } = await writeCard('Preciso de água.');
    services.storage.isFull = true;

    await pressControl('Salvar');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Preciso de água.');
  });

  it('is edited in its record', async () => {
    const { repositories } = await renderOwnCard();

    await pressControl(/^Editar/);
    await fillField(FIELD, 'Vou descer aqui.');
    await pressControl('Salvar');

    expect(await repositories.communicationCards.readAll()).toEqual([
      { id: ownCard.id, text: 'Vou descer aqui.' },
    ]);
  });

  it('is removed after confirmation', async () => {
    const { repositories } = await renderOwnCard();

    await pressControl(/^Editar/);
    await pressControl('Apagar este cartão');
    await pressControl('Apagar');

    expect(screen.getByText(cards.own.empty)).toBeOnTheScreen();
    expect(await repositories.communicationCards.readAll()).toEqual([]);
  });

  it('appears on the next focus after a restore', async () => {
    const { repositories } = await renderApp({ route });
    await pressControl('Sair daqui');
    await repositories.communicationCards.mergeRecords([ownCard]);

    await pressControl('Voltar');

    expect(screen.getByRole('button', { name: ownCard.text })).toBeOnTheScreen();
  });
});
