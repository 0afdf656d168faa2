import { cleanText } from '../common/text';

export const CARD_LINE_HEIGHT_RATIO = 1.2;
export const CARD_MAX_FONT_SIZE = 88;
export const CARD_READABLE_FONT_SIZE = 24;
/** Only a word that is wider than the screen at this size is broken. */
export const CARD_MIN_FONT_SIZE = 14;

/** Upper bounds of the advance widths of Inter Bold, in em. The first match applies. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[ ijlíIÍ]/, 0.29],
  [/[frt.,:;!'()]/, 0.42],
  [/[mw]/, 0.92],
  [/[MW@%]/, 1.05],
  [/[a-zà-åç-öø-ÿ?]/, 0.64],
  [/[!-~À-ÅÇ-Ý]/, 0.79],
];
/** Covers emoji and the scripts that a fallback font draws. */
const FALLBACK_WIDTH = 1.4;

interface CardArea {
  width: number;
  height: number;
}

/** Returns the sentences of `text`. A capitalised abbreviation, as in "Dra. Ana", ends none. */
export function splitSentences(text: string): string[] {
  return cleanText(text)
    .replace(/( [\p{Ll}\d]+[.?!]) (?=\p{Lu})/gu, '$1\n')
    .split('\n');
}

/** Returns an upper bound of the width of `text`, in em. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce(
    (width, character) =>
      width +
      (CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH),
    0,
  );
}

function countLines(wordWidths: readonly number[], lineWidth: number): number {
  const spaceWidth = estimateTextWidth(' ');
  let lineCount = 0;
  let usedWidth = Infinity;
  for (const wordWidth of wordWidths) {
    usedWidth += spaceWidth + wordWidth;
    if (usedWidth > lineWidth) {
      lineCount += 1;
      usedWidth = wordWidth;
    }
  }
  return lineCount;
}

/**
 * Returns the largest font size at which `sentences`, each starting a line, fit `area` with no word
 * broken. Text that is still too tall at `CARD_READABLE_FONT_SIZE` scrolls.
 */
export function getCardFontSize(sentences: readonly string[], area: CardArea): number {
  const sentenceWidths = sentences.map((sentence) => sentence.split(' ').map(estimateTextWidth));
  const widestWordSize = Math.floor(area.width / Math.max(...sentenceWidths.flat()));

  function estimateHeight(size: number): number {
    const lineCount = sentenceWidths.reduce(
      (count, wordWidths) => count + countLines(wordWidths, area.width / size),
      0,
    );
    return lineCount * size * CARD_LINE_HEIGHT_RATIO;
  }

  let fontSize = Math.min(CARD_MAX_FONT_SIZE, widestWordSize);
  while (fontSize > CARD_READABLE_FONT_SIZE && estimateHeight(fontSize) > area.height)
    fontSize -= 1;
  return Math.max(fontSize, CARD_MIN_FONT_SIZE);
}
