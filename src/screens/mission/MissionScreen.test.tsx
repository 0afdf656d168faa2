import { act, screen } from '@testing-library/react-native';

import { failReads, failWrites } from '../../../dev/fakes/simulateFailures';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { getMissions } from '../../content/bundledContent';

const route = { name: 'Mission' };
const EMPTY_PROMPT = 'Missão de hoje. Escolha uma missão pequena, se você quiser.';
const DONE_STATUS = 'Missão de hoje feita';
const FIELD_LABEL = 'O que você está fazendo?';
const PENALTY_PATTERN = /sequência|seguidos|ontem|perd|atras|pendente|pontos\b|restam/i;

function getShownMission() {
  const texts = screen.getAllByRole('heading').map(({ props }) => props.children);
  return getMissions().find(({ text }) => texts.includes(text));
}

function getReactionCount() {
  return screen.getByRole('button', { name: /Bento/ }).find(({ props }) => 'reactionCount' in props)
    .props.reactionCount;
}

function setClock(instant) {
  return ({ services }) => services.clock.setNow(instant);
}

async function resumeAt(services, instant) {
  act(() => services.lifecycle.setForeground(false));
  services.clock.setNow(instant);
  act(() => services.lifecycle.setForeground(true));
  await advanceTime();
}

async function submitCustomText(text) {
  await pressControl('Já estou fazendo algo que conta');
  await fillField(FIELD_LABEL, text);
  await pressControl('Salvar como feita');
}

describe('the mission card', () => {
  it('shows the empty prompt and the crisis button on a new Home', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: EMPTY_PROMPT })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /CVV 188/ })).toBeOnTheScreen();
  });

  it('keeps the empty prompt after the user only opens the mission', async () => {
    const { repositories } = await renderApp({ route });

    await pressControl('Voltar');

    expect(screen.getByRole('button', { name: EMPTY_PROMPT })).toBeOnTheScreen();
    expect(await repositories.dailyMissions.readAll()).toEqual([]);
  });

  it.each(['Escolher esta para hoje', 'Trocar'])('shows the mission after "%s"', async (name) => {
    await renderApp();
    await pressControl(EMPTY_PROMPT);
    await pressControl(name);
    const { text } = getShownMission();

    await pressControl('Voltar');

    expect(screen.getByRole('button', { name: `Missão de hoje. ${text}` })).toBeOnTheScreen();
  });

  it('shows a restored record on the next focus', async () => {
    const { repositories } = await renderApp({ route });
    await pressControl('Trocar');
    const [record] = await repositories.dailyMissions.readAll();
    await repositories.dailyMissions.saveRecord({ ...record, customText: 'Ler', status: 'done' });

    await pressControl('Voltar');

    expect(screen.getByRole('button', { name: `${DONE_STATUS}. Ler` })).toBeOnTheScreen();
  });

  it('shows no empty prompt after a failed read', async () => {
    await renderApp({ setUp: failReads(/dailyMissions/) });

    expect(screen.queryByRole('button', { name: EMPTY_PROMPT })).toBeNull();
  });

  it('shows the empty prompt once a retried read succeeds', async () => {
    const { services } = await renderApp({ setUp: failReads(/dailyMissions/) });

    services.storage.failingReadKeys = null;
    await pressControl('Tentar de novo');

    expect(screen.getByRole('button', { name: EMPTY_PROMPT })).toBeOnTheScreen();
  });
});

