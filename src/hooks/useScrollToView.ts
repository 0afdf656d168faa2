import { createContext, type RefObject, useContext } from 'react';
import type { View } from 'react-native';

/** By default the screen moves no more than it must. `top` puts the view at its top. */
export type ScrollToView = (viewRef: RefObject<View | null>, alignment?: 'top') => void;

export const ScrollToViewContext = createContext<ScrollToView>(() => undefined);

/** Returns a function that scrolls the surrounding `Screen` until a view is visible. */
export function useScrollToView(): ScrollToView {
  return useContext(ScrollToViewContext);
}
