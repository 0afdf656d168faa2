import { screen } from '@testing-library/react-native';

import { createResult } from '../../../dev/seeds/sampleDiary';
import { pressControl, renderApp } from '../../../test/renderApp';
import { getTimestamp } from '../../domain/common/localTime';

const OFFER = /Outras pessoas usam este celular/;

function createResultRoute(type, answers) {
  return { name: 'ScreenerResult', params: { screener: createResult(0, type, answers) } };
}

const route = createResultRoute('GAD7', '1111111');

function seedNote(note) {
  return ({ services, repositories }) =>
    repositories.moodEntries.saveRecord({
      ...getTimestamp(services.clock.getNow()),
      id: 'note',
      note,
    });
}

it('leads from a questionnaire result to the lock', async () => {
  await renderApp({ route });

  await pressControl('Ver o bloqueio');

  expect(screen.getByRole('button', { name: 'Criar PIN' })).toBeOnTheScreen();
});

it('does not appear a second time', async () => {
  const { services } = await renderApp({ route });
  screen.unmount();

  await renderApp({ services, route });

  expect(screen.queryByText(OFFER)).toBeNull();
});

it('is not spent on a result with crisis guidance', async () => {
  const { repositories } = await renderApp({ route: createResultRoute('PHQ9', '000000001') });

  expect(screen.queryByText(OFFER)).toBeNull();
  expect(await repositories.lockOffered.hasValue()).toBe(false);
});

it('appears in Diário below a note', async () => {
  await renderApp({ tab: 'Diary', setUp: seedNote('Reunião longa hoje.') });

  expect(screen.getByText(OFFER)).toBeOnTheScreen();
});

it('does not appear below a note with a sign of crisis', async () => {
  await renderApp({ tab: 'Diary', setUp: seedNote('Eu quero me matar.') });

  expect(screen.queryByText(OFFER)).toBeNull();
});
