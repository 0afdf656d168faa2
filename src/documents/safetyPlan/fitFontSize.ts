/** The printable area of A4 in WebKit, which is smaller than Android's, without header and footer. */
const BODY_HEIGHT = 830;
const BODY_WIDTH = 648;

/** Widths in ems. */
export const TITLE_WIDTH = 12;
export const BULLET_WIDTH = 1.5;

const MAX_FONT_SIZE = 16;
const MIN_FONT_SIZE = 5;
export const LINE_HEIGHT_RATIO = 1.3;

/** A part's title takes up to two lines, and its padding takes one more. */
const TITLE_LINE_COUNT = 2;
const PADDING_LINE_COUNT = 1;

/** Returns an upper estimate of the width of `character`, in ems. */
function estimateWidth(character: string): number {
  if (/[ .,:;()fijlrtí]/.test(character)) return 0.36;
  if (/[mwMW@%]/.test(character)) return 1.02;
  if (/[\da-zà-ü-]/.test(character)) return 0.6;
  return character <= '\u00FF' ? 0.82 : 1.3;
}

/** Wraps `text` at spaces, and inside a word that is wider than `lineWidth` ems. */
function countLines(text: string, lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = Array.from(word).reduce((sum, letter) => sum + estimateWidth(letter), 0);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    lineCount += Math.floor(wordWidth / lineWidth);
    usedWidth += (wordWidth % lineWidth) + estimateWidth(' ');
  }
  return lineCount;
}

/**
 * Returns the largest font size, in pixels, at which the texts of all `parts` fit one page. The
 * print engine runs no script, so the height is estimated from the characters.
 */
export function fitFontSize(parts: readonly (readonly string[])[]): number {
  for (let fontSize = MAX_FONT_SIZE; fontSize > MIN_FONT_SIZE; fontSize -= 0.5) {
    const lineWidth = BODY_WIDTH / fontSize - TITLE_WIDTH - BULLET_WIDTH;
    const lineCount = parts
      .map((texts) => texts.reduce((sum, text) => sum + countLines(text, lineWidth), 0))
      .reduce((sum, count) => sum + Math.max(count, TITLE_LINE_COUNT) + PADDING_LINE_COUNT, 0);
    if (lineCount * fontSize * LINE_HEIGHT_RATIO <= BODY_HEIGHT) return fontSize;
  }
  return MIN_FONT_SIZE;
}
