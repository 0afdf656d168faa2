/** Upper bounds of glyph widths in Roboto and Helvetica, in em. The first match applies. */
const GLYPH_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ ijlíft.,;:!'()/I-]/, 0.33],
  [/[mwMW@%æÆ]/, 1],
  [/[a-z0-9à-ÿ“”?]/, 0.57],
  [/[ -Þ]/, 0.79],
];
/** The width of any other character, such as an emoji. */
const FALLBACK_GLYPH_WIDTH = 1.3;

const widthsByCharacter = new Map<string, number>();

function getGlyphWidth(character: string): number {
  const width =
    widthsByCharacter.get(character) ??
    GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
    FALLBACK_GLYPH_WIDTH;
  widthsByCharacter.set(character, width);
  return width;
}

/** Returns an upper estimate of the lines that `text` takes in a column `columnEms` wide. */
export function estimateLineCount(text: string, columnEms: number): number {
  let lineCount = 1;
  let usedEms = 0;
  for (const word of text.split(' ')) {
    const wordEms = Array.from(word).reduce((sum, character) => sum + getGlyphWidth(character), 0);
    if (usedEms > 0 && usedEms + wordEms > columnEms) {
      lineCount += 1;
      usedEms = 0;
    }
    usedEms += wordEms;
    // A word that is wider than the column breaks at any character.
    while (usedEms > columnEms) {
      lineCount += 1;
      usedEms -= columnEms - FALLBACK_GLYPH_WIDTH;
    }
    usedEms += getGlyphWidth(' ');
  }
  return lineCount;
}