describe('swap', () => {
  it('shows a different mission five times with no penalty', async () => {
    await renderApp({ route });
    const shownIds = new Set([getShownMission().id]);

    for (let swapCount = 0; swapCount < 5; swapCount += 1) {
      await pressControl('Trocar');
      shownIds.add(getShownMission().id);
    }

    expect(shownIds.size).toBe(6);
    expect(screen.queryByText(PENALTY_PATTERN)).toBeNull();
  });

  async function restartAtBiggerLevel() {
    const { services } = await renderApp({ route });
    await pressControl('Trocar');
    const lightMission = getShownMission();
    await pressControl('Maior', 'radio');
    screen.unmount();
    await renderApp({ services, route });
    return lightMission;
  }

  it('keeps the level after a restart', async () => {
    await restartAtBiggerLevel();

    expect(screen.getByRole('radio', { name: 'Maior' })).toBeChecked();
    expect(getShownMission().level).toBe('bigger');
  });

  it('keeps the mission of another level after a restart', async () => {
    const lightMission = await restartAtBiggerLevel();

    await pressControl('Leve', 'radio');

    expect(getShownMission()).toBe(lightMission);
  });

  it('announces the new mission', async () => {
    const { services } = await renderApp({ route });

    await pressControl('Trocar');

    expect(services.accessibility.announcements.at(-1)).toBe(getShownMission().text);
  });

  it('swaps once on a double tap', async () => {
    const { repositories, user } = await renderApp({ route });

    await user.press(screen.getByRole('button', { name: 'Trocar' }));
    await user.press(screen.getByRole('button', { name: 'Trocar' }));

    expect(await repositories.dailyMissions.readAll()).toMatchObject([{ swaps: 1 }]);
  });
});

