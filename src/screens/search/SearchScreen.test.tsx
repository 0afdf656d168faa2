import { fireEvent, screen } from '@testing-library/react-native';

import { failReads } from '../../../dev/fakes/simulateFailures';
import { seedSeenSituations } from '../../../dev/seeds/seedPractice';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { findSituation } from '../../content/bundledContent';
import { searchSituations } from '../../content/situationSearch';

const FIELD = 'Buscar uma situação';
const route = { name: 'Search' };
const dentist = findSituation('health-002');
const dentistRowName = `${dentist.title}. Saúde e consultas. Não vista`;

async function typeQuery(query) {
  await fillField(FIELD, query);
  await advanceTime(1000);
}

async function submitQuery() {
  fireEvent(screen.getByLabelText(FIELD), 'submitEditing');
  await advanceTime();
}

describe('search', () => {
  it('opens from Praticar and leads to a situation', async () => {
    await renderApp({ tab: 'Practice' });

    await pressControl(FIELD);
    await typeQuery('tenho dentista amanhã');
    await pressControl(dentistRowName);

    expect(screen.getByRole('button', { name: dentist.options[0].text })).toBeOnTheScreen();
  });

  it('keeps the results on return from a situation', async () => {
    await renderApp({ route });
    await typeQuery('dentista');

    await pressControl(dentistRowName);
    await pressControl('Voltar');

    expect(screen.getByText(dentist.title)).toBeOnTheScreen();
  });

  it('follows the order of the results on "Pular"', async () => {
    await renderApp({ route });
    await typeQuery('dentista');
    const [firstResult, secondResult] = searchSituations('dentista');
    await pressControl(new RegExp(`^${firstResult.title}`));

    await pressControl('Pular');

    expect(screen.getByRole('heading', { name: secondResult.title })).toBeOnTheScreen();
  });

  it('filters the results', async () => {
    await renderApp({ route, setUp: seedSeenSituations([dentist.id]) });
    await typeQuery('dentista');

    await pressControl('Não vistas', 'radio');

    expect(screen.queryByText(dentist.title)).toBeNull();
  });

  it('announces the result count once typing pauses', async () => {
    const { services } = await renderApp({ route });
    await advanceTime(1000);

    await fillField(FIELD, 'resso');
    await typeQuery('ressonância');

    expect(services.accessibility.announcements).toEqual(['1 situação encontrada']);
  });

  it('shows no text of a sensitive situation', async () => {
    await renderApp({ route });

    await typeQuery('importunação');

    expect(
      screen.getByRole('button', { name: /^Assédio no trem\. Rua\. Situação delicada/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(findSituation('street-028').text)).toBeNull();
  });

  it('suggests themes when nothing matches', async () => {
    await renderApp({ route });

    await typeQuery('xilofone');

    expect(screen.getByText('Nenhuma situação encontrada')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Trabalho/ })).toBeOnTheScreen();
  });

  it.each(['ba', 'o que eu faço'])('keeps the hint and the topics for "%s"', async (query) => {
    await renderApp({ route });

    await typeQuery(query);

    expect(screen.getByRole('heading', { name: 'Assuntos' })).toBeOnTheScreen();
  });

  it('clears the query', async () => {
    await renderApp({ route });
    await typeQuery('dentista');

    await pressControl('Apagar a busca');

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
    expect(screen.queryByText(dentist.title)).toBeNull();
  });

  it('keeps no query in storage or as a draft', async () => {
    const { services } = await renderApp({ tab: 'Practice' });
    const storedValues = new Map(services.storage.values);
    await pressControl(FIELD);
    await typeQuery('dentista');
    await submitQuery();

    await pressControl('Voltar');
    await pressControl(FIELD);

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
    expect(services.storage.values).toEqual(storedValues);
  });

  it('works when storage cannot be read', async () => {
    await renderApp({
      route,
      setUp: failReads(/seenSituationIds/),
    });

    await typeQuery('dentista');

    expect(screen.getByText(dentist.title)).toBeOnTheScreen();
  });
});

describe('a query that states a crisis', () => {
  it('shows the crisis line instead of results', async () => {
    await renderApp({ route });

    await typeQuery('dentista, quero morrer');

    expect(screen.getByText('Para falar com o CVV, ligue 188.')).toBeOnTheScreen();
    expect(screen.queryByText(dentist.title)).toBeNull();
  });

  it.each([
    ['submit', submitQuery],
    ['its button', () => pressControl('Ver como falar com o CVV')],
  ])('opens Crisis on %s', async (_trigger, openCrisis) => {
    await renderApp({ route });
    await typeQuery('quero morrer');

    await openCrisis();

    expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
  });

  it('is not a figure of speech', async () => {
    await renderApp({ route });
    await typeQuery('vou morrer de vergonha no dentista');

    await submitQuery();

    expect(screen.getByText(dentist.title)).toBeOnTheScreen();
  });
});
