import { type RefObject, useCallback, useContext, useState } from 'react';
import type { ScrollViewProps, View } from 'react-native';

import { LastTapContext } from '../../hooks/useDoubleTapFilter';
import { useEffectOnFocus } from '../../hooks/useIsActive';
import type { ScrollArea } from '../../hooks/useScrollToView';
import { createScrollController } from './scrollController';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScrollAreaBinding {
  area: ScrollArea;
  /** For a view whose top edge is the top of the scrolling content. */
  originRef: RefObject<View | null>;
  scrollProps: Pick<
    ScrollViewProps,
    | 'keyboardShouldPersistTaps'
    | 'keyboardDismissMode'
    | 'scrollEventThrottle'
    | 'onLayout'
    | 'onScroll'
    | 'onScrollBeginDrag'
    | 'onContentSizeChange'
  >;
  hasContentBelow: boolean;
}

/** Connects a scroll view to a scroll controller. Only the first `scrollToOffset` is used. */
export function useScrollArea(scrollToOffset: (offset: number) => void): ScrollAreaBinding {
  const lastTapRef = useContext(LastTapContext);
  const [hasContentBelow, setHasContentBelow] = useState(false);
  const [controller] = useState(() =>
    createScrollController({ lastTapRef, scrollToOffset, setHasContentBelow }),
  );

  useEffectOnFocus(
    useCallback(() => {
      controller.setScreenFocus(true);
      return () => controller.setScreenFocus(false);
    }, [controller]),
  );

  return {
    area: controller,
    originRef: controller.originRef,
    hasContentBelow,
    scrollProps: {
      keyboardShouldPersistTaps: 'handled',
      keyboardDismissMode: 'on-drag',
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onLayout: ({ nativeEvent }) => controller.setViewportHeight(nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => controller.setOffset(nativeEvent.contentOffset.y),
      onScrollBeginDrag: controller.resetInteraction,
      onContentSizeChange: (_width, height) => controller.setContentHeight(height),
    },
  };
}
