import { createContext, type RefObject, useContext } from 'react';
import type { View } from 'react-native';

export type ScrollToView = (viewRef: RefObject<View | null>) => void;

export const ScrollToViewContext = createContext<ScrollToView>(() => undefined);

/** Returns a function that scrolls the surrounding `Screen` until a view is at its top. */
export function useScrollToView(): ScrollToView {
  return useContext(ScrollToViewContext);
}
