/** Inclusive code point ranges. The phone draws any other character with a system font. */
const CODE_POINT_RANGES = [
  [0x0020, 0x007e], // Basic Latin
  [0x00a0, 0x024f], // Latin-1 Supplement, Latin Extended-A and Latin Extended-B
  [0x02bb, 0x02bc], // Apostrophes used as letters
  [0x0300, 0x0331], // Combining accents
  [0x1e00, 0x1eff], // Latin Extended Additional, which includes Vietnamese
  [0x2010, 0x2027], // Dashes, curly quotes, the bullet and the ellipsis
] as const;

const OTHER_CHARACTERS = 'əɛɔ\u202F‹›€™←↑→↓−≈≤≥✓';

export const FONT_CHARACTERS =
  CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  ).join('') + OTHER_CHARACTERS;
