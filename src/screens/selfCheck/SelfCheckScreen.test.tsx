import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { getThemeId } from '../../domain/practice/practice';
import { splitScene } from '../../domain/practice/scene';
import { findSituation } from '../../content/bundledContent';
import { getSeedSituationIds } from '../../content/selfCheckPools';

const KNOW = 'Eu saberia o que fazer';
const UNSURE = 'Eu teria dúvida';
const HARD = 'Seria difícil';
const FINISH = 'Ver temas sugeridos';
const SEED_LABEL = 'Código da autoavaliação';

const seed = '3G6QWUKS';
const situationIds = getSeedSituationIds(seed);
const introductionRoute = { name: 'SelfCheck' };
const questionsRoute = { name: 'SelfCheckQuestions', params: { seed } };
const seedEntryRoute = { name: 'SelfCheckSeedEntry' };

/** Asserts the scene of each of `expectedIds`, answers it, and stops before the last button. */
function expectScene(situationId) {
  for (const { text } of splitScene(findSituation(situationId).text)) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
}

async function answerAll(expectedIds, answersByTheme = {}) {
  for (const [index, situationId] of expectedIds.entries()) {
    if (index > 0) await pressControl('Próxima');
    expectScene(situationId);
    await pressControl(answersByTheme[getThemeId(situationId)] ?? KNOW, 'radio');
  }
}

