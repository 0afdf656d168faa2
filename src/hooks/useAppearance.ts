import { createContext, useContext } from 'react';

import {
  type Colors,
  type ColorScheme,
  designTokens,
  mutedTokens,
} from '../constants/designTokens';

export interface Appearance {
  colorScheme: ColorScheme;
  isPaletteMuted: boolean;
  isLineSpacingWide: boolean;
  /** The phone's font scale combined with the in-app text size. */
  textScale: number;
  isLargeText: boolean;
  /** True when the phone reduces motion or the in-app motion switch is off. */
  isMotionReduced: boolean;
}

export const AppearanceContext = createContext<Appearance>({
  colorScheme: 'light',
  isPaletteMuted: false,
  isLineSpacingWide: false,
  textScale: 1,
  isLargeText: false,
  isMotionReduced: true,
});

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

export function getColors({ colorScheme, isPaletteMuted }: Appearance): Colors {
  return (isPaletteMuted ? mutedTokens : designTokens)[colorScheme];
}

/** Returns the colour tokens, for props that take no `className`. */
export function useColors(): Colors {
  return getColors(useAppearance());
}
