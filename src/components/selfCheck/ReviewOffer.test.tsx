import { screen } from '@testing-library/react-native';

import { failWrites } from '../../../dev/fakes/simulateFailures';
import { seedReviewMarks } from '../../../dev/seeds/seedPractice';
import { pressControl, renderApp } from '../../../test/renderApp';
import { findSituation } from '../../content/bundledContent';
import { THEME_IDS } from '../../schemas/content';

const MARK = 'Marcar para rever';
const situationIds = THEME_IDS.map((themeId) => `${themeId}-001`);
const DIFFICULT_ANSWERS = [0, 2, 1, 0, 0, 0, 0, 0, 0, 0, 0];

function renderResult(answers, setUp) {
  const result = { seed: '2ABCDEFG', situationIds, answers, topThemes: THEME_IDS.slice(0, 3) };
  return renderApp({ route: { name: 'SelfCheckResult', params: { result } }, setUp });
}

it('lists only the hard and unsure situations', async () => {
  await renderResult(DIFFICULT_ANSWERS);

  const rows = screen.getAllByRole('button', { name: /Não vista$/ });

  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    `${findSituation('friends-001').title}. Seria difícil. Não vista`,
    `${findSituation('work-001').title}. Eu teria dúvida. Não vista`,
  ]);
});

it('marks them in one tap, without a duplicate of an earlier mark', async () => {
  const { repositories } = await renderResult(DIFFICULT_ANSWERS, seedReviewMarks(['work-001']));

  await pressControl(MARK);

  expect(screen.getByText('Elas estão na sua lista.')).toBeOnTheScreen();
  expect(await repositories.reviewMarks.readAll()).toMatchObject([
    { id: 'work-001' },
    { id: 'friends-001' },
  ]);
});

it('keeps the offer and shows the error on a full disk', async () => {
  await renderResult(DIFFICULT_ANSWERS, failWrites);

  await pressControl(MARK);

  expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: MARK })).toBeOnTheScreen();
});

it('is absent when no situation was hard or unsure', async () => {
  await renderResult(situationIds.map(() => 0));

  expect(screen.queryByText('Situações para rever')).toBeNull();
});
