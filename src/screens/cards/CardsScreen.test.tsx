import { fireEvent, screen } from '@testing-library/react-native';

import { failWrites } from '../../../dev/fakes/simulateFailures';
import { exportAndRestore } from '../../../test/exportAndRestore';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { GRID_CARD_IDS } from '../../domain/cards/builtInCards';
import { cards } from '../../i18n/ptBR/cards';
import { forms } from '../../i18n/ptBR/forms';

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

it('keeps text that is typed during a slow save as an unsaved draft', async () => {
  const { services } = await writeCard('Vou descer.');
  const { setItem } = services.storage;
  services.storage.setItem = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    await setItem(key, value);
  };
  await pressControl('Salvar');

  await fillField(FIELD, 'Vou descer. Abra a porta.');
  await advanceTime(2000);
  await pressControl('Escrever um cartão');

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Vou descer. Abra a porta.');
});

describe('a built-in card', () => {
  it.each(builtInCards)('shows "$label" in one tap', async ({ label, text }) => {
    await renderApp({ route });

    await pressControl(label);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('is two taps from launch', async () => {
    await renderApp();

    await pressControl('Não consigo falar');
    await pressControl('Espere');

    expect(screen.getByText(cards.builtIn.time.text)).toBeOnTheScreen();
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

describe('the suicide card', () => {
  it('is absent from the list', async () => {
    await renderApp({ route });

    expect(screen.queryByText(/suicídio/)).not.toBeOnTheScreen();
  });

  it('opens from the list of Crisis without opening Crisis again', async () => {
    await renderApp({ route: { name: 'Cards', params: { isFromCrisis: true } } });

    await pressControl(cards.builtIn.suicide.label);

    expect(screen.getByText(cards.builtIn.suicide.text)).toBeOnTheScreen();
  });

  it('stays absent when a restored order names it', async () => {
    await renderApp({
      route,
      setUp: ({ repositories }) => repositories.pinnedCardIds.updateValue(() => ['suicide']),
    });

    expect(screen.queryByText(/suicídio/)).not.toBeOnTheScreen();
  });
});

describe('pinned cards', () => {
  const CARD_NAMES = /^(Não me toque|Dor|Vou descer.*)$/;

  async function pinCards(...names) {
    const app = await renderOwnCard();
    await pressControl(cards.pinned.open);
    for (const name of names) await pressControl(name, 'checkbox');
    await pressControl('Voltar');
    return app;
  }

  function getListedNames() {
    return screen.getAllByText(CARD_NAMES).map(({ props }) => props.children);
  }

  it('are listed first, in the order of their choice', async () => {
    await pinCards(ownCard.text, 'Dor');

    expect(getListedNames()).toEqual([ownCard.text, 'Dor', 'Não me toque']);
  });

  it('return to their default position once unpinned', async () => {
    await pinCards('Dor', 'Dor');

    expect(getListedNames()).toEqual(['Não me toque', 'Dor', ownCard.text]);
  });

  it('survive export and restore', async () => {
    const { repositories } = await pinCards('Dor', ownCard.text);

    const restored = await exportAndRestore(repositories);

    expect(await restored.pinnedCardIds.readValue()).toEqual(['pain', ownCard.id]);
  });

  it('stay unchecked when the write fails', async () => {
    await renderApp({ route: { name: 'PinnedCards' }, setUp: failWrites });

    await pressControl('Dor', 'checkbox');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Dor' })).not.toBeChecked();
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
    expect(screen.getByText(forms.draft.unsaved)).toBeOnTheScreen();
  });

  it('loses its draft through the discard control', async () => {
    await writeCard('Preciso de');
    await pressControl('Voltar');
    await pressControl('Escrever um cartão');

    await pressControl(forms.draft.discard);

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
  });

  it('is saved with its three lines', async () => {
    const { repositories } = await writeCard('Ana Souza\r\nav. Paulista, 900 \nana@example.com');

    await pressControl('Salvar');

    expect(await repositories.communicationCards.readAll()).toMatchObject([
      { text: 'Ana Souza\nav. Paulista, 900\nana@example.com' },
    ]);
  });

  it('is stored once on a retry after a write that was stored but reported a failure', async () => {
    const { services, repositories } = await writeCard('Preciso de água.');
    const { setItem } = services.storage;
    jest.spyOn(services.storage, 'setItem').mockImplementation(async (key, value) => {
      await setItem(key, value);
      throw new Error('Simulated failure after the write');
    });
    jest.spyOn(services.storage, 'removeItem').mockRejectedValue(new Error('Simulated failure'));
    await pressControl('Salvar');
    jest.mocked(services.storage.setItem).mockRestore();

    await pressControl('Salvar');

    expect(await repositories.communicationCards.readAll()).toHaveLength(1);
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

  it('is stored once by a retry after a rejected write that iOS stored', async () => {
    const { services, repositories } = await writeCard('Preciso de água.');
    Object.assign(services.storage, { isFull: true, storesRejectedWrites: true });
    await pressControl('Salvar');
    services.storage.isFull = false;

    await pressControl('Salvar');

    expect(await repositories.communicationCards.readAll()).toMatchObject([
      { text: 'Preciso de água.' },
    ]);
  });

  it('is edited in its record', async () => {
    const { repositories } = await renderOwnCard();

    await pressControl(/^Editar/);
    await fillField(FIELD, 'Vou descer aqui.');
    await pressControl('Salvar');

    expect(await repositories.communicationCards.readAll()).toMatchObject([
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
