import { cards } from '../../i18n/ptBR/cards';
import {
  CARD_MAX_FONT_SIZE,
  CARD_MIN_FONT_SIZE,
  CARD_READABLE_FONT_SIZE,
  estimateTextWidth,
  getCardFontSize,
  splitSentences,
} from './cardLayout';

const SMALL_AREA = { width: 280, height: 456 };

function fitText(text) {
  return getCardFontSize(splitSentences(text), SMALL_AREA);
}

describe('splitSentences', () => {
  it('splits after a sentence and not after a title', () => {
    expect(splitSentences('Procuro a Dra. Ana hoje. Pode chamar?')).toEqual([
      'Procuro a Dra. Ana hoje.',
      'Pode chamar?',
    ]);
  });
});

describe('getCardFontSize on a screen 320 wide', () => {
  it.each(Object.values(cards.builtIn))('gives "$label" at least 40 points', ({ text }) => {
    expect(fitText(text)).toBeGreaterThanOrEqual(40);
  });

  it.each(['otorrinolaringologista', 'ACOMPANHAMENTO', '(11)91234-5678'])(
    'fits %s on one line',
    (word) => {
      expect(fitText(`Preciso de ${word}`) * estimateTextWidth(word)).toBeLessThanOrEqual(280);
    },
  );

  it('stops growing at the maximum', () => {
    expect(fitText('Sim')).toBe(CARD_MAX_FONT_SIZE);
  });

  it('keeps the readable size for text that must scroll', () => {
    expect(fitText('Eu vou. '.repeat(25))).toBe(CARD_READABLE_FONT_SIZE);
  });

  it('keeps the minimum size for a word that fits no line', () => {
    expect(fitText('m'.repeat(200))).toBe(CARD_MIN_FONT_SIZE);
  });
});
