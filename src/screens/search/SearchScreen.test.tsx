import { fireEvent, screen } from '@testing-library/react-native';

import { failReads } from '../../../dev/fakes/simulateFailures';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { isSensitive } from '../../domain/practice/practice';
import { translate } from '../../i18n/translate';
import { findSituation } from '../../content/bundledContent';
import { getTopicSituations } from '../../content/situationSearch';
import { TOPIC_TAGS } from '../../schemas/content';

const FIELD = 'Buscar uma situação';
const route = { name: 'Search' };
const dentist = findSituation('health-002');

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
    await pressControl(/^Saúde e consultas\. Você está na cadeira do dentista/);

    expect(screen.getByRole('button', { name: dentist.options[0].text })).toBeOnTheScreen();
  });

  it('keeps the results on return from a situation', async () => {
    await renderApp({ route });
    await typeQuery('dentista');

    await pressControl(/cadeira do dentista/);
    await pressControl('Voltar');

    expect(screen.getByText(dentist.text)).toBeOnTheScreen();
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

    expect(screen.getByRole('button', { name: /^Rua\. Situação delicada/ })).toBeOnTheScreen();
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
    expect(screen.queryByText(dentist.text)).toBeNull();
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

    expect(screen.getByText(dentist.text)).toBeOnTheScreen();
  });
});

describe('a query that states a crisis', () => {
  it('shows the crisis line instead of results', async () => {
    await renderApp({ route });

    await typeQuery('dentista, quero morrer');

    expect(screen.getByText('Para falar com o CVV, ligue 188.')).toBeOnTheScreen();
    expect(screen.queryByText(dentist.text)).toBeNull();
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

    expect(screen.getByText(dentist.text)).toBeOnTheScreen();
  });
});

describe('a topic', () => {
  it.each(TOPIC_TAGS)('%s opens with its explanation and its situations', async (tag) => {
    await renderApp({ tab: 'Practice' });
    const situation = getTopicSituations(tag).find((item) => !isSensitive(item));

    await pressControl(new RegExp(`^${translate(`practice.topics.${tag}`)}\\. Quando`));

    expect(screen.getByText(translate(`search.topics.explanations.${tag}`))).toBeOnTheScreen();
    expect(screen.getByText(situation.text)).toBeOnTheScreen();
  });
});
