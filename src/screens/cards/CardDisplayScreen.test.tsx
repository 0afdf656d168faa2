import { screen, userEvent, within } from '@testing-library/react-native';

import { failReads, failWrites } from '../../../dev/fakes/simulateFailures';
import { readExportedData } from '../../../test/exportAndRestore';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { designTokens } from '../../constants/designTokens';
import { cards } from '../../i18n/ptBR/cards';

const TEXT = 'Vou descer no próximo ponto.';
const FIELD = 'Sua resposta';
const WRITTEN_TEXT = 'Moro no centro.';
const PERSON = { name: 'Mari', phone: '+5511912345678', photoId: null };

function renderText(setUp?) {
  return renderApp({ route: { name: 'CardDisplay', params: { text: TEXT } }, setUp });
}

function renderCard(cardId, setUp?) {
  return renderApp({ route: { name: 'CardDisplay', params: { cardId } }, setUp });
}

function getAnswerPanel() {
  return within(screen.getByTestId('answer-panel'));
}

async function showWrittenAnswer(text = WRITTEN_TEXT) {
  await pressControl('Escrever');
  await fillField(FIELD, text);
  await pressControl('Mostrar');
}

function savePerson({ repositories }) {
  return repositories.favoritePerson.updateValue(() => PERSON);
}

describe('the display', () => {
  it.each(Object.keys(cards.builtIn))('has the four answer controls on card %s', async (cardId) => {
    await renderCard(cardId);

    expect(screen.getAllByRole('button', { name: /^(Sim|Não|Não sei|Escrever)$/ })).toHaveLength(4);
  });

  it('is dark in the light scheme', async () => {
    await renderText(({ repositories }) =>
      repositories.settings.writeFields({ colorScheme: 'light' }),
    );

    expect(screen.getByText(TEXT)).toHaveStyle({ color: designTokens.dark.text });
  });

  it('keeps the screen awake while the user writes', async () => {
    const { services } = await renderText();

    await pressControl('Escrever');

    expect(services.keepAwake.activeTags.size).toBe(1);
  });

  it('lets the screen sleep once it is closed', async () => {
    const { services } = await renderText();

    await pressControl('Voltar');

    expect(services.keepAwake.activeTags.size).toBe(0);
  });

  it('keeps the text turned for the next answer', async () => {
    await renderText();

    await pressControl('Virar o texto');
    await pressControl('Sim');

    expect(screen.getByTestId('turnable-view')).toHaveStyle({ transform: [{ rotate: '180deg' }] });
  });

  it('speaks nothing without a tap on its speech link', async () => {
    const { services } = await renderText();

    await pressControl('Sim');

    expect(services.speech.utterances).toEqual([]);
  });

  it('speaks the card', async () => {
    const { services } = await renderText();

    await pressControl('Falar em voz alta');

    expect(services.speech.utterances).toMatchObject([{ text: TEXT }]);
  });

  it('speaks the answer on show instead of the card', async () => {
    const { services } = await renderText();
    await pressControl('Não sei');

    await pressControl('Falar em voz alta');

    expect(services.speech.utterances).toMatchObject([{ text: 'Não sei' }]);
  });
});

describe('an answer', () => {
  it.each(['Sim', 'Não', 'Não sei'])('shows "%s" larger than 72 points', async (answer) => {
    await renderText();

    await pressControl(answer);

    expect(getAnswerPanel().getByText(answer).props.style.at(-1).fontSize).toBeGreaterThan(72);
  });

  it('shows that it was repeated', async () => {
    await renderText();
    await pressControl('Sim');

    await pressControl('Sim');

    expect(getAnswerPanel().getByText('Minha resposta, de novo (2ª vez)')).toBeOnTheScreen();
  });

  it('is not a repeat after a different answer', async () => {
    await renderText();
    await pressControl('Sim');
    await pressControl('Não');

    await pressControl('Sim');

    expect(getAnswerPanel().getByText('Minha resposta')).toBeOnTheScreen();
  });

  it.each(['Voltar', /^Voltar ao cartão/])('returns to the card on %s', async (control) => {
    await renderText();
    await pressControl('Sim');

    await pressControl(control);

    expect(screen.queryByTestId('answer-panel')).not.toBeOnTheScreen();
    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });
});

