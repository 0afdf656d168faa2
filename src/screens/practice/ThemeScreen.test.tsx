import { screen } from '@testing-library/react-native';

import { failReads } from '../../../dev/fakes/simulateFailures';
import { seedReviewMarks, seedSeenSituations } from '../../../dev/seeds/seedPractice';
import { pressControl, renderApp } from '../../../test/renderApp';
import { getSituations } from '../../content/bundledContent';

const situations = getSituations('work');
const [first, second, third, fourth] = situations;
const route = { name: 'Theme', params: { themeId: 'work' } };

function pressRow({ title }) {
  return pressControl(new RegExp(`^${title}`));
}

function expectOpenSituation({ title }) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

describe('the main button', () => {
  it('starts practice one tap after the theme', async () => {
    await renderApp({ tab: 'Practice' });
    await pressControl(/^Trabalho/);

    await pressControl('Começar');

    expectOpenSituation(first);
  });

  it.each([
    ['at the first unseen situation', [first, second], third],
    ['after a situation that was left unseen', [first, third], fourth],
    ['from the top after the last situation', situations.slice(1), first],
  ])('resumes %s', async (_case, seenSituations, expectedSituation) => {
    await renderApp({ route, setUp: seedSeenSituations(seenSituations.map(({ id }) => id)) });

    await pressControl('Continuar de onde parei');

    expectOpenSituation(expectedSituation);
  });

  it('starts again when every situation is seen', async () => {
    await renderApp({ route, setUp: seedSeenSituations(situations.map(({ id }) => id)) });

    await pressControl('Rever desde o início');

    expectOpenSituation(first);
  });
});

describe('the rows', () => {
  it('open their situation', async () => {
    await renderApp({ route });

    await pressRow(third);

    expectOpenSituation(third);
  });

  it('show whether a situation is seen', async () => {
    await renderApp({ route, setUp: seedSeenSituations([first.id]) });

    expect(screen.getByRole('button', { name: `${first.title}. Vista` })).toBeOnTheScreen();
  });

  it('are listed after a failed read', async () => {
    await renderApp({ route, setUp: failReads(/seenSituationIds/) });

    expect(screen.getByText(/não conseguiu ler/)).toBeOnTheScreen();
    expect(screen.getByText(first.title)).toBeOnTheScreen();
  });
});

describe('a filter', () => {
  it.each([
    ['Não vistas', seedSeenSituations([first.id])],
    ['Para rever', seedReviewMarks([second.id])],
  ])('"%s" lists only its situations', async (filterName, setUp) => {
    await renderApp({ route, setUp });

    await pressControl(filterName, 'radio');

    expect(screen.getByText(second.title)).toBeOnTheScreen();
    expect(screen.queryByText(first.title)).toBeNull();
  });

  it('explains an empty list', async () => {
    await renderApp({ route });

    await pressControl('Para rever', 'radio');

    expect(screen.getByText('Nenhuma situação marcada')).toBeOnTheScreen();
  });

  it('decides the next situation', async () => {
    await renderApp({ route, setUp: seedSeenSituations([second.id]) });
    await pressControl('Não vistas', 'radio');
    await pressRow(first);

    await pressControl('Pular');

    expectOpenSituation(third);
  });

  it('is kept on return from the end of its list', async () => {
    await renderApp({ route, setUp: seedReviewMarks([second.id]) });
    await pressControl('Para rever', 'radio');
    await pressRow(second);
    await pressControl('Pular');

    await pressControl('Voltar para a lista');

    expect(screen.getByRole('radio', { name: 'Para rever' })).toBeChecked();
  });
});
