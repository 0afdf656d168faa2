import { act, screen } from '@testing-library/react-native';

import {
  createMoodEntry,
  createResult,
  DONE_MISSION,
  SAMPLE_TODAY,
  seedMoodEntries,
} from '../../../dev/seeds/sampleDiary';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

function renderDiary(entries, options = {}) {
  return renderApp({ tab: 'Diary', setUp: seedMoodEntries(entries), ...options });
}

function getDay(name) {
  return screen.getByRole('radio', { name });
}

function createEntryOn(date) {
  return { id: date, at: `${date}T15:00:00.000Z`, date, time: '12:00', mood: 1, energy: 3 };
}

describe('the month', () => {
  it('names a day with its date and mood', async () => {
    await renderDiary([createMoodEntry(7, 1, 4)]);

    expect(getDay('4 de janeiro, humor muito ruim')).toBeOnTheScreen();
  });

  it('names a day with its energy after the scale changes', async () => {
    await renderDiary([createMoodEntry(7, 1, 4)]);

    await pressControl('Energia', 'radio');

    expect(getDay('4 de janeiro, energia alta')).toBeOnTheScreen();
  });

  it('leaves "Não sei" out of the value of a day', async () => {
    await renderDiary([
      createMoodEntry(7, 1, 4),
      createMoodEntry(7, null, 4, '20:00'),
      createMoodEntry(6, null, 4),
    ]);

    expect(getDay('4 de janeiro, humor muito ruim')).toBeOnTheScreen();
    expect(getDay('5 de janeiro, humor: não sei')).toBeOnTheScreen();
  });

  it('shows only the number of a day without an entry', async () => {
    await renderDiary([createMoodEntry(7, 1, 4)]);

    expect(getDay('3 de janeiro')).toHaveTextContent('3');
  });

  it('offers no future day or month', async () => {
    await renderDiary([]);

    expect(screen.queryByRole('radio', { name: '12 de janeiro' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Próximo mês' })).toBeDisabled();
  });

  it('keeps the names of the days at 200% text', async () => {
    await renderDiary([createMoodEntry(7, 1, 4)], { textScale: 2 });

    expect(getDay('4 de janeiro, humor muito ruim')).toBeOnTheScreen();
  });

  it('opens the previous month', async () => {
    await renderDiary([createMoodEntry(11, 5, 4)]);

    await pressControl('Mês anterior');

    expect(getDay('31 de dezembro, humor muito bom')).toBeOnTheScreen();
  });

  it('shows entries that were merged into storage while another tab was open', async () => {
    const { repositories } = await renderDiary([]);
    await pressControl('Início', 'tab');

    await repositories.moodEntries.mergeRecords([createMoodEntry(0, 4, 2)]);
    await pressControl('Diário', 'tab');

    expect(getDay('11 de janeiro, humor bom')).toBeOnTheScreen();
  });

  it('keeps the latest entry reachable when the clock moves back a day', async () => {
    const { services } = await renderDiary([createMoodEntry(0, 4, 2)]);

    act(() => services.lifecycle.setForeground(false));
    services.clock.setNow('2027-01-10T09:00:00-03:00');
    act(() => services.lifecycle.setForeground(true));
    await advanceTime();

    expect(getDay('11 de janeiro, humor bom')).toBeOnTheScreen();
  });

  it('reads no other month and lists no keys', async () => {
    const { services } = await renderDiary(
      [0, 40, 400].map((daysAgo) => createMoodEntry(daysAgo, 4, 2)),
      { tab: 'Home' },
    );
    const getItem = jest.spyOn(services.storage, 'getItem');
    const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');

    await pressControl('Diário', 'tab');

    expect(
      getItem.mock.calls
        .flat()
        .filter((key) => /\d{4}-\d\d$/.test(key))
        .sort(),
    ).toEqual([
      'aolado:dailyMissions:2027-01',
      'aolado:moodEntries:2027-01',
      'aolado:screeners:2027-01',
    ]);
    expect(getAllKeys).not.toHaveBeenCalled();
  });
});

describe('a failed read', () => {
  async function renderFailedDiary() {
    const context = await renderDiary([createMoodEntry(0, 4, 2)], { tab: 'Home' });
    context.services.storage.failingReadKeys = /moodEntries/;
    await pressControl('Diário', 'tab');
    return context;
  }

  it('is shown as an error and not as an empty day', async () => {
    await renderFailedDiary();

    expect(screen.getByText(/não conseguiu ler/)).toBeOnTheScreen();
    expect(screen.queryByText('Nenhum registro neste dia.')).toBeNull();
  });

  it('loads on retry', async () => {
    const { services } = await renderFailedDiary();
    services.storage.failingReadKeys = null;

    await pressControl('Tentar de novo');

    expect(getDay('11 de janeiro, humor bom')).toBeOnTheScreen();
  });
});

describe('a day', () => {
  it('lists its entries with their values and tags, newest first', async () => {
    await renderDiary([
      createMoodEntry(7, 4, 2),
      { ...createMoodEntry(7, null, 1, '20:00'), tagIds: ['meeting', 'headache'] },
    ]);

    await pressControl(/^4 de janeiro/, 'radio');

    expect(
      screen.getAllByLabelText(/^\d+:\d\d/).map(({ props }) => props.accessibilityLabel),
    ).toEqual([
      '20:00 · Humor: não sei. Energia muito baixa\nReunião, Dor de cabeça',
      '8:15 · Humor bom. Energia baixa',
    ]);
  });

  it('keeps the date and time of an entry from another time zone', async () => {
    const tokyoEntry = {
      ...createMoodEntry(2, 4, 2),
      at: '2027-01-08T23:00:00.000Z',
      time: '08:00',
    };
    await renderDiary([tokyoEntry]);

    await pressControl(/^9 de janeiro/, 'radio');

    expect(screen.getByText('8:00 · Humor bom')).toBeOnTheScreen();
  });

  it('lists its done mission and its questionnaire results', async () => {
    await renderApp({
      tab: 'Diary',
      async setUp({ repositories }) {
        await repositories.screeners.saveRecord(createResult(0, 'GAD7', '1111111'));
        await repositories.dailyMissions.saveRecord(DONE_MISSION);
      },
    });

    expect(screen.getByText('Regar as plantas')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /GAD-7.*7 de 21/ })).toBeOnTheScreen();
  });

  it('shows no suicidal wording from a result, a note or a tag', async () => {
    await renderApp({
      tab: 'Diary',
      async setUp({ repositories }) {
        await repositories.screeners.saveRecord(createResult(0, 'PHQ9', '000000001'));
        await repositories.diaryTags.saveRecord({
          id: 'own',
          group: 'event',
          name: 'Quero morrer',
          isHidden: false,
        });
        await repositories.moodEntries.saveRecord({
          ...createMoodEntry(0, 1, 1),
          tagIds: ['own'],
          note: 'Eu quero morrer.',
        });
      },
    });

    expect(screen.getByText(/Etiqueta pessoal\sCom anotação/)).toBeOnTheScreen();
    expect(screen.queryByText(/morrer|ferir/i)).toBeNull();
    expect(screen.queryByLabelText(/morrer|ferir/i)).toBeNull();
  });
});

describe('Registrar', () => {
  it('saves exactly one entry in two taps', async () => {
    const { repositories } = await renderDiary([]);
    await pressControl('Registrar');

    await pressControl('Humor: bom', 'radio');
    await pressControl('Energia: alta', 'radio');

    expect(await repositories.moodEntries.readAll()).toMatchObject([
      { mood: 4, energy: 4, date: SAMPLE_TODAY, time: '09:41' },
    ]);
  });

  it('adds an entry to a past day, and shows that day', async () => {
    const { repositories } = await renderDiary([]);
    await pressControl('4 de janeiro', 'radio');
    await pressControl('Registrar neste dia');

    await pressControl('Humor: bom', 'radio');
    await pressControl('Energia: alta', 'radio');
    await pressControl('Concluir');

    expect(await repositories.moodEntries.readAll()).toMatchObject([{ date: '2027-01-04' }]);
    expect(getDay('4 de janeiro, humor bom')).toBeChecked();
  });

  it('leads to the details of the saved entry', async () => {
    const { repositories } = await renderDiary([]);
    await pressControl('Registrar');
    await pressControl('Humor: bom', 'radio');
    await pressControl('Energia: alta', 'radio');

    await pressControl('Adicionar detalhes');
    await pressControl('Barulho', 'checkbox');
    await pressControl('Concluir');

    expect(await repositories.moodEntries.readAll()).toMatchObject([
      { mood: 4, tagIds: ['noise'] },
    ]);
  });
});

describe('the year view', () => {
  it.each([
    ['1970-03-04', 'Ano anterior', 'Março de 1970'],
    ['2099-03-04', 'Próximo ano', 'Março de 2099'],
    ['9999-12-31', 'Próximo ano', 'Dezembro de 9999'],
  ])('reaches an entry dated %s', async (date, stepLabel, monthName) => {
    await renderDiary([createEntryOn(date)]);

    await pressControl(/Ver o ano$/);
    await pressControl(stepLabel);
    await pressControl(`${monthName}. 1 registro`);
    await pressControl(/humor muito ruim$/, 'radio');

    expect(screen.getByText('12:00 · Humor muito ruim')).toBeOnTheScreen();
  });
});

describe('Diário', () => {
  it.each([
    ['Questionários', /GAD-7/],
    ['Consulta', 'O que entra'],
    ['Padrões', /não mostram a causa/],
    [/^Nota guiada/, 'O que estou supondo?'],
    [/^Buscar no Diário/, 'Palavras da anotação'],
    [/^Ver o gráfico/, 'Nenhum registro neste período'],
    ['Vou trocar de celular', /celular/],
  ])('opens a screen from %s', async (name, expectedText) => {
    await renderDiary([]);

    await pressControl(name);

    expect(screen.queryByRole('button', { name: 'Mês anterior' })).toBeNull();
    expect(screen.getAllByText(expectedText)).not.toEqual([]);
  });
});
