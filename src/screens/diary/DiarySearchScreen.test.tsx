import { screen } from '@testing-library/react-native';

import { createMoodEntry, seedMoodEntries } from '../../../dev/seeds/sampleDiary';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';

const entries = [
  { ...createMoodEntry(0, 4, 2), note: 'O ônibus estava cheio.', tagIds: ['commute'] },
  { ...createMoodEntry(1, 4, 2), tagIds: ['commute', 'noise'] },
  { ...createMoodEntry(2, 1, 1), note: 'Desci do metrô e pensei: eu quero me matar.' },
  { ...createMoodEntry(3000, 4, 2), note: 'Cheio de gente no ÔNIBUS' },
];

function renderSearch(storedEntries = entries) {
  return renderApp({
    route: { name: 'DiarySearch', params: {} },
    setUp: seedMoodEntries(storedEntries),
  });
}

async function searchFor(query) {
  await fillField('Palavras da anotação', query);
  await advanceTime(100);
}

function listResultTitles() {
  return screen.queryAllByText(/, 8:15$/).map(({ props }) => props.children);
}

describe('the diary search', () => {
  it('lists the notes, newest first, before anything is typed', async () => {
    await renderSearch();

    expect(listResultTitles()).toEqual([
      'Hoje, 8:15',
      '9 de janeiro, 8:15',
      '25 de outubro de 2018, 8:15',
    ]);
  });

  it('finds words in any order, case or accent, in any year', async () => {
    await renderSearch();

    await searchFor('  CHEIO, onibus ');

    expect(listResultTitles()).toEqual(['Hoje, 8:15', '25 de outubro de 2018, 8:15']);
  });

  it('filters by tag', async () => {
    await renderSearch();

    await pressControl('Filtrar por etiqueta');
    await pressControl('Transporte', 'checkbox');

    expect(listResultTitles()).toEqual(['Hoje, 8:15', 'Ontem, 8:15']);
  });

  it('quotes no part of a note that has suicidal wording', async () => {
    await renderSearch();

    await searchFor('metrô');

    expect(listResultTitles()).toEqual(['9 de janeiro, 8:15']);
    expect(screen.queryByText(/matar|Desci/)).toBeNull();
  });

  it('drops a result that was deleted in its editor', async () => {
    await renderSearch();
    await searchFor('estava');

    await pressControl(/^Hoje, 8:15/);
    await pressControl('Apagar registro');
    await pressControl('Apagar');

    expect(screen.getByText('Nenhum registro encontrado')).toBeOnTheScreen();
  });

  it('reads older months only on request', async () => {
    const recentEntries = Array.from({ length: 30 }, (_, index) => ({
      ...entries[0],
      id: `recent${index}`,
    }));
    const { services } = await renderSearch([
      ...recentEntries,
      createMoodEntry(40, 3, 3),
      entries[3],
    ]);
    const getItem = jest.spyOn(services.storage, 'getItem');

    await pressControl('Ver registros mais antigos');

    expect(getItem).toHaveBeenCalledWith('aolado:moodEntries:2018-10');
    expect(screen.queryByRole('button', { name: 'Ver registros mais antigos' })).toBeNull();
  });

  it('refuses a query past its limit', async () => {
    await renderSearch();

    await searchFor('a'.repeat(70_000));

    expect(screen.getByText(/O limite é de 100 caracteres/)).toBeOnTheScreen();
  });

  it('shows a failed read as an error and not as no match', async () => {
    const { services } = await renderSearch();
    services.storage.failingReadKeys = /moodEntries/;

    await searchFor('trem');

    expect(screen.getByText(/não conseguiu ler/)).toBeOnTheScreen();
    expect(screen.queryByText('Nenhum registro encontrado')).toBeNull();
  });
});