describe('done', () => {
  it('stores the shown mission and makes the companion react', async () => {
    const { repositories } = await renderApp({ route });
    const missionId = getShownMission().id;

    await pressControl('Marcar como feita');

    expect(screen.getByText(DONE_STATUS)).toBeOnTheScreen();
    expect(getReactionCount()).toBe(1);
    expect(await repositories.dailyMissions.readAll()).toMatchObject([
      { missionId, status: 'done' },
    ]);
  });

  it('is undone', async () => {
    const { repositories } = await renderApp({ route });
    const mission = getShownMission();
    await pressControl('Marcar como feita');

    await pressControl('Desfazer');

    expect(getShownMission()).toBe(mission);
    expect(await repositories.dailyMissions.readAll()).toMatchObject([{ status: 'open' }]);
  });

  it('is not undone by the second tap of a double tap', async () => {
    const { user } = await renderApp({ route });

    await user.press(screen.getByRole('button', { name: 'Marcar como feita' }));
    await user.press(screen.getByRole('button', { name: 'Desfazer' }));

    expect(screen.getByText(DONE_STATUS)).toBeOnTheScreen();
  });

  it('is not shown after a failed write', async () => {
    await renderApp({ route, setUp: failWrites });

    await pressControl('Marcar como feita');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.queryByText(DONE_STATUS)).toBeNull();
  });

  it('is not offered after a failed read', async () => {
    await renderApp({
      route,
      setUp: failReads(/dailyMissions/),
    });

    expect(screen.getByText(/não conseguiu ler/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Marcar como feita' })).toBeNull();
  });
});

describe('a custom mission', () => {
  it('marks the mission done', async () => {
    const { repositories } = await renderApp({ route });

    await submitCustomText('  Lavando a louça ');

    expect(screen.getByText(DONE_STATUS)).toBeOnTheScreen();
    expect(getReactionCount()).toBe(1);
    expect(await repositories.dailyMissions.readAll()).toMatchObject([
      { missionId: null, customText: 'Lavando a louça', status: 'done' },
    ]);
  });

  it('is not undone by the second tap of a double tap on save', async () => {
    const { user } = await renderApp({ route });
    await pressControl('Já estou fazendo algo que conta');
    await fillField(FIELD_LABEL, 'Descansando');

    await user.press(screen.getByRole('button', { name: 'Salvar como feita' }));
    await advanceTime();
    await pressControl('Desfazer');

    expect(screen.getByText(DONE_STATUS)).toBeOnTheScreen();
  });

  it('keeps an emoji that is character 140', async () => {
    const { repositories } = await renderApp({ route });
    const customText = `${'a'.repeat(139)}🐕`;

    await submitCustomText(customText);

    expect(await repositories.dailyMissions.readAll()).toMatchObject([{ customText }]);
  });

  it.each([
    ['blank text', '   ', /campo está vazio/],
    ['141 characters', 'a'.repeat(141), /limite é de 140/],
  ])('refuses %s', async (_name, text, expectedMessage) => {
    const { repositories } = await renderApp({ route });

    await submitCustomText(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await repositories.dailyMissions.readAll()).toEqual([]);
  });

  it('opens Crisis for crisis text and keeps it as an unsaved draft', async () => {
    const { services } = await renderApp({ route });

    await submitCustomText('Quero morrer');
    await pressControl('Agora não');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Quero morrer');
    expect([...services.storage.values.values()].join()).not.toMatch(/morrer|"done"/);
  });

  it('keeps the text after a failed write', async () => {
    await renderApp({ route, setUp: failWrites });

    await submitCustomText('Descansando');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Descansando');
  });

  it('returns to the earlier mission on undo', async () => {
    await renderApp({ route });
    await pressControl('Média', 'radio');
    const mission = getShownMission();
    await submitCustomText('Descansando');
    await advanceTime(1000);

    await pressControl('Desfazer');

    expect(getShownMission()).toBe(mission);
  });

  it('keeps the text on undo', async () => {
    await renderApp({ route });
    await submitCustomText('Descansando');
    await advanceTime(1000);
    await pressControl('Desfazer');

    await pressControl('Já estou fazendo algo que conta');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Descansando');
  });
});

describe('the date', () => {
  it('offers a new mission and no warning after an open day', async () => {
    const { services } = await renderApp({ route });
    await pressControl('Trocar');
    const earlierMission = getShownMission();
    services.clock.setNow('2027-01-12T09:00:00-03:00');
    screen.unmount();
    await renderApp({ services });

    await pressControl(EMPTY_PROMPT);

    expect(getShownMission().id).not.toBe(earlierMission.id);
    expect(screen.queryByText(PENALTY_PATTERN)).toBeNull();
  });

  it('shows no warning on Home after an open day', async () => {
    const { services } = await renderApp({ route });
    await pressControl('Trocar');
    services.clock.setNow('2027-01-12T09:00:00-03:00');
    screen.unmount();

    await renderApp({ services });

    expect(screen.queryByText(PENALTY_PATTERN)).toBeNull();
  });

  it("marks yesterday's typed text as unsaved", async () => {
    const { services } = await renderApp({ route });
    await pressControl('Já estou fazendo algo que conta');
    await fillField(FIELD_LABEL, 'Descansando');
    await pressControl('Voltar');
    await resumeAt(services, '2027-01-12T09:00:00-03:00');

    await pressControl('Já estou fazendo algo que conta');

    expect(screen.getByText(/ainda não foram salvas/)).toBeOnTheScreen();
  });

  it('is the local one for a mission finished at 21:30 in São Paulo', async () => {
    const { repositories } = await renderApp({
      route,
      setUp: setClock('2027-01-31T21:30:00-03:00'),
    });

    await pressControl('Marcar como feita');

    expect(await repositories.dailyMissions.readAll()).toMatchObject([
      { date: '2027-01-31', status: 'done' },
    ]);
  });

  it('changes at midnight while the screen is open', async () => {
    await renderApp({ route, setUp: setClock('2027-01-11T23:59:00-03:00') });
    await pressControl('Marcar como feita');

    await advanceTime(60_000);
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Marcar como feita' })).toBeOnTheScreen();
  });

  it('changes between background at 23:59 and resume at 00:01', async () => {
    const { services } = await renderApp({ route, setUp: setClock('2027-01-11T23:59:00-03:00') });
    const earlierMission = getShownMission();

    await resumeAt(services, '2027-01-12T00:01:00-03:00');

    expect(getShownMission().id).not.toBe(earlierMission.id);
  });

  it('moves back a day and forward again without losing either record', async () => {
    const { services, repositories } = await renderApp({ route });
    await submitCustomText('Descansando');

    await resumeAt(services, '2027-01-10T10:00:00-03:00');
    await pressControl('Marcar como feita');
    await resumeAt(services, '2027-01-11T10:00:00-03:00');

    expect(screen.getByRole('heading', { name: 'Descansando' })).toBeOnTheScreen();
    expect(await repositories.dailyMissions.readAll()).toMatchObject([
      { date: '2027-01-11', status: 'done' },
      { date: '2027-01-10', status: 'done' },
    ]);
  });
});
