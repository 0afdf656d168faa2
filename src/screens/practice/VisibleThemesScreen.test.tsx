import { screen } from '@testing-library/react-native';

import { prepareApp } from '../../../dev/prepareApp';
import { seedReviewMarks } from '../../../dev/seeds/seedPractice';
import { exportAndRestore } from '../../../test/exportAndRestore';
import { pressControl, renderApp } from '../../../test/renderApp';
import { getSituations, getTopicSituations } from '../../content/bundledContent';
import { THEME_IDS } from '../../schemas/content';

const hideThemes =
  (themeIds) =>
  ({ repositories }) =>
    repositories.hiddenThemeIds.updateValue(() => themeIds);

async function switchDatingTheme() {
  await pressControl('Escolher os temas visíveis');
  await pressControl('Namoro e afeto', 'switch');
  await pressControl('Voltar');
}

it('hides a theme from Praticar', async () => {
  await renderApp({ tab: 'Practice' });

  await switchDatingTheme();

  expect(screen.queryByRole('button', { name: /Namoro e afeto/ })).toBeNull();
  expect(screen.getByRole('button', { name: /Trabalho/ })).toBeOnTheScreen();
});

it('shows a hidden theme again', async () => {
  await renderApp({ tab: 'Practice', setUp: hideThemes(['dating']) });

  await switchDatingTheme();

  expect(screen.getByRole('button', { name: /Namoro e afeto/ })).toBeOnTheScreen();
});

it('states that every theme is hidden', async () => {
  await renderApp({ tab: 'Practice', setUp: hideThemes([...THEME_IDS]) });

  expect(screen.getByText('Todos os temas estão ocultos.')).toBeOnTheScreen();
});

it('omits the situations of a hidden theme from a topic', async () => {
  const situations = getTopicSituations('rumination');
  const [hidden] = situations;
  const visible = situations.find(({ themeId }) => themeId !== hidden.themeId);

  await renderApp({
    route: { name: 'Topic', params: { tag: 'rumination' } },
    setUp: hideThemes([hidden.themeId]),
  });

  expect(screen.queryByText(hidden.title)).toBeNull();
  expect(screen.getByText(visible.title)).toBeOnTheScreen();
});

it('offers no filter in a topic whose situations are all hidden', async () => {
  await renderApp({
    route: { name: 'Topic', params: { tag: 'rumination' } },
    setUp: hideThemes([...THEME_IDS]),
  });

  expect(screen.getByText(/são de temas ocultos/)).toBeOnTheScreen();
  expect(screen.queryByText('Não vistas')).toBeNull();
});

it('omits a hidden theme from the review list and keeps its mark', async () => {
  const [situation] = getSituations('dating');

  const { repositories } = await renderApp({
    route: { name: 'ReviewList' },
    setUp: (context) =>
      Promise.all([hideThemes(['dating'])(context), seedReviewMarks([situation.id])(context)]),
  });

  expect(screen.queryByText(situation.title)).toBeNull();
  expect(screen.getByText(/são de temas ocultos/)).toBeOnTheScreen();
  expect(await repositories.reviewMarks.readAll()).toHaveLength(1);
});

it('keeps the hidden themes through export and restore', async () => {
  const { repositories } = await prepareApp({ setUp: hideThemes(['dating']) });

  const restored = await exportAndRestore(repositories);

  expect(await restored.hiddenThemeIds.readValue()).toEqual(['dating']);
});
