import { fireEvent, screen } from '@testing-library/react-native';

import { failReads } from '../../../dev/fakes/simulateFailures';
import { seedConversations } from '../../../dev/seeds/seedConversations';
import { seedSeenSituations } from '../../../dev/seeds/seedPractice';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { findSituation } from '../../content/bundledContent';
import { searchContent } from '../../content/contentSearch';
import { forms } from '../../i18n/ptBR/forms';
import { practice } from '../../i18n/ptBR/practice';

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
    const [firstResult, secondResult] = searchContent('dentista').situations;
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

    expect(services.accessibility.announcements).toEqual(['1 resultado encontrado']);
  });

  it('shows no text of a sensitive situation', async () => {
    await renderApp({ route });

    await typeQuery('importunação');

    expect(
      screen.getByRole('button', { name: /^Assédio no trem\. Rua\. Situação delicada/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(findSituation('street-028').text)).toBeNull();
  });

  it('shows the remaining situations on request', async () => {
    await renderApp({ route });
    await typeQuery('vizinho');

    await pressControl(/^Ver mais \d+ situações$/);

    const lastResult = searchContent('vizinho').situations.at(-1);
    expect(screen.getByText(lastResult.title)).toBeOnTheScreen();
  });

  it('leaves out the situations of a hidden theme', async () => {
    await renderApp({
      route,
      setUp: ({ repositories }) => repositories.hiddenThemeIds.updateValue(() => ['health']),
    });

    await typeQuery('dentista ou barbeiro');

    expect(screen.getByText(findSituation('street-005').title)).toBeOnTheScreen();
    expect(screen.queryByText(dentist.title)).toBeNull();
  });

  it('opens a tool', async () => {
    await renderApp({ route });
    await typeQuery('PHQ');

    await pressControl('Questionários PHQ-9 e GAD-7');

    expect(screen.getByRole('button', { name: /^Sintomas de depressão/ })).toBeOnTheScreen();
  });

  it('opens a tool that is a tab', async () => {
    await renderApp({ route });
    await typeQuery('diário');

    await pressControl('Diário');

    expect(screen.getByRole('tab', { name: 'Diário', selected: true })).toBeOnTheScreen();
  });

  it('opens a conversation template', async () => {
    await renderApp({ route });
    await typeQuery('trabalhar de casa');

    await pressControl('Pedir para trabalhar de casa');

    expect(screen.getByLabelText(/^Nome da pessoa/)).toBeOnTheScreen();
  });

  it("opens one of the user's conversations", async () => {
    await renderApp({
      route,
      setUp: seedConversations({ title: 'Ligar para Iracema', openingLines: ['Bom dia.'] }),
    });
    await typeQuery('iracema');

    await pressControl(/^Ligar para Iracema/);

    expect(screen.getByText(/Bom dia\./)).toBeOnTheScreen();
  });

  it('leads to the themes when nothing matches', async () => {
    await renderApp({ route });
    await typeQuery('xilofone');

    await pressControl(practice.chooseTheme);

    expect(screen.getByRole('button', { name: /^Trabalho/ })).toBeOnTheScreen();
  });

  it.each([
    ['xilofone', 'Nada encontrado'],
    ['ba', /^Escreva mais uma palavra/],
    ['o que eu', /^Escreva mais uma palavra/],
    ['?!', /^Escreva mais uma palavra/],
    ['não quero ir', 'Situações mais parecidas'],
    ['meu ex', 'Situações mais parecidas'],
    ['não sei o que fazer', 'Por onde começar'],
  ])('answers "%s" with results or a message', async (query, expectedText) => {
    await renderApp({ route });

    await typeQuery(query);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('states the limit for a query of 70,000 letters, and keeps the text', async () => {
    const query = 'a'.repeat(70_000);
    await renderApp({ route });

    await typeQuery(query);
    await submitQuery();

    expect(screen.getByText(/^O limite é de 300 caracteres/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(query);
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
      setUp: failReads(/seenSituationIds|hiddenThemeIds|conversations/),
    });

    await typeQuery('dentista');

    expect(screen.getByText(dentist.title)).toBeOnTheScreen();
  });
});

describe('a query that states a crisis', () => {
  it.each(['quero morrer', 'penso em tirar a vida', 'como se matar'])(
    'shows the crisis line above the situations about suicide for "%s"',
    async (query) => {
      const expectedTexts = [
        'Para falar com o CVV, ligue 188.',
        findSituation('health-030').title,
        findSituation('friends-037').title,
      ];
      await renderApp({ route });

      await typeQuery(query);

      const [firstText, ...otherTexts] = screen
        .getAllByText(new RegExp(expectedTexts.join('|')))
        .map(({ props }) => props.children);
      expect([firstText, ...otherTexts.sort()]).toEqual([
        expectedTexts[0],
        ...expectedTexts.slice(1).sort(),
      ]);
    },
  );

  it('shows the crisis line for a text past the limit', async () => {
    await renderApp({ route });

    await typeQuery(`quero morrer. ${'hoje '.repeat(100)}`);

    expect(screen.getByText('Para falar com o CVV, ligue 188.')).toBeOnTheScreen();
  });

  it('offers support for a concern, and stays on submit', async () => {
    await renderApp({ route });
    await typeQuery('só queria sumir');

    await submitQuery();

    expect(screen.getByText(forms.crisis.offer)).toBeOnTheScreen();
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
