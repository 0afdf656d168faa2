import { screen } from '@testing-library/react-native';

import { PHRASES, seedPhrases } from '../../../dev/seeds/seedPhrases';
import { pressControl, renderApp } from '../../../test/renderApp';
import { findSituation } from '../../content/bundledContent';

const SAVE = 'Guardar em Minhas frases';
const OPEN_SAVED = 'Guardada. Ver frases';
const route = { name: 'Phrases' };
const dentist = findSituation('health-002');
const situationRoute = {
  name: 'Situation',
  params: { situationId: dentist.id },
};

describe('saving a response', () => {
  it('adds it to the list with its situation', async () => {
    await renderApp({ route: situationRoute });

    await pressControl(dentist.options[0].text);
    await pressControl(SAVE);
    await pressControl(OPEN_SAVED);

    expect(
      screen.getByText('Se eu levantar a mão esquerda, você para um pouco?'),
    ).toBeOnTheScreen();
    expect(screen.getByText(dentist.text)).toBeOnTheScreen();
  });

  it('announces the save', async () => {
    const { services } = await renderApp({ route: situationRoute });
    await pressControl(dentist.options[0].text);

    await pressControl(SAVE);

    expect(services.accessibility.announcements.at(-1)).toBe('Guardada em Minhas frases.');
  });

  it('stores one record and stays on the situation on a double tap', async () => {
    const { repositories, user } = await renderApp({ route: situationRoute });
    await pressControl(dentist.options[1].text);

    await user.press(screen.getByRole('button', { name: SAVE }));
    await user.press(screen.getByRole('button', { name: /^Guarda.* frases$/ }));

    expect(screen.getByText(OPEN_SAVED)).toBeOnTheScreen();
    expect(await repositories.savedPhrases.readAll()).toMatchObject([
      { situationId: dentist.id, optionIndex: 1, customText: null, date: '2027-01-11' },
    ]);
  });

  it.each([
    [0, OPEN_SAVED],
    [1, SAVE],
  ])('shows for response %d "%s" when an earlier launch saved response 0', async (index, text) => {
    await renderApp({ route: situationRoute, setUp: seedPhrases(PHRASES.quoted) });

    await pressControl(dentist.options[index].text);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('keeps a stored rewrite that the screen had not read', async () => {
    const { repositories } = await renderApp({ route: situationRoute });
    const phrase = { ...PHRASES.quoted, customText: 'Preciso de pausas.' };
    await repositories.savedPhrases.saveRecord(phrase);

    await pressControl(dentist.options[0].text);
    await pressControl(SAVE);

    expect(await repositories.savedPhrases.readAll()).toEqual([phrase]);
  });

  it('says that it failed on a full disk', async () => {
    const { services } = await renderApp({ route: situationRoute });
    await pressControl(dentist.options[0].text);
    services.storage.isFull = true;

    await pressControl(SAVE);

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.queryByText(OPEN_SAVED)).toBeNull();
  });
});

describe('the list', () => {
  it('explains how to save a phrase when it is empty', async () => {
    await renderApp({ route });
    expect(screen.getByText('Nenhuma frase guardada')).toBeOnTheScreen();

    await pressControl('Escolher um tema');

    expect(screen.getByRole('radio', { name: 'Temas' })).toBeOnTheScreen();
  });

  it('puts the newest phrase first', async () => {
    const newest = { ...PHRASES.quoted, at: '2027-01-10T12:00:00.000Z' };
    await renderApp({ route, setUp: seedPhrases(newest, PHRASES.rewritten) });

    const rows = screen.getAllByRole('button', { name: /^(Saúde e consultas|Rua)\./ });

    expect(rows[0]).toHaveAccessibleName(/^Saúde e consultas/);
  });

  it.each([null, 'Pare com isso.'])(
    'hides a sensitive phrase with customText %s',
    async (customText) => {
      await renderApp({ route, setUp: seedPhrases({ ...PHRASES.sensitive, customText }) });

      expect(
        screen.getByRole('button', { name: /^Trabalho\..*Situação delicada/ }),
      ).toBeOnTheScreen();
      expect(screen.queryByText(/Pare com|comentários/)).toBeNull();
      expect(screen.queryByRole('button', { name: /Pare com|comentários/ })).toBeNull();
    },
  );

  it('shows on the next focus what a restore has merged', async () => {
    const { repositories } = await renderApp({ route, tab: 'Practice' });
    await pressControl('Voltar');
    await repositories.savedPhrases.mergeRecords([PHRASES.rewritten]);

    await pressControl(/^Minhas frases/);

    expect(screen.getByText(PHRASES.rewritten.customText)).toBeOnTheScreen();
  });

  it('does not look empty after a failed read, and retries', async () => {
    const { services } = await renderApp({
      route,
      async setUp(context) {
        await seedPhrases(PHRASES.rewritten)(context);
        context.services.storage.failingReadKeys = /savedPhrases/;
      },
    });
    expect(screen.queryByText('Nenhuma frase guardada')).toBeNull();
    services.storage.failingReadKeys = null;

    await pressControl('Tentar de novo');

    expect(screen.getByText(PHRASES.rewritten.customText)).toBeOnTheScreen();
  });
});
