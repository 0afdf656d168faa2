import { cards } from '../../i18n/ptBR/cards';
import {
  CARD_MAX_FONT_SIZE,
  CARD_READABLE_FONT_SIZE,
  estimateTextWidth,
  layOutCardText,
} from './cardLayout';

/** The room above the answer buttons on a phone of 360 × 740. */
const COMMON_AREA = { width: 320, height: 410 };
const NARROW_AREA = { width: 280, height: 456 };

function getFontSize(text, area = NARROW_AREA) {
  return layOutCardText(text, area).fontSize;
}

describe('layOutCardText', () => {
  it.each(Object.values(cards.builtIn))('gives "$label" at least 40 points', ({ text }) => {
    expect(getFontSize(text, COMMON_AREA)).toBeGreaterThanOrEqual(40);
  });

  it.each(['otorrinolaringologista', 'ACOMPANHAMENTO', '(11)91234-5678'])(
    'fits %s on one line',
    (word) => {
      const { lines, fontSize } = layOutCardText(`Preciso de ${word}`, { width: 360, height: 456 });

      expect(lines).toEqual([`Preciso de ${word}`]);
      expect(fontSize * estimateTextWidth(word)).toBeLessThanOrEqual(360);
    },
  );

  it('keeps a long e-mail address large', () => {
    const text = 'Meu e-mail:\nmaria.fernanda.oliveira@example.com';

    expect(getFontSize(text)).toBeGreaterThanOrEqual(32);
  });

  it('wraps an e-mail address only before "@" when both parts fit', () => {
    expect(layOutCardText('ana.souza@example.com', NARROW_AREA).lines).toEqual([
      'ana.souza\u200B@example.com',
    ]);
  });

  it('stops growing at the maximum', () => {
    expect(getFontSize('Sim')).toBe(CARD_MAX_FONT_SIZE);
  });

  it('keeps the readable size for text that must scroll', () => {
    expect(getFontSize('Eu vou. '.repeat(25))).toBe(CARD_READABLE_FONT_SIZE);
  });

  it('keeps the readable size for a word that fits no line', () => {
    expect(getFontSize('m'.repeat(200))).toBe(CARD_READABLE_FONT_SIZE);
  });
});
