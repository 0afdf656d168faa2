import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, fillField, pressControl, renderApp } from '../../../../test/renderApp';
import { CHECK_IN_TIMEOUT_MS } from '../../../domain/diary/checkIn';
import { diary } from '../../../i18n/ptBR/diary';

const NINE_MINUTES_MS = 9 * 60_000;

async function selectValues(...names) {
  for (const name of names) await pressControl(name, 'radio');
}

function listCheckedLabels() {
  return screen
    .queryAllByRole('radio', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

/** Renders Home with a saved check-in of mood 3 and energy 4. */
async function renderSavedCheckIn(setup = {}) {
  const context = await renderApp(setup);
  await selectValues('Humor: mais ou menos', 'Energia: alta');
  return { ...context, readEntries: () => context.repositories.moodEntries.readAll() };
}

function startAt(instant) {
  return { setUp: ({ services }) => services.clock.setNow(instant) };
}

describe('a check-in', () => {
  it('saves nothing on the first tap, and states what is missing', async () => {
    const { repositories } = await renderApp();

    await selectValues('Energia: baixa');

    expect(screen.getByText('Para salvar, escolha também o humor.')).toBeOnTheScreen();
    expect(await repositories.moodEntries.readAll()).toEqual([]);
  });

  it('saves one entry on the second tap', async () => {
    const { readEntries } = await renderSavedCheckIn();

    expect(await readEntries()).toMatchObject([{ mood: 3, energy: 4, date: '2027-01-11' }]);
    expect(screen.getByText('Salvo às 9:41')).toBeOnTheScreen();
  });

  it('accepts energy first, and stores "Não sei" as null', async () => {
    const { repositories } = await renderApp();

    await selectValues('Energia: baixa', 'Humor: não sei');

    expect(await repositories.moodEntries.readAll()).toMatchObject([{ mood: null, energy: 2 }]);
  });

  it('exposes the checked state and names the selected value', async () => {
    await renderApp();

    await selectValues('Humor: ruim', 'Humor: bom');

    expect(listCheckedLabels()).toEqual(['Humor: bom']);
    expect(screen.getByText('Humor: bom')).toBeOnTheScreen();
  });

  it('saves once on a double tap, during or after the write', async () => {
    const { repositories } = await renderApp();
    await selectValues('Humor: bom');

    fireEvent.press(screen.getByRole('radio', { name: 'Energia: alta' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Energia: alta' }));
    await advanceTime();
    await selectValues('Energia: alta');

    expect(await repositories.moodEntries.readAll()).toHaveLength(1);
    expect(screen.getByText('Salvo às 9:41')).toBeOnTheScreen();
  });

  it('corrects the same entry on a third tap', async () => {
    const { readEntries } = await renderSavedCheckIn();

    await selectValues('Humor: ruim');

    expect(await readEntries()).toMatchObject([{ mood: 2, energy: 4 }]);
    expect(screen.getByText('Alterado')).toBeOnTheScreen();
  });

  it('applies a tap that is made during a slow write', async () => {
    const { services, repositories } = await renderApp();
    const { setItem } = services.storage;
    services.storage.setItem = async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 3000));
      return setItem(key, value);
    };

    await selectValues('Humor: bom', 'Energia: alta', 'Energia: baixa');
    await advanceTime(6000);

    expect(await repositories.moodEntries.readAll()).toMatchObject([{ mood: 4, energy: 2 }]);
  });

  it('starts a new entry after the timeout', async () => {
    const { readEntries } = await renderSavedCheckIn();

    await advanceTime(CHECK_IN_TIMEOUT_MS);
    await selectValues('Humor: bom', 'Energia: baixa');

    expect(await readEntries()).toMatchObject([{ energy: 4 }, { energy: 2 }]);
  });

  it('keeps the local date and time of an entry made at 21:30 in São Paulo', async () => {
    const { readEntries } = await renderSavedCheckIn(startAt('2027-01-31T21:30:00-03:00'));

    expect(await readEntries()).toMatchObject([
      { date: '2027-01-31', time: '21:30', at: expect.stringMatching(/^2027-02-01/) },
    ]);
  });

  it('opens the details of the saved entry', async () => {
    await renderSavedCheckIn();

    await pressControl('Detalhes');

    expect(screen.getByRole('heading', { name: 'Hoje, 9:41' })).toBeOnTheScreen();
  });

  it('links to the questionnaires', async () => {
    await renderApp();

    await pressControl('Questionários');

    expect(screen.getByRole('button', { name: /GAD-7/ })).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  const fullStorage = { setUp: ({ services }) => (services.storage.isFull = true) };

  it('is reported, and keeps the selection', async () => {
    await renderSavedCheckIn(fullStorage);

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.queryByText(/Salvo às/)).toBeNull();
    expect(listCheckedLabels()).toEqual(['Humor: mais ou menos', 'Energia: alta']);
  });

  it('saves on retry', async () => {
    const { services, readEntries } = await renderSavedCheckIn(fullStorage);
    services.storage.isFull = false;

    await pressControl('Tentar de novo');

    expect(await readEntries()).toMatchObject([{ mood: 3, energy: 4 }]);
    expect(screen.getByText('Salvo às 9:41')).toBeOnTheScreen();
  });
});

describe('a second check-in nine minutes later', () => {
  async function renderSecondCheckIn(...names) {
    const context = await renderSavedCheckIn();
    await advanceTime(NINE_MINUTES_MS);
    await selectValues(...names);
    return context;
  }

  it('changes nothing until the user chooses', async () => {
    const { readEntries } = await renderSecondCheckIn('Humor: ruim', 'Energia: baixa');

    expect(await readEntries()).toMatchObject([{ mood: 3, energy: 4 }]);
    expect(screen.getByText(/Você já fez um registro às 9:41/)).toBeOnTheScreen();
  });

  it('can become another entry', async () => {
    const { readEntries } = await renderSecondCheckIn('Humor: ruim', 'Energia: baixa');

    await pressControl('Fazer outro registro');

    expect(await readEntries()).toMatchObject([
      { mood: 3, energy: 4 },
      { mood: 2, energy: 2, time: '09:50' },
    ]);
  });

  it('takes no value from the first entry into another entry', async () => {
    const { readEntries } = await renderSecondCheckIn('Humor: ruim');

    await pressControl('Fazer outro registro');

    expect(await readEntries()).toHaveLength(1);
    expect(listCheckedLabels()).toEqual(['Humor: ruim']);
  });

  it('can correct the first entry', async () => {
    const { readEntries } = await renderSecondCheckIn('Humor: ruim');

    await pressControl('Corrigir o anterior');

    expect(await readEntries()).toMatchObject([{ mood: 2, energy: 4, time: '09:41' }]);
  });

  it('cannot overwrite a note that was added in Diário while the choice was open', async () => {
    const { readEntries } = await renderSecondCheckIn('Humor: ruim');
    await pressControl('Diário', 'tab');
    await pressControl(/^9:41/);
    await fillField('Anotação (opcional)', 'Muito barulho');

    await pressControl('Concluir');
    await pressControl('Início', 'tab');

    expect(screen.queryByRole('button', { name: 'Corrigir o anterior' })).toBeNull();
    expect(await readEntries()).toMatchObject([{ mood: 3, note: 'Muito barulho' }]);
  });

  it('cannot bring back an entry that was deleted while the choice was open', async () => {
    await renderSecondCheckIn('Humor: ruim');
    await pressControl('Diário', 'tab');
    await pressControl(/^9:41/);

    await pressControl(diary.entry.remove);
    await pressControl(diary.entry.removeConfirm);
    await pressControl('Início', 'tab');

    expect(screen.queryByRole('button', { name: 'Corrigir o anterior' })).toBeNull();
  });
});

describe('just after midnight', () => {
  const afterMidnight = startAt('2027-02-01T00:20:00-03:00');

  it('moves the saved entry to the previous month in one tap', async () => {
    const { readEntries } = await renderSavedCheckIn(afterMidnight);

    await selectValues('Ontem');

    expect(await readEntries()).toMatchObject([{ date: '2027-01-31', time: '23:59' }]);
    expect(screen.getByText('Salvo em 31/01')).toBeOnTheScreen();
  });

  it('accepts "Ontem" before the two taps', async () => {
    const { repositories } = await renderApp(afterMidnight);

    await selectValues('Ontem', 'Humor: bom', 'Energia: alta');

    expect(await repositories.moodEntries.readAll()).toMatchObject([{ date: '2027-01-31' }]);
  });

  it('moves the entry back on undo', async () => {
    const { readEntries } = await renderSavedCheckIn(afterMidnight);
    await selectValues('Ontem');

    await pressControl('Desfazer');

    expect(await readEntries()).toMatchObject([{ date: '2027-02-01', time: '00:20' }]);
  });

  it('keeps one entry when a correction follows a failed move', async () => {
    const { services, readEntries } = await renderSavedCheckIn(afterMidnight);
    services.storage.isFull = true;
    await selectValues('Ontem');
    services.storage.isFull = false;

    await selectValues('Humor: bom');

    expect(await readEntries()).toMatchObject([{ date: '2027-01-31', mood: 4 }]);
  });
});

describe('undo', () => {
  it('removes a new entry and clears the selection', async () => {
    const { readEntries } = await renderSavedCheckIn();

    await pressControl('Desfazer');

    expect(await readEntries()).toEqual([]);
    expect(listCheckedLabels()).toEqual([]);
  });

  it('restores the previous values after a correction', async () => {
    const { readEntries } = await renderSavedCheckIn();
    await selectValues('Energia: muito alta');

    await pressControl('Desfazer');

    expect(await readEntries()).toMatchObject([{ mood: 3, energy: 4 }]);
    expect(listCheckedLabels()).toEqual(['Humor: mais ou menos', 'Energia: alta']);
  });

  it('offers a retry when it fails', async () => {
    const { services } = await renderSavedCheckIn();
    services.storage.failingReadKeys = /moodEntries/;

    await pressControl('Desfazer');

    expect(screen.getByText(/Não foi possível apagar/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Tentar de novo' })).not.toEqual([]);
  });

  it('stays available while the user stays on the screen', async () => {
    await renderSavedCheckIn();

    await advanceTime(CHECK_IN_TIMEOUT_MS / 2);

    expect(screen.getByRole('button', { name: 'Desfazer' })).toBeOnTheScreen();
  });
});

describe('after the user leaves Home', () => {
  async function renderReturnedHome() {
    const context = await renderSavedCheckIn();
    await pressControl('Diário', 'tab');
    await pressControl('Início', 'tab');
    return context;
  }

  it('offers no undo', async () => {
    await renderReturnedHome();

    expect(screen.queryByRole('button', { name: 'Desfazer' })).toBeNull();
  });

  it('makes a new entry from the next check-in', async () => {
    const { readEntries } = await renderReturnedHome();

    await selectValues('Humor: ruim', 'Energia: baixa');

    expect(await readEntries()).toHaveLength(2);
  });
});

describe('a first tap', () => {
  it('is retained after a visit to another screen', async () => {
    await renderApp();
    await selectValues('Humor: muito ruim');

    await pressControl('Ver apoio do CVV');
    await pressControl('Agora não');

    expect(listCheckedLabels()).toEqual(['Humor: muito ruim']);
  });

  it('is cleared when the app resumes on the next day', async () => {
    const { services } = await renderApp();
    await selectValues('Humor: ruim');

    act(() => services.lifecycle.setForeground(false));
    services.clock.setNow('2027-01-12T08:00:00-03:00');
    act(() => services.lifecycle.setForeground(true));
    await advanceTime();

    expect(listCheckedLabels()).toEqual([]);
  });
});

describe('the support offer', () => {
  it.each(['Humor: ruim', 'Humor: não sei'])('is absent for "%s"', async (moodLabel) => {
    await renderApp();

    await selectValues(moodLabel, 'Energia: muito baixa');

    expect(screen.queryByRole('button', { name: 'Respirar' })).toBeNull();
  });

  it.each([
    ['Respirar', 'Inspire'],
    ['Ver apoio do CVV', 'Você pode pedir ajuda agora.'],
  ])('opens its screen from "%s" for the lowest mood', async (label, expectedText) => {
    await renderApp();
    await selectValues('Humor: muito ruim');

    await pressControl(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
