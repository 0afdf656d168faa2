import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { MOUNT_DELAY_MS } from '../../hooks/useMountDelay';
import { getScreenerContent, getScreenerCredit } from '../../content/screenerContent';

const LABELS = getScreenerContent('PHQ9').options.map(({ label }) => label);
const SUBJECTS = { PHQ9: /^Sintomas de depressão/, GAD7: /^Sintomas de ansiedade/ };
const EIGHT_ZEROS = [0, 0, 0, 0, 0, 0, 0, 0];
const GAD7_ANSWERS = [2, 1, 2, 2, 1, 2, 1];
const CRISIS_TITLE = 'Você pode pedir ajuda agora.';

async function openScreener(type) {
  const app = await renderApp({ route: { name: 'Screeners' } });
  await pressControl(SUBJECTS[type]);
  return app;
}

/** Faster than `pressControl`, for the many taps that only arrange a test. */
async function pressByLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(MOUNT_DELAY_MS);
}

/** Selects `answers` and stays on the item of the last one. */
async function answerItems(type, answers) {
  const app = await openScreener(type);
  for (const [itemIndex, answer] of answers.entries()) {
    await pressByLabel(itemIndex === 0 ? 'Começar' : 'Próxima');
    await pressByLabel(LABELS[answer]);
  }
  return app;
}

async function openItem9(answers = EIGHT_ZEROS) {
  const app = await answerItems('PHQ9', answers);
  await pressControl('Próxima');
  return app;
}

