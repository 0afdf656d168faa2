export type LandscapeScheme = 'light' | 'dark';

interface LandscapePalette {
  skyMiddle: string;
  horizon: string;
  mountains: string;
  farHill: string;
  middleHill: string;
  nearHill: string;
  trees: string;
  /** The sun in the light scheme; the moon and stars in the dark scheme. */
  celestial: string;
}

export const SKY_TOP_COLORS: Record<LandscapeScheme, string> = {
  light: '#D3E7E6',
  dark: '#1F4265',
};

/** Every colour except the dark `celestial` keeps 4.5:1 contrast with the scheme's text colour. */
export const LANDSCAPE_PALETTES: Record<LandscapeScheme, LandscapePalette> = {
  light: {
    skyMiddle: '#EAEDDF',
    horizon: '#FAE9CD',
    mountains: '#CFDED3',
    farHill: '#B5D1C2',
    middleHill: '#9DC4AE',
    nearHill: '#88B69C',
    trees: '#76AB90',
    celestial: '#F5D795',
  },
  dark: {
    skyMiddle: '#305B7D',
    horizon: '#44708C',
    mountains: '#36627D',
    farHill: '#2F5D70',
    middleHill: '#33686F',
    nearHill: '#3A7373',
    trees: '#234D59',
    celestial: '#E6DFC0',
  },
};
