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
  /** Large filled areas keep a deep colour in both schemes, so that none is bright at night. */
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

export const RADII = { tile: 14, button: 18, option: 22, card: 26, header: 36 } as const;

export const COLUMN_MAX_WIDTH = 600;

export const CARD_SHADOW = '0 4px 14px rgba(36, 56, 66, 0.05)';
