import { createContext, useContext } from 'react';

import { type Colors, type ColorScheme, designTokens } from '../constants/designTokens';

export interface Appearance {
  colorScheme: ColorScheme;
  /** The phone's font scale combined with the in-app text size. */
  textScale: number;
  isLargeText: boolean;
  /** True when the phone reduces motion or the in-app motion switch is off. */
  isMotionReduced: boolean;
}

export const AppearanceContext = createContext<Appearance>({
  colorScheme: 'light',
  textScale: 1,
  isLargeText: false,
  isMotionReduced: true,
});

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

/** Returns the colour tokens, for props that take no `className`. */
export function useColors(): Colors {
  return designTokens[useAppearance().colorScheme];
}