describe('the introduction', () => {
  it('states the length, purpose, privacy, crisis behaviour and credit', async () => {
    await openScreener('PHQ9');

    expect(screen.getByText(/^São 9 perguntas/)).toBeOnTheScreen();
    expect(screen.getByText(/triagem, não um diagnóstico/)).toBeOnTheScreen();
    expect(screen.getByText(/Ninguém lê.*ninguém é avisado/)).toBeOnTheScreen();
    expect(screen.getByText(/Algumas respostas abrem a tela do CVV/)).toBeOnTheScreen();
    expect(screen.getByText(getScreenerCredit())).toBeOnTheScreen();
  });

  it('resumes an unfinished attempt at its first unanswered item', async () => {
    await answerItems('GAD7', [1, 2]);
    await pressControl('Parar');

    await pressControl(SUBJECTS.GAD7);
    await pressControl('Continuar');

    expect(screen.getByText('Pergunta 3 de 7')).toBeOnTheScreen();
  });

  it('discards an unfinished attempt on request', async () => {
    await answerItems('GAD7', [1]);
    await pressControl('Voltar');

    await pressControl('Apagar respostas e recomeçar');
    await pressControl('Apagar');
    await pressControl('Começar');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});

describe('an item', () => {
  it('needs an answer before the next one', async () => {
    await openScreener('PHQ9');

    await pressControl('Começar');

    expect(screen.getByRole('button', { name: 'Próxima' })).toBeDisabled();
  });

  it('keeps its answer after Back', async () => {
    await answerItems('PHQ9', [2, 1]);

    await pressControl('Voltar');

    expect(screen.getByText('Pergunta 1 de 9')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: LABELS[2] })).toBeChecked();
  });

  it('is not answered by the second tap of a double tap', async () => {
    await answerItems('PHQ9', [1]);

    fireEvent.press(screen.getByRole('button', { name: 'Próxima' }));
    fireEvent.press(screen.getByRole('radio', { name: LABELS[3] }));

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('is not skipped by a double tap when it already has an answer', async () => {
    await answerItems('PHQ9', [1, 1]);
    await pressControl('Voltar');

    fireEvent.press(screen.getByRole('button', { name: 'Próxima' }));
    fireEvent.press(screen.getByRole('button', { name: 'Próxima' }));

    expect(screen.getByText('Pergunta 2 de 9')).toBeOnTheScreen();
  });

  it('shows no explanation at first', async () => {
    await answerItems('PHQ9', [0, 0]);

    expect(screen.queryByText(/quer dizer triste/)).toBeNull();
  });

  it('explains figurative wording on request', async () => {
    await answerItems('PHQ9', [0, 0]);

    await pressControl('O que isso quer dizer');

    expect(screen.getByText(/quer dizer triste/)).toBeOnTheScreen();
  });
});

describe('item 9', () => {
  it('offers the crisis line before any answer', async () => {
    await openItem9();

    expect(screen.getByText(/mesmo que uma vez só, pode falar com o CVV/)).toBeOnTheScreen();
  });

  it('opens Crisis, whose button dials 188, when it is 1', async () => {
    const { services } = await openItem9();

    await pressControl(LABELS[1], 'radio');
    await pressControl('Ligar para 188');

    expect(screen.getByText(/por causa de uma resposta.*Ninguém foi avisado/)).toBeOnTheScreen();
    expect(services.dialer.requests).toEqual([{ kind: 'call', target: '188' }]);
  });

  it('opens Crisis before its single write', async () => {
    const { services } = await openItem9();
    const setItem = jest.spyOn(services.storage, 'setItem');

    fireEvent.press(screen.getByRole('radio', { name: LABELS[1] }));
    const stateAfterPress = {
      isCrisisOpen: screen.queryByText(CRISIS_TITLE) !== null,
      writeCount: setItem.mock.calls.length,
    };
    await advanceTime();

    expect(stateAfterPress).toEqual({ isCrisisOpen: true, writeCount: 0 });
    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('saves the answers with no further tap and no announcement over Crisis', async () => {
    const { repositories, services } = await openItem9();

    await pressControl(LABELS[2], 'radio');

    expect(await repositories.screeners.readAll()).toMatchObject([
      { type: 'PHQ9', answers: [...EIGHT_ZEROS, 2], total: 2, crisisFlag: true },
    ]);
    expect(services.accessibility.announcements).not.toContain('Salvo neste celular');
  });

  it('shows the result with its banner on return from Crisis', async () => {
    await openItem9();

    await pressControl(LABELS[1], 'radio');
    await pressControl('Agora não');

    expect(screen.getByText('Total: 1 de 27')).toBeOnTheScreen();
    expect(screen.getByText(/^Você respondeu que pensou em se ferir/)).toBeOnTheScreen();
    expect(screen.getByText('Salvo neste celular')).toBeOnTheScreen();
  });

  it('opens Crisis and keeps the result on a full disk', async () => {
    const { services } = await openItem9();
    services.storage.isFull = true;

    await pressControl(LABELS[1], 'radio');
    await pressControl('Agora não');

    expect(screen.getByText('Total: 1 de 27')).toBeOnTheScreen();
    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.queryByText('Salvo neste celular')).toBeNull();
  });

  it('is corrected in one record', async () => {
    const { repositories, services } = await openItem9();
    await pressControl(LABELS[1], 'radio');
    await pressControl('Agora não');
    services.clock.setNow('2027-02-01T00:01:00-03:00');
    await pressControl('Corrigir uma resposta');
    await pressControl(LABELS[0], 'radio');

    await pressControl('Ver resultado');

    expect(await repositories.screeners.readAll()).toMatchObject([
      {
        date: '2027-01-11',
        total: 0,
        crisisFlag: false,
        updatedAt: expect.stringMatching(/^2027-02-01/),
      },
    ]);
  });
});

describe('the PHQ-9 total', () => {
  it('opens Crisis at 20', async () => {
    await openItem9([3, 3, 3, 3, 3, 3, 2, 0]);

    await pressControl(LABELS[0], 'radio');

    expect(screen.getByText(/por causa do total.*Ninguém foi avisado/)).toBeOnTheScreen();
  });

  it('shows the result without Crisis at 19', async () => {
    await answerItems('PHQ9', [3, 3, 3, 3, 3, 3, 1, 0, 0]);

    await pressControl('Ver resultado');

    expect(screen.getByText('Faixa: moderadamente grave')).toBeOnTheScreen();
    expect(screen.queryByText(CRISIS_TITLE)).toBeNull();
  });

  it('opens Crisis when a correction raises it to 20', async () => {
    await answerItems('PHQ9', [3, 3, 3, 3, 3, 3, 1, 0, 0]);
    await pressControl('Voltar');

    await pressControl(LABELS[1], 'radio');

    expect(screen.getByText(CRISIS_TITLE)).toBeOnTheScreen();
  });
});

describe('a new result', () => {
  it('shows the total, band, screening note and next step', async () => {
    await answerItems('GAD7', [0, 0, 0, 0, 0, 0, 0]);

    await pressControl('Ver resultado');

    expect(screen.getByText('Total: 0 de 21')).toBeOnTheScreen();
    expect(screen.getByText('Faixa: mínima')).toBeOnTheScreen();
    expect(screen.getByText(/triagem, não um diagnóstico/)).toBeOnTheScreen();
    expect(screen.getByText(/profissional de saúde.*UBS.*CAPS/)).toBeOnTheScreen();
    expect(screen.queryByText(/(sem|nenhum) risco/i)).toBeNull();
  });

  it('stays open and is saved once after a double tap', async () => {
    const { repositories } = await answerItems('GAD7', GAD7_ANSWERS);

    fireEvent.press(screen.getByRole('button', { name: 'Ver resultado' }));
    fireEvent.press(screen.getByRole('button', { name: 'Concluir' }));
    await advanceTime();

    expect(screen.getByText('Total: 11 de 21')).toBeOnTheScreen();
    expect(await repositories.screeners.readAll()).toHaveLength(1);
  });

  it('closes with one Back', async () => {
    await answerItems('GAD7', GAD7_ANSWERS);
    await pressControl('Ver resultado');

    await pressControl('Voltar');

    expect(screen.getByRole('button', { name: SUBJECTS.GAD7 })).toBeOnTheScreen();
  });

  it('is followed by an empty attempt', async () => {
    await answerItems('GAD7', GAD7_ANSWERS);
    await pressControl('Ver resultado');

    await pressControl('Concluir');
    await pressControl(SUBJECTS.GAD7);

    expect(screen.getByRole('button', { name: 'Começar' })).toBeOnTheScreen();
  });

  it('can be saved by a retry, even after leaving the screen', async () => {
    const { repositories, services } = await answerItems('GAD7', GAD7_ANSWERS);
    services.storage.isFull = true;
    await pressControl('Ver resultado');
    await pressControl('Concluir');
    await pressControl(SUBJECTS.GAD7);
    services.storage.isFull = false;

    await pressControl('Tentar de novo');

    expect(screen.getByText('Salvo neste celular')).toBeOnTheScreen();
    expect(await repositories.screeners.readAll()).toMatchObject([{ answers: GAD7_ANSWERS }]);
  });

  it('can be discarded while storage fails', async () => {
    const { services } = await answerItems('GAD7', GAD7_ANSWERS);
    services.storage.failingReadKeys = /screeners/;
    await pressControl('Ver resultado');

    await pressControl('Apagar este resultado');
    await pressControl('Apagar');
    await pressControl(SUBJECTS.GAD7);

    expect(screen.getByRole('button', { name: 'Começar' })).toBeOnTheScreen();
  });
});

describe('a correction', () => {
  async function changeLastAnswer() {
    const app = await answerItems('GAD7', GAD7_ANSWERS);
    await pressByLabel('Ver resultado');
    await pressByLabel('Corrigir uma resposta');
    await pressByLabel(LABELS[3]);
    return app;
  }

  it('leaves the result unchanged after "Parar"', async () => {
    const { repositories } = await changeLastAnswer();

    await pressControl('Parar');

    expect(screen.getByText('Total: 11 de 21')).toBeOnTheScreen();
    expect(await repositories.screeners.readAll()).toMatchObject([{ answers: GAD7_ANSWERS }]);
  });

  it('is reported as unsaved after leaving with Back', async () => {
    await changeLastAnswer();
    for (let backCount = 0; backCount < 8; backCount += 1) await pressControl('Voltar');

    await pressControl(SUBJECTS.GAD7);

    expect(screen.getByText(/ainda não foram salvas/)).toBeOnTheScreen();
  });
});

describe('answers older than a day', () => {
  async function returnAfterTwoDays() {
    const { services } = await answerItems('GAD7', [1, 2]);
    act(() => services.lifecycle.setForeground(false));
    services.clock.setNow('2027-01-13T10:00:00-03:00');
    act(() => services.lifecycle.setForeground(true));
    await advanceTime();
  }

  it('are not resumed silently', async () => {
    await returnAfterTwoDays();

    expect(screen.getByText(/respondeu 2 de 7 em 11 de janeiro de 2027/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('are resumed on request', async () => {
    await returnAfterTwoDays();

    await pressControl('Continuar com essas respostas');

    expect(screen.getByText('Pergunta 3 de 7')).toBeOnTheScreen();
  });

  it('are discarded on request', async () => {
    await returnAfterTwoDays();

    await pressControl('Apagar e começar de novo');

    expect(screen.getByText('Pergunta 1 de 7')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});
