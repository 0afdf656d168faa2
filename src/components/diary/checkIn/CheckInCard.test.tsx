import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../../../test/renderApp';
import { CHECK_IN_TIMEOUT_MS } from '../../../domain/diary/checkIn';

async function selectValues(...names) {
  for (const name of names) await pressControl(name, 'radio');
}

function listCheckedLabels() {
  return screen
    .queryAllByRole('radio', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

describe('a check-in', () => {
  it.each(['Home', 'Diary'])('saves one entry on the second tap in %s', async (tab) => {
    const { repositories } = await renderApp({ tab });

    await selectValues('Humor: mais ou menos');
    expect(await repositories.moodEntries.readAll()).toEqual([]);
    await selectValues('Energia: alta');

    expect(await repositories.moodEntries.readAll()).toMatchObject([
      { mood: 3, energy: 4, date: '2027-01-11' },
    ]);
    expect(screen.getByText('Salvo às 9:41')).toBeOnTheScreen();
  });

  it('accepts energy first, and says that mood is missing', async () => {
    const { repositories } = await renderApp();

    await selectValues('Energia: baixa');
    expect(screen.getByText('Para salvar, escolha também o humor.')).toBeOnTheScreen();
    await selectValues('Humor: muito bom');

    expect(await repositories.moodEntries.readAll()).toMatchObject([{ mood: 5, energy: 2 }]);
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
    const { repositories } = await renderApp();

    await selectValues('Humor: bom', 'Energia: alta', 'Humor: ruim');

    expect(await repositories.moodEntries.readAll()).toMatchObject([{ mood: 2, energy: 4 }]);
    expect(screen.getByText('Registro das 9:41 alterado')).toBeOnTheScreen();
  });

  it('starts a new entry after the timeout', async () => {
    const { repositories } = await renderApp();
    await selectValues('Humor: bom', 'Energia: alta');

    await advanceTime(CHECK_IN_TIMEOUT_MS);
    await selectValues('Humor: bom', 'Energia: baixa');

    expect(await repositories.moodEntries.readAll()).toMatchObject([{ energy: 4 }, { energy: 2 }]);
  });

  it('keeps an entry made at 21:30 in São Paulo on that day', async () => {
    const { repositories } = await renderApp({
      setUp: ({ services }) => services.clock.setNow('2027-01-31T21:30:00-03:00'),
    });

    await selectValues('Humor: bom', 'Energia: alta');

    expect(await repositories.moodEntries.readAll()).toMatchObject([
      { date: '2027-01-31', at: expect.stringMatching(/^2027-02-01/) },
    ]);
  });

  it('says that a write failed, keeps the selection and saves on retry', async () => {
    const { services, repositories } = await renderApp();
    services.storage.isFull = true;

    await selectValues('Humor: bom', 'Energia: alta');
    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.queryByText(/Salvo às/)).toBeNull();
    services.storage.isFull = false;
    await pressControl('Tentar de novo');

    expect(await repositories.moodEntries.readAll()).toMatchObject([{ mood: 4, energy: 4 }]);
    expect(screen.getByText('Salvo às 9:41')).toBeOnTheScreen();
  });
});

describe('undo', () => {
  it('removes the entry and clears the selection', async () => {
    const { repositories } = await renderApp();
    await selectValues('Humor: bom', 'Energia: alta');

    await pressControl('Desfazer');

    expect(await repositories.moodEntries.readAll()).toEqual([]);
    expect(listCheckedLabels()).toEqual([]);
  });

  it('stays available when it fails', async () => {
    const { services } = await renderApp();
    await selectValues('Humor: bom', 'Energia: alta');
    services.storage.failingReadKeys = /moodEntries/;

    await pressControl('Desfazer');

    expect(screen.getByText(/Não foi possível apagar/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Desfazer' })).toBeOnTheScreen();
  });

  it('is offered until the user leaves, and the next check-in is a new entry', async () => {
    const { repositories } = await renderApp();
    await selectValues('Humor: bom', 'Energia: alta');
    await advanceTime(CHECK_IN_TIMEOUT_MS / 2);
    expect(screen.getByRole('button', { name: 'Desfazer' })).toBeOnTheScreen();

    await pressControl('Diário', 'tab');
    await pressControl('Início', 'tab');
    expect(screen.queryByRole('button', { name: 'Desfazer' })).toBeNull();
    await selectValues('Humor: ruim', 'Energia: baixa');

    expect(await repositories.moodEntries.readAll()).toHaveLength(2);
  });
});

describe('a first tap', () => {
  it('survives a visit to another screen', async () => {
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
  it('appears for mood 1 only', async () => {
    await renderApp();

    await selectValues('Humor: ruim', 'Energia: muito baixa');
    expect(screen.queryByRole('button', { name: 'Respirar' })).toBeNull();
    await selectValues('Humor: muito ruim');

    expect(screen.getByRole('button', { name: 'Respirar' })).toBeOnTheScreen();
  });

  it.each([
    ['Respirar', 'Inspire'],
    ['Ver apoio do CVV', 'Você pode falar com alguém agora.'],
  ])('opens its screen from "%s"', async (label, expectedText) => {
    await renderApp();
    await selectValues('Humor: muito ruim');

    await pressControl(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
