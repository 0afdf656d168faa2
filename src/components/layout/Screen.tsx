import {
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { getRevealOffset, type Span } from '../../domain/interaction/scrollOffset';
import { useAppearance } from '../../hooks/useAppearance';
import { ScrollToViewContext, type ScrollToView } from '../../hooks/useScrollToView';
import { OverflowTitle } from './OverflowTitle';

/** Below this window height a pinned footer would leave too little room for the content. */
const PINNED_FOOTER_MIN_WINDOW_HEIGHT = 660;
const SCROLL_MARGIN = 8;
const SCROLL_EVENT_INTERVAL_MS = 16;
const COLUMN_CLASS = 'w-full max-w-column self-center px-5';

interface ScreenProps extends PropsWithChildren {
  /** Spans the full width above the content. */
  banner?: ReactElement;
  /** The main buttons. They stay at the bottom, or follow the content when space is short. */
  footer?: ReactNode;
}

/** A scrolling column with the app's gutter and gap. A new `key` returns it to the top. */
export function Screen({ banner, footer, children }: ScreenProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef<Span>({ top: 0, height: 0 });
  const { isLargeText } = useAppearance();
  const { height } = useWindowDimensions();
  const isFooterPinned = !isLargeText && height >= PINNED_FOOTER_MIN_WINDOW_HEIGHT;
  const footerView = footer && <View className={`${COLUMN_CLASS} gap-2 pb-3 pt-2`}>{footer}</View>;

  const scrollToView = useCallback<ScrollToView>((viewRef, alignment) => {
    if (!contentRef.current) return;
    viewRef.current?.measureLayout(contentRef.current, (_x, y, _width, viewHeight) => {
      const target = { top: y - SCROLL_MARGIN, height: viewHeight + 2 * SCROLL_MARGIN };
      const offset =
        alignment === 'top' ? target.top : getRevealOffset(target, viewportRef.current);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }, []);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        bounces={false}
        onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => (viewportRef.current.top = nativeEvent.contentOffset.y)}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        contentContainerClassName="grow"
      >
        <ScrollToViewContext value={scrollToView}>
          <View ref={contentRef} collapsable={false} className="grow">
            {banner}
            <View className={`${COLUMN_CLASS} grow gap-3 pb-4 ${banner ? 'pt-3' : 'pt-2'}`}>
              <OverflowTitle />
              {children}
            </View>
            {!isFooterPinned && footerView}
          </View>
        </ScrollToViewContext>
      </ScrollView>
      {isFooterPinned && footer && (
        <View className="border-t border-border pt-1">{footerView}</View>
      )}
    </>
  );
}
