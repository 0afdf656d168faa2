import { LANDSCAPE_PALETTES, SKY_TOP_COLORS } from '../components/scenery/landscapePalettes';
import { designTokens, mutedTokens } from './designTokens';

/** Returns the WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'surface', 'input'];
const TINTS = ['primaryTint', 'accentTint', 'crisisTint'];

const TEXT_PAIRS = Object.entries({
  text: [...SURFACES, ...TINTS],
  textMuted: [...SURFACES, ...TINTS],
  primary: [...SURFACES, 'primaryTint'],
  accent: [...SURFACES, 'accentTint'],
  crisis: [...SURFACES, 'crisisTint'],
  onPrimary: ['primary'],
  onFill: ['heroStart', 'heroEnd', 'crisisFill'],
}).flatMap(([foreground, backgrounds]) => backgrounds.map((token) => [foreground, token]));

describe.each([
  ['standard', 'light', designTokens.light],
  ['standard', 'dark', designTokens.dark],
  ['muted', 'light', mutedTokens.light],
  ['muted', 'dark', mutedTokens.dark],
])('the %s palette of the %s scheme', (_paletteName, colorScheme, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(SURFACES)('has a contrast of at least 3 for outline on %s', (background) => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });

  it('has a contrast of at least 4.5 for text on the sky and the hills', () => {
    const { celestial: _celestial, ...palette } = LANDSCAPE_PALETTES[colorScheme];
    const ratios = [SKY_TOP_COLORS[colorScheme], ...Object.values(palette)].map((color) =>
      getContrastRatio(colors.text, color),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