function listButtonNames(name) {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

function createSelfCheck(date, topThemes) {
  const answers = situationIds.map((id) => (topThemes.includes(getThemeId(id)) ? 2 : 0));
  return { id: date, at: `${date}T12:00:00.000Z`, date, seed, situationIds, answers, topThemes };
}

describe('the introduction', () => {
  it('states the number of steps before the first one', async () => {
    await renderApp({ tab: 'Practice' });

    await pressControl(/^Por onde começar/);

    expect(screen.getByText('São 11 situações, uma de cada tema.')).toBeOnTheScreen();
  });

  function renderWithFailedRead() {
    return renderApp({
      route: introductionRoute,
      async setUp({ services, repositories }) {
        await repositories.selfChecks.saveRecord(
          createSelfCheck('2027-01-10', ['work', 'family', 'phone']),
        );
        services.storage.failingReadKeys = /selfChecks/;
      },
    });
  }

  it('reports a failed read', async () => {
    await renderWithFailedRead();

    expect(screen.getByText(/não conseguiu ler/)).toBeOnTheScreen();
  });

  it('starts after a failed read', async () => {
    await renderWithFailedRead();

    await pressControl('Começar');

    expect(screen.getByText('Situação 1 de 11')).toBeOnTheScreen();
  });

  it('resumes a paused attempt at its first unanswered situation', async () => {
    await renderApp({ route: introductionRoute });
    await pressControl('Começar');
    await pressControl(HARD, 'radio');
    await pressControl('Próxima');
    await pressControl('Pausar');

    await pressControl('Continuar de onde parei');

    expect(screen.getByText('Situação 2 de 11')).toBeOnTheScreen();
  });

  it('resumes a paused attempt after a restart', async () => {
    const { services } = await renderApp({ route: questionsRoute });
    await pressControl(HARD, 'radio');
    screen.unmount();
    await renderApp({ services, route: introductionRoute });

    await pressControl('Continuar de onde parei');

    expectScene(situationIds[1]);
  });

  it('states that paused answers are only in memory after a failed write', async () => {
    const { services } = await renderApp({ route: introductionRoute });
    services.storage.isFull = true;
    await pressControl('Começar');
    await pressControl(HARD, 'radio');

    await pressControl('Pausar');

    expect(screen.getByText(/só até o app fechar/)).toBeOnTheScreen();
  });

  it('discards a paused attempt on request', async () => {
    await renderApp({ route: introductionRoute });
    await pressControl('Começar');
    await pressControl(HARD, 'radio');
    await pressControl('Voltar');

    await pressControl('Apagar respostas e recomeçar');
    await pressControl('Apagar');

    expect(screen.getByText('Situação 1 de 11')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});

describe('a question', () => {
  it('keeps its answer after Back', async () => {
    await renderApp({ route: questionsRoute });
    await pressControl(UNSURE, 'radio');
    await pressControl('Próxima');

    await pressControl('Voltar');

    expect(screen.getByRole('radio', { name: UNSURE })).toBeChecked();
  });

  it('needs an answer before the next one', async () => {
    await renderApp({ route: questionsRoute });

    expect(screen.getByRole('button', { name: 'Próxima' })).toBeDisabled();
  });
});

describe('the result', () => {
  it('shows exactly three themes with their reasons and no digit', async () => {
    await renderApp({ route: questionsRoute });
    await answerAll(situationIds, { dating: HARD, work: UNSURE });

    await pressControl(FINISH);

    expect(listButtonNames(/Você respondeu/)).toEqual([
      expect.stringMatching(/^Namoro e afeto\. .*seria difícil/),
      expect.stringMatching(/^Trabalho\. .*teria dúvida/),
      expect.stringMatching(/^Rua\. .*saberia o que fazer.*ordem da lista/),
    ]);
    expect(screen.getAllByText(/\d/).map(({ props }) => props.children)).toEqual(['CVV 188']);
  });

  it('is saved once on a double tap and marks its themes in the list', async () => {
    const { repositories } = await renderApp({ route: questionsRoute });
    await answerAll(situationIds);

    fireEvent.press(screen.getByRole('button', { name: FINISH }));
    fireEvent.press(screen.getByRole('button', { name: FINISH }));
    await advanceTime();
    await advanceTime(1000);
    await pressControl('Ver todos os temas');

    expect(await repositories.selfChecks.readAll()).toMatchObject([
      { seed, situationIds, topThemes: ['street', 'friends', 'work'] },
    ]);
    expect(listButtonNames(/Sugerido$/).join()).toMatch(
      /^Rua\.[^,]*,Amizades\.[^,]*,Trabalho\.[^,]*$/,
    );
  });

  async function showUnsavedResult() {
    const app = await renderApp({ route: questionsRoute });
    await answerAll(situationIds);
    app.services.storage.isFull = true;
    await pressControl(FINISH);
    await pressControl('Ver sem salvar');
    await advanceTime(1000);
    return app;
  }

  it('is shown unsaved after a failed write', async () => {
    await showUnsavedResult();

    expect(screen.getByText('Este resultado não foi salvo.')).toBeOnTheScreen();
  });

  it('is saved by a retry after a failed write', async () => {
    const { services, repositories } = await showUnsavedResult();
    services.storage.isFull = false;

    await pressControl('Voltar');
    await pressControl(FINISH);

    expect(await repositories.selfChecks.readAll()).toHaveLength(1);
  });

  it('is stored once by a retry after a rejected write that iOS stored', async () => {
    const { services, repositories } = await renderApp({ route: questionsRoute });
    await answerAll(situationIds);
    Object.assign(services.storage, { isFull: true, storesRejectedWrites: true });
    await pressControl(FINISH);
    services.storage.isFull = false;

    await pressControl(FINISH);

    expect(await repositories.selfChecks.readAll()).toHaveLength(1);
  });

  it('opens below a Crisis screen that was opened during the write', async () => {
    const { services } = await renderApp({ route: questionsRoute });
    await answerAll(situationIds);
    const { setItem } = services.storage;
    services.storage.setItem = (key, value) =>
      new Promise((resolve) => setTimeout(resolve, 5000)).then(() => setItem(key, value));
    await pressControl(FINISH);
    await pressControl(/CVV 188/);

    await advanceTime(5000);
    await pressControl('Agora não');

    expect(screen.getByText('Três temas para começar')).toBeOnTheScreen();
  });

  it.each(['2027-01-10', '2027-01-11', '2021-05-01'])('of %s can be reopened', async (date) => {
    await renderApp({
      route: introductionRoute,
      setUp: ({ repositories }) =>
        repositories.selfChecks.mergeRecords([
          createSelfCheck(date, ['family', 'money', 'noise']),
          createSelfCheck('2020-01-01', ['street', 'friends', 'work']),
        ]),
    });

    await pressControl('Ver último resultado');

    expect(screen.getByRole('button', { name: /^Família\. .*seria difícil/ })).toBeOnTheScreen();
  });

  it.each([
    [
      'gives way to an earlier one',
      [createSelfCheck('2020-01-01', ['street', 'friends', 'work'])],
      /^Rua\./,
    ],
    ['opens when no other exists', [], /^Família\./],
  ])('dated 2099 %s', async (_behavior, otherResults, expectedTheme) => {
    const futureResult = createSelfCheck('2099-01-01', ['family', 'money', 'noise']);
    await renderApp({
      route: introductionRoute,
      setUp: ({ repositories }) =>
        repositories.selfChecks.mergeRecords([futureResult, ...otherResults]),
    });

    await pressControl('Ver último resultado');

    expect(screen.getByRole('button', { name: expectedTheme })).toBeOnTheScreen();
  });

  it('of a restore is marked in the list on the next focus', async () => {
    const { repositories } = await renderApp({ tab: 'Practice' });
    await pressControl(/^Por onde começar/);
    await repositories.selfChecks.saveRecord(
      createSelfCheck('2026-12-01', ['family', 'money', 'noise']),
    );

    await pressControl('Voltar');

    expect(listButtonNames(/Sugerido$/)).toHaveLength(3);
  });
});

describe('a seed', () => {
  it('gives a friend the same situations in the same order', async () => {
    const { services, repositories } = await renderApp({ route: introductionRoute });
    await pressControl('Começar');
    for (let index = 0; index < 11; index += 1) {
      await pressControl(UNSURE, 'radio');
      await pressControl(index < 10 ? 'Próxima' : FINISH);
    }
    await advanceTime(1000);
    await pressControl('Ver código para outra pessoa');
    await pressControl('Enviar');
    const [selfCheck] = await repositories.selfChecks.readAll();
    screen.unmount();

    await renderApp({ route: introductionRoute });
    await pressControl(/^Tenho um código/);
    await fillField(SEED_LABEL, services.textSharing.sharedTexts[0]);
    await pressControl('Começar');
    await answerAll(selfCheck.situationIds);

    expect(screen.getByText('Situação 11 de 11')).toBeOnTheScreen();
  });

  describe('that is paused before any answer', () => {
    async function enterSeedAndPause() {
      await renderApp({ route: introductionRoute });
      await pressControl(/^Tenho um código/);
      await fillField(SEED_LABEL, seed);
      await pressControl('Começar');
      await pressControl('Pausar');
    }

    it('is shown as the code in use', async () => {
      await enterSeedAndPause();

      expect(screen.getByText(/^Código em uso: 3G6QWUKS/)).toBeOnTheScreen();
    });

    it('resumes with its own situations', async () => {
      await enterSeedAndPause();

      await pressControl('Continuar de onde parei');

      expectScene(situationIds[0]);
    });
  });

  it('is accepted in lower case with a hyphen', async () => {
    await renderApp({ route: seedEntryRoute });

    await fillField(SEED_LABEL, '3g6q-wuks');
    await pressControl('Começar');

    expectScene(situationIds[0]);
  });

  it.each([
    ['3G6Q', /tem 8 caracteres/],
    ['3G6OWUKS', /letras O, I e L/],
    ['4G6QWUKS', /diferente ou fora de ordem/],
    ['4RRUZH3T', /Atualize o app/],
  ])('%s is refused with its cause', async (input, expectedMessage) => {
    await renderApp({ route: seedEntryRoute });

    await fillField(SEED_LABEL, input);
    await pressControl('Começar');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(SEED_LABEL)).toHaveDisplayValue(input);
  });
});