describe('a written answer', () => {
  it('is shown and not stored', async () => {
    const { repositories } = await renderText();

    await showWrittenAnswer();

    expect(getAnswerPanel().getByText(WRITTEN_TEXT)).toBeOnTheScreen();
    expect(JSON.stringify(await readExportedData(repositories))).not.toContain(WRITTEN_TEXT);
  });

  it('is cleared in one tap', async () => {
    await renderText();
    await showWrittenAnswer();

    await pressControl('Limpar');

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
  });

  it('does not open Crisis when it is shown or saved', async () => {
    await renderText();
    await showWrittenAnswer('Quero me matar.');

    await pressControl('Salvar como cartão');

    expect(getAnswerPanel().getByText('Quero me matar.')).toBeOnTheScreen();
  });

  it('is stored once when it is saved twice', async () => {
    const { repositories } = await renderText();
    await showWrittenAnswer();
    await pressControl('Salvar como cartão');
    await showWrittenAnswer();

    await pressControl('Salvar como cartão');

    expect(await repositories.communicationCards.readAll()).toMatchObject([{ text: WRITTEN_TEXT }]);
  });

  it('stays on show when its save fails', async () => {
    await renderText(failWrites);
    await showWrittenAnswer();

    await pressControl('Salvar como cartão');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(getAnswerPanel().getByText(WRITTEN_TEXT)).toBeOnTheScreen();
  });

  it('is not saved when it is longer than a card', async () => {
    await renderText();
    await showWrittenAnswer('a '.repeat(150));

    await pressControl('Salvar como cartão');

    expect(screen.getByText(/Não foi salvo.*200 caracteres/)).toBeOnTheScreen();
  });

  it.each([
    ['blank', ' ', /Este campo está vazio/],
    ['too long', 'a'.repeat(1001), /O limite é de 1000 caracteres/],
  ])('is refused when it is %s', async (_description, text, expectedMessage) => {
    await renderText();

    await showWrittenAnswer(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  describe('after its card was closed', () => {
    beforeEach(async () => {
      await renderApp({ route: { name: 'Cards' } });
      await pressControl('Escreva');
      await showWrittenAnswer();
      await pressControl('Voltar');
      await pressControl('Voltar');
    });

    it('returns on the same card, marked as unsaved', async () => {
      await pressControl('Escreva');
      await pressControl('Escrever');

      expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(WRITTEN_TEXT);
      expect(screen.getByRole('button', { name: /^Descartar/ })).toBeOnTheScreen();
    });

    it('is absent from another card', async () => {
      await pressControl('Espere');
      await pressControl('Escrever');

      expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
    });
  });
});

describe('the pain card', () => {
  it('states the regions from the head down, and the level', async () => {
    await renderCard('pain');
    for (const region of ['Pé', 'Cabeça', 'Costas']) await pressControl(region, 'checkbox');
    await pressControl('Muito forte', 'radio');

    await pressControl('Ampliar');

    expect(
      screen.getByText('Estou com dor na cabeça, nas costas e no pé. A dor é muito forte.'),
    ).toBeOnTheScreen();
  });

  it('selects a region that is tapped on the outline', async () => {
    await renderCard('pain');

    await userEvent.press(screen.getByTestId('body-belly', { includeHiddenElements: true }));

    expect(screen.getByRole('checkbox', { name: 'Barriga' })).toBeChecked();
  });

  it('omits a region that is tapped twice', async () => {
    const { services } = await renderCard('pain');
    for (const region of ['Peito', 'Mão', 'Peito']) await pressControl(region, 'checkbox');

    await pressControl('Falar em voz alta');

    expect(services.speech.utterances).toMatchObject([{ text: 'Estou com dor na mão.' }]);
  });

  it.each(['Sim', 'Ampliar'])('keeps its regions on Back from "%s"', async (control) => {
    await renderCard('pain');
    await pressControl('Peito', 'checkbox');
    await pressControl(control);

    await pressControl('Voltar');

    expect(screen.getByRole('checkbox', { name: 'Peito' })).toBeChecked();
  });
});

describe('the call card', () => {
  async function typeContact(phone, chooserControl = 'Escolher a pessoa') {
    await pressControl(chooserControl);
    await fillField('Nome', ' Rafa ');
    await fillField('Telefone com DDD', phone);
    await pressControl('Mostrar o cartão');
  }

  it('names the favourite person at once', async () => {
    await renderCard('callPerson', savePerson);

    expect(screen.getByText('Por favor, ligue para Mari. (11) 91234-5678')).toBeOnTheScreen();
  });

  it('speaks the number digit by digit', async () => {
    const { services } = await renderCard('callPerson', savePerson);

    await pressControl('Falar em voz alta');

    expect(services.speech.getActiveText()).toContain('1, 1, 9, 1, 2, 3, 4, 5, 6, 7, 8');
  });

  it('opens the dialler with the number', async () => {
    const { services } = await renderCard('callPerson', savePerson);
    const openCall = jest.spyOn(services.dialer, 'openCall');

    await pressControl('Ligar daqui');

    expect(openCall).toHaveBeenCalledWith(PERSON.phone);
  });

  it('shows a typed person when storage cannot be read', async () => {
    await renderCard('callPerson', failReads(/favoritePerson|safetyPlan/));

    await typeContact('+55 81 8832-0000');

    expect(screen.getByText('Por favor, ligue para Rafa. (81) 98832-0000')).toBeOnTheScreen();
  });

  it('returns to the favourite person after a typed one', async () => {
    await renderCard('callPerson', savePerson);
    await typeContact('(21) 98765-4321', 'Outra pessoa');
    await pressControl('Outra pessoa');

    await pressControl(/^Mari/);

    expect(screen.getByText(/ligue para Mari/)).toBeOnTheScreen();
  });

  it('names the problem of a typed number', async () => {
    await renderCard('callPerson');

    await typeContact('91234-5678');

    expect(screen.getByText(/Falta o DDD/)).toBeOnTheScreen();
  });
});
