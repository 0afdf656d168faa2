import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/renderApp';
import { scoreScreener } from '../../domain/screeners/screeners';

function createScreener(date, type, answers) {
  return { id: date, at: `${date}T15:00:00.000Z`, date, ...scoreScreener(type, answers) };
}

const flagged = createScreener('2019-03-02', 'PHQ9', [0, 0, 0, 0, 0, 0, 0, 0, 1]);
const unflagged = createScreener('2027-01-04', 'GAD7', [1, 1, 1, 1, 1, 0, 0]);

function renderScreeners() {
  return renderApp({
    route: { name: 'Screeners' },
    setUp: ({ repositories }) => repositories.screeners.mergeRecords([flagged, unflagged]),
  });
}

async function openHistory() {
  const app = await renderScreeners();
  await pressControl(/^Resultados anteriores/);
  return app;
}

it('shows no past result before the tap that asks for it', async () => {
  await renderScreeners();

  expect(screen.queryByText(/Total|Faixa/)).toBeNull();
});

it('lists the newest result first', async () => {
  await openHistory();

  const [newest, oldest] = screen.getAllByRole('button', { name: /Total/ });
  expect(newest).toHaveAccessibleName(/4 de janeiro de 2027. Total: 5 de 21. Faixa: leve$/);
  expect(oldest).toHaveAccessibleName(/2 de março de 2019/);
});

it('never lists the band of a flagged result alone', async () => {
  await openHistory();

  const row = screen.getByRole('button', { name: /Faixa: mínima. Abra para ler a orientação/ });
  expect(row).toHaveTextContent(/Faixa: mínimaAbra para ler a orientação/);
});

it('lists no suicidal wording', async () => {
  await openHistory();

  expect(screen.queryByText(/ferir|morrer/)).toBeNull();
  expect(screen.queryByLabelText(/ferir|morrer/)).toBeNull();
});

describe('an opened result', () => {
  function openResult(screener, textScale = 1) {
    return renderApp({ route: { name: 'ScreenerResult', params: { screener } }, textScale });
  }

  it('names the thoughts that flagged it', async () => {
    await openResult(flagged);

    expect(screen.getByText(/^Inclui pensamentos de se ferir ou morrer/)).toBeOnTheScreen();
  });

  it('does not call a total of 27 low', async () => {
    await openResult(createScreener('2027-01-04', 'PHQ9', Array(9).fill(3)));

    expect(screen.getByText('Total: 27 de 27')).toBeOnTheScreen();
    expect(screen.queryByText(/baixo/)).toBeNull();
  });

  it('shows a larger total at 150% text than the 28 points of 100%', async () => {
    await openResult(flagged, 1.5);

    expect(screen.getByText('Total: 1 de 27')).toHaveStyle({ fontSize: 28 * 1.175 });
  });
});

it('leads from the banner of a past flagged result to Crisis', async () => {
  await openHistory();
  await pressControl(/^PHQ-9/);

  await pressControl('Ver como falar com o CVV');

  expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
});

it('shows the answers of a result on request', async () => {
  await openHistory();
  await pressControl(/^GAD-7/);

  await pressControl('Ver minhas respostas');

  expect(screen.getAllByText('Vários dias')).toHaveLength(5);
});

it('deletes a result after confirmation', async () => {
  const { repositories } = await openHistory();
  await pressControl(/^PHQ-9/);

  await pressControl('Apagar este resultado');
  await pressControl('Apagar');

  expect(screen.getAllByRole('button', { name: /Total/ })).toHaveLength(1);
  expect(await repositories.screeners.readAll()).toEqual([unflagged]);
});

it('keeps a result and shows a notice when its deletion fails', async () => {
  const { services } = await openHistory();
  await pressControl(/^PHQ-9/);
  services.storage.failingReadKeys = /screeners/;

  await pressControl('Apagar este resultado');
  await pressControl('Apagar');

  expect(screen.getByText(/Não foi possível apagar/)).toBeOnTheScreen();
  expect(screen.getByText('Total: 1 de 27')).toBeOnTheScreen();
});

it('shows an empty state', async () => {
  await renderApp({ route: { name: 'ScreenerHistory' } });

  expect(screen.getByText('Nenhum resultado salvo')).toBeOnTheScreen();
});

describe('after a failed read', () => {
  async function openUnreadableHistory() {
    const { services } = await renderScreeners();
    services.storage.failingReadKeys = /screeners/;
    await pressControl(/^Resultados anteriores/);
    return services;
  }

  it('shows no empty state', async () => {
    await openUnreadableHistory();

    expect(screen.queryByText('Nenhum resultado salvo')).toBeNull();
  });

  it('shows the results on retry', async () => {
    const services = await openUnreadableHistory();
    services.storage.failingReadKeys = null;

    await pressControl('Tentar de novo');

    expect(screen.getAllByRole('button', { name: /Total/ })).toHaveLength(2);
  });
});

describe('an older month', () => {
  async function openLongHistory() {
    const recentResults = Array.from({ length: 20 }, (_, index) => ({
      ...unflagged,
      id: `recent-${index}`,
    }));
    const { services } = await renderApp({
      route: { name: 'Screeners' },
      setUp: ({ repositories }) => repositories.screeners.mergeRecords([flagged, ...recentResults]),
    });
    const getItem = jest.spyOn(services.storage, 'getItem');
    await pressControl(/^Resultados anteriores/);
    return getItem;
  }

  it('is not read when the list opens', async () => {
    const getItem = await openLongHistory();

    expect(getItem).not.toHaveBeenCalledWith('aolado:screeners:2019-03');
  });

  it('is read on request', async () => {
    const getItem = await openLongHistory();

    await pressControl('Ver resultados mais antigos');

    expect(getItem).toHaveBeenCalledWith('aolado:screeners:2019-03');
    expect(screen.queryByRole('button', { name: 'Ver resultados mais antigos' })).toBeNull();
  });
});
