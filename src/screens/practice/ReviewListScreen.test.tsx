import { screen } from '@testing-library/react-native';

import { failReads, failWrites } from '../../../dev/fakes/simulateFailures';
import { seedReviewMarks } from '../../../dev/seeds/seedPractice';
import { pressControl, renderApp } from '../../../test/renderApp';
import { findSituation } from '../../content/bundledContent';

const MARK = 'Marcar para rever';
const EMPTY_TITLE = 'Nenhuma situação marcada';
const deadline = findSituation('work-001');
const dentist = findSituation('health-002');
const route = { name: 'ReviewList' };
const situationRoute = { name: 'Situation', params: { situationId: dentist.id } };

describe('marking a situation', () => {
  it('keeps it in the list after a restart', async () => {
    const { services } = await renderApp({ route: situationRoute });
    await pressControl(MARK);
    screen.unmount();
    await renderApp({ services, tab: 'Practice' });

    await pressControl('Para rever');

    expect(
      screen.getByRole('button', { name: `${dentist.title}. Saúde e consultas. Para rever` }),
    ).toBeOnTheScreen();
  });

  it('is undone by the same link', async () => {
    const { repositories } = await renderApp({
      route: situationRoute,
      setUp: seedReviewMarks([deadline.id, dentist.id]),
    });

    await pressControl('Tirar de Para rever');

    expect(screen.getByRole('button', { name: MARK })).toBeOnTheScreen();
    expect(await repositories.reviewMarks.readAll()).toMatchObject([{ id: deadline.id }]);
  });

  it('leaves it unmarked and shows the error on a full disk', async () => {
    await renderApp({ route: situationRoute, setUp: failWrites });

    await pressControl(MARK);

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: MARK })).toBeOnTheScreen();
  });
});

describe('the review list', () => {
  it('is followed across themes, without the ids of a later release', async () => {
    await renderApp({ route, setUp: seedReviewMarks([dentist.id, 'work-999', deadline.id]) });
    await pressControl('Começar');

    await pressControl('Pular');

    expect(screen.getByRole('heading', { name: deadline.title })).toBeOnTheScreen();
  });

  it('continues after a situation that was just unmarked', async () => {
    await renderApp({ route, setUp: seedReviewMarks([dentist.id, deadline.id]) });
    await pressControl('Começar');
    await pressControl('Tirar de Para rever');

    await pressControl('Próxima situação');

    expect(screen.getByRole('heading', { name: deadline.title })).toBeOnTheScreen();
  });

  it('explains how to mark a situation when it is empty', async () => {
    await renderApp({ route });

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  it('does not look empty after a failed read', async () => {
    await renderApp({
      route,
      async setUp(context) {
        await seedReviewMarks([dentist.id])(context);
        failReads(/reviewMarks/)(context);
      },
    });

    expect(screen.getByText(/não conseguiu ler/)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
  });
});
