export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#F9F8F6',
  surface: '#FFFFFF',
  input: '#F2F0EB',
  border: '#E8E4DC',
  /** The outline of a field, switch or radio: at least 3:1 against its surroundings. */
  outline: '#7C8A92',
  text: '#243842',
  textMuted: '#566872',
  primary: '#137386',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3F0F1',
  accent: '#7D5F1F',
  accentTint: '#F6EDD9',
  crisis: '#9E3F2B',
  crisisTint: '#FBE9E3',
  /**
   * Large filled areas use a dark colour in both schemes, so that the dark scheme has no bright
   * area.
   */
  heroStart: '#137386',
  heroEnd: '#0D5867',
  crisisFill: '#9E3F2B',
  onFill: '#FFFFFF',
  fillOverlay: '#FFFFFF29',
};

export type ColorToken = keyof typeof light;
export type Colors = Record<ColorToken, string>;

const dark: Colors = {
  background: '#0A1628',
  surface: '#142036',
  input: '#1A2E48',
  border: '#22375A',
  outline: '#6F829B',
  text: '#EAF0F5',
  textMuted: '#A3B2C4',
  primary: '#5CC3D4',
  onPrimary: '#06222A',
  primaryTint: '#14364A',
  accent: '#E0C27E',
  accentTint: '#332E22',
  crisis: '#F5B5A3',
  crisisTint: '#42272A',
  heroStart: '#137386',
  heroEnd: '#0D5867',
  crisisFill: '#8A3726',
  onFill: '#FFFFFF',
  fillOverlay: '#FFFFFF29',
};

export const designTokens: Record<ColorScheme, Colors> = { light, dark };

/** The palette with less saturation, and with no pure white surface. */
export const mutedTokens: Record<ColorScheme, Colors> = {
  light: {
    ...light,
    background: '#ECEAE5',
    surface: '#F5F4F0',
    input: '#E4E2DC',
    border: '#D9D6CE',
    outline: '#747E83',
    text: '#2D3539',
    textMuted: '#525D63',
    primary: '#44626A',
    onPrimary: '#F5F4F0',
    primaryTint: '#DCE3E3',
    accent: '#695B3C',
    accentTint: '#E7E2D5',
    crisis: '#7F4E42',
    crisisTint: '#EBDFDA',
    heroStart: '#4A676F',
    heroEnd: '#425C63',
    crisisFill: '#7F4E42',
    onFill: '#F5F4F0',
  },
  dark: {
    ...dark,
    background: '#181C22',
    surface: '#21262E',
    input: '#2A3039',
    border: '#343B46',
    outline: '#77818E',
    text: '#EDEFF1',
    textMuted: '#A2AAB4',
    primary: '#93B2B8',
    onPrimary: '#161F22',
    primaryTint: '#27343A',
    accent: '#BFB293',
    accentTint: '#322F29',
    crisis: '#CDACA2',
    crisisTint: '#392D2D',
    heroStart: '#3A535A',
    heroEnd: '#33494F',
    crisisFill: '#69423A',
    onFill: '#E3E6E8',
  },
};

export const RADII = { tile: 14, button: 18, option: 22, card: 26, header: 36 } as const;

export const COLUMN_MAX_WIDTH = 600;

export const CARD_SHADOW = '0 4px 14px rgba(36, 56, 66, 0.05)';
