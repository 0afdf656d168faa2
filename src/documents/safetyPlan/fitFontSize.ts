import { BODY_WIDTH } from '../page';
import { estimateLineCount } from '../textMetrics';

/** The printable height of A4 in WebKit, which is smaller than Android's, without header and footer. */
const BODY_HEIGHT = 830;

/** Widths in ems. */
export const TITLE_WIDTH = 12;
export const BULLET_WIDTH = 1.5;

const MAX_FONT_SIZE = 16;
const MIN_FONT_SIZE = 5;
export const LINE_HEIGHT_RATIO = 1.3;

/** A part's title takes up to two lines, and its padding takes one more. */
const TITLE_LINE_COUNT = 2;
const PADDING_LINE_COUNT = 1;

/**
 * Returns the largest font size, in pixels, at which the texts of all `parts` fit one page. The
 * print engine runs no script, so the height is estimated from the characters.
 */
export function fitFontSize(parts: readonly (readonly string[])[]): number {
  for (let fontSize = MAX_FONT_SIZE; fontSize > MIN_FONT_SIZE; fontSize -= 0.5) {
    const lineWidth = BODY_WIDTH / fontSize - TITLE_WIDTH - BULLET_WIDTH;
    const lineCount = parts
      .map((texts) => texts.reduce((sum, text) => sum + estimateLineCount(text, lineWidth), 0))
      .reduce((sum, count) => sum + Math.max(count, TITLE_LINE_COUNT) + PADDING_LINE_COUNT, 0);
    if (lineCount * fontSize * LINE_HEIGHT_RATIO <= BODY_HEIGHT) return fontSize;
  }
  return MIN_FONT_SIZE;
}
