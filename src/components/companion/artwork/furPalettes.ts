import { FUR_IDS, type FurId } from '../../../schemas/companion';

export interface FurPalette {
  base: string;
  shade: string;
  highlight: string;
  /** Silhouette colour: lighter than dark fur and darker than light fur. */
  outline: string;
}

const FUR_PALETTES: Record<FurId, FurPalette> = {
  black: { base: '#2B3038', shade: '#1B1F26', highlight: '#4D5766', outline: '#66758A' },
  chocolate: { base: '#6B4632', shade: '#4E3122', highlight: '#916549', outline: '#916B53' },
  caramel: { base: '#C9853F', shade: '#A6662B', highlight: '#E8B679', outline: '#945A26' },
  golden: { base: '#E3BC78', shade: '#C8994F', highlight: '#F7E2B6', outline: '#B0843F' },
  cream: { base: '#EFDFC2', shade: '#D6BD93', highlight: '#FDF6E8', outline: '#B39B72' },
  white: { base: '#F4F2EE', shade: '#D5D1CA', highlight: '#FFFFFF', outline: '#A5A29C' },
  grey: { base: '#8D959E', shade: '#6C747F', highlight: '#BDC4CB', outline: '#646C77' },
  ginger: { base: '#B45A32', shade: '#8E4223', highlight: '#DB8E62', outline: '#874126' },
  slate: { base: '#566578', shade: '#3F4B5C', highlight: '#8190A4', outline: '#75869C' },
};

/** Colour of pupils, noses and mouth lines on every fur. */
export const INK_COLOR = '#111318';

/** Returns the palette for `furIndex`, an index into `FUR_IDS`. */
export function getFurPalette(furIndex: number): FurPalette {
  return FUR_PALETTES[FUR_IDS[furIndex] ?? FUR_IDS[0]];
}
