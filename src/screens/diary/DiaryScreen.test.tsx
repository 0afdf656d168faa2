import { act, screen } from '@testing-library/react-native';

import { createMoodEntry, seedMoodEntries } from '../../../dev/seeds/sampleDiary';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

const entries = [0, 6, 7, 29, 30, 364, 365].map((daysAgo) => createMoodEntry(daysAgo, 4, 2));
const setUp = seedMoodEntries(entries);
const route = { name: 'MoodEntries' };
const removeToday = 'Apagar o registro de 11 de janeiro de 2027, às 8:15';

function getChart(entryCount) {
  return screen.getByRole('img', { name: new RegExp(`com ${entryCount} registros?\\.`) });
}

describe('the chart', () => {
  it.each([
    ['7 dias', 2],
    ['30 dias', 4],
    ['1 ano', 6],
  ])('covers exactly %s', async (period, entryCount) => {
    await renderApp({ tab: 'Diary', setUp });

    await pressControl(period, 'radio');

    expect(getChart(entryCount)).toBeOnTheScreen();
  });

  it('replaces the empty state after a check-in, and returns to it on undo', async () => {
    await renderApp({ tab: 'Diary' });

    await pressControl('Humor: bom', 'radio');
    await pressControl('Energia: alta', 'radio');
    expect(getChart(1)).toBeOnTheScreen();
    await pressControl('Desfazer');

    expect(screen.getByText('Nenhum registro neste período.')).toBeOnTheScreen();
  });

  it('shows entries that were merged into storage while another tab was open', async () => {
    const { repositories } = await renderApp({ tab: 'Diary' });
    await pressControl('Início', 'tab');

    await repositories.moodEntries.mergeRecords(entries);
    await pressControl('Diário', 'tab');

    expect(getChart(2)).toBeOnTheScreen();
  });

  it('keeps the latest entry when the clock moves back a day', async () => {
    const { services } = await renderApp({ tab: 'Diary', setUp: seedMoodEntries([entries[0]]) });

    act(() => services.lifecycle.setForeground(false));
    services.clock.setNow('2027-01-10T09:00:00-03:00');
    act(() => services.lifecycle.setForeground(true));
    await advanceTime();

    expect(getChart(1)).toBeOnTheScreen();
  });

  it('reads only the months of the period', async () => {
    const { services } = await renderApp({ setUp });
    const getItem = jest.spyOn(services.storage, 'getItem');

    await pressControl('Diário', 'tab');

    expect(getItem.mock.calls.flat().filter((key) => key.includes('moodEntries'))).toEqual([
      'aolado:moodEntries:2027-01',
    ]);
  });

  it('shows a failed read as an error, and loads on retry', async () => {
    const { services } = await renderApp({ setUp });
    services.storage.failingReadKeys = /moodEntries/;

    await pressControl('Diário', 'tab');
    expect(screen.queryByText('Nenhum registro neste período.')).toBeNull();
    services.storage.failingReadKeys = null;
    await pressControl('Tentar de novo');

    expect(getChart(2)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('names each entry with its date, mood and energy, newest first', async () => {
    await renderApp({ route, setUp });

    const rows = screen.getAllByLabelText(/^\d+ de janeiro/);

    expect(rows.map(({ props }) => props['aria-label'])).toEqual([
      '11 de janeiro de 2027, às 8:15. Humor: bom. Energia: baixa',
      '5 de janeiro de 2027, às 8:15. Humor: bom. Energia: baixa',
    ]);
  });

  it('lists an entry under the day on which it was made in another time zone', async () => {
    const tokyoEntry = { ...entries[0], at: '2027-01-08T23:00:00.000Z', date: '2027-01-09' };

    await renderApp({ route, setUp: seedMoodEntries([tokyoEntry]) });

    expect(screen.getByRole('heading', { name: '9 de janeiro' })).toBeOnTheScreen();
  });

  it('removes an entry from storage and from the chart after confirmation', async () => {
    const { repositories } = await renderApp({ tab: 'Diary', setUp });
    await pressControl('Ver em lista');

    await pressControl(removeToday);
    await pressControl('Apagar registro');
    expect(screen.queryByRole('button', { name: removeToday })).toBeNull();
    await pressControl('Voltar');

    expect(getChart(1)).toBeOnTheScreen();
    expect(await repositories.moodEntries.readAll()).not.toContainEqual(entries[0]);
  });

  it('keeps the entry on cancel', async () => {
    const { repositories } = await renderApp({ route, setUp });

    await pressControl(removeToday);
    await pressControl('Cancelar');

    expect(await repositories.moodEntries.readAll()).toContainEqual(entries[0]);
  });

  it('keeps the entry and says so when removal fails', async () => {
    const { services } = await renderApp({ route, setUp });
    services.storage.isFull = true;

    await pressControl(removeToday);
    await pressControl('Apagar registro');

    expect(screen.getByText(/Não foi possível apagar/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: removeToday })).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderApp({ route });

    expect(screen.getByText('Nenhum registro neste período.')).toBeOnTheScreen();
  });
});

describe('Diário', () => {
  it.each([
    [/^Questionários/, /GAD-7/],
    [/^Resumo para consulta/, 'O que entra'],
    ['Vou trocar de celular', /celular/],
  ])('opens a screen from %s', async (name, expectedText) => {
    await renderApp({ tab: 'Diary' });

    await pressControl(name);

    expect(screen.queryByText('Como você está agora?')).toBeNull();
    expect(screen.getAllByText(expectedText)).not.toEqual([]);
  });
});
