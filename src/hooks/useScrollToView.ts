import { createContext, type RefObject, useContext } from 'react';
import type { View } from 'react-native';

export type ViewRef = RefObject<View | null>;

/** The operations of the surrounding `Screen` or `ListScreen`. */
export interface ScrollArea {
  /** Scrolls by the shortest distance that makes the view visible. */
  scrollToView(viewRef: ViewRef): void;
  /** Returns whether the user has tapped or typed since the screen gained focus or was dragged. */
  hasUserActed(): boolean;
  /** Registers the focused text field, and returns a function that unregisters it. */
  registerFocusedField(viewRef: ViewRef): () => void;
}

export const ScrollAreaContext = createContext<ScrollArea>({
  scrollToView: () => undefined,
  hasUserActed: () => false,
  registerFocusedField: () => () => undefined,
});

/** Returns a function that scrolls the surrounding screen until a view is visible. */
export function useScrollToView(): ScrollArea['scrollToView'] {
  return useContext(ScrollAreaContext).scrollToView;
}
