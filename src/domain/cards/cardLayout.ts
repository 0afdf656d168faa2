import { splitCardLines } from './cardLines';

export const CARD_LINE_HEIGHT_RATIO = 1.2;
export const CARD_MAX_FONT_SIZE = 104;
/** The font shrinks to this size to fit the height. Text that is still too tall scrolls. */
export const CARD_READABLE_FONT_SIZE = 24;
/** A word that is wider than the line at this size is broken instead of shrinking the text. */
const CARD_MIN_FONT_SIZE = 20;
/** A word that is wider than the line at this size may wrap at its punctuation. */
const UNWRAPPED_WORD_FONT_SIZE = 32;
const ZERO_WIDTH_SPACE = '\u200B';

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

export interface CardArea {
  width: number;
  height: number;
}

export interface CardLayout {
  lines: string[];
  fontSize: number;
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

/** Lets a long e-mail or web address wrap before "@", or else also after its separators. */
function addWrapPoints(word: string, lineWidth: number): string {
  const fitsLine = (part: string): boolean =>
    estimateTextWidth(part) * UNWRAPPED_WORD_FONT_SIZE <= lineWidth;
  if (fitsLine(word)) return word;
  return word
    .split(/(?=@)/)
    .map((part) =>
      fitsLine(part) ? part : part.replace(/[._/-](?=[\p{L}\d])/gu, `$&${ZERO_WIDTH_SPACE}`),
    )
    .join(ZERO_WIDTH_SPACE);
}

function countWrappedLines(wordWidths: readonly number[], lineWidth: number): number {
  const spaceWidth = estimateTextWidth(' ');
  let lineCount = 0;
  let usedWidth = Infinity;
  for (const wordWidth of wordWidths) {
    usedWidth += spaceWidth + wordWidth;
    if (usedWidth > lineWidth) {
      lineCount += Math.max(1, Math.ceil(wordWidth / lineWidth));
      usedWidth = wordWidth;
    }
  }
  return lineCount;
}

/**
 * Returns the lines of `text` and the largest font size at which they fit `area` with no word
 * broken. Height alone never takes the size below `readableSize`.
 */
export function layOutCardText(
  text: string,
  area: CardArea,
  readableSize = CARD_READABLE_FONT_SIZE,
): CardLayout {
  const lines = splitCardLines(text).map((line) =>
    line.replace(/\S+/g, (word) => addWrapPoints(word, area.width)),
  );
  const lineWordWidths = lines.map((line) => line.split(/[ \u200B]/).map(estimateTextWidth));
  const wordSizeLimits = lineWordWidths
    .flat()
    .map((wordWidth) => Math.floor(area.width / wordWidth))
    .filter((size) => size >= CARD_MIN_FONT_SIZE);

  function estimateHeight(size: number): number {
    const lineCount = lineWordWidths.reduce(
      (count, wordWidths) => count + countWrappedLines(wordWidths, area.width / size),
      0,
    );
    return lineCount * size * CARD_LINE_HEIGHT_RATIO;
  }

  let fontSize = Math.min(CARD_MAX_FONT_SIZE, ...wordSizeLimits);
  while (fontSize > readableSize && estimateHeight(fontSize) > area.height) fontSize -= 1;
  return { lines, fontSize };
}
