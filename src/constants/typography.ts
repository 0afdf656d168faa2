/** Android needs one font family for each weight. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

interface TextStyleToken {
  fontFamily: string;
  fontSize: number;
  lineHeightRatio: number;
  /** The share of a text scale above 1 that applies. Large styles grow less than body text. */
  growthRatio: number;
}

const { regular, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: extraBold, fontSize: 34, lineHeightRatio: 1.2, growthRatio: 0.2 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeightRatio: 1.18, growthRatio: 0.35 },
  headline: { fontFamily: extraBold, fontSize: 20, lineHeightRatio: 1.35, growthRatio: 0.65 },
  scene: { fontFamily: semiBold, fontSize: 20, lineHeightRatio: 1.35, growthRatio: 0.65 },
  heading: { fontFamily: bold, fontSize: 18, lineHeightRatio: 1.3, growthRatio: 0.8 },
  strong: { fontFamily: bold, fontSize: 16, lineHeightRatio: 1.35, growthRatio: 1 },
  emphasis: { fontFamily: semiBold, fontSize: 16, lineHeightRatio: 1.35, growthRatio: 1 },
  body: { fontFamily: regular, fontSize: 16, lineHeightRatio: 1.45, growthRatio: 1 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeightRatio: 1.35, growthRatio: 1 },
  caption: { fontFamily: regular, fontSize: 14, lineHeightRatio: 1.45, growthRatio: 1 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeightRatio: 1.35, growthRatio: 1 },
  small: { fontFamily: semiBold, fontSize: 12, lineHeightRatio: 1.35, growthRatio: 1 },
} satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest font size at which "moderadamente" fits a card in a window 320 points wide. */
export const LONG_WORD_MAX_FONT_SIZE = 28;

/** Added to each `lineHeightRatio` when the wide line spacing is on. */
export const WIDE_LINE_SPACING_RATIO = 0.3;

/** From this text scale, rows stack vertically and decorative icons are hidden. */
export const LARGE_TEXT_SCALE = 1.4;
