import { useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { ScrollAreaContext } from '../../hooks/useScrollToView';
import { ContinuationCue } from './ContinuationCue';
import { OverflowTitle } from './OverflowTitle';
import { useScrollArea } from './useScrollArea';

/** Below this window height a pinned footer would leave too little room for the content. */
const PINNED_FOOTER_MIN_WINDOW_HEIGHT = 660;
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
  const { area, originRef, scrollProps, hasContentBelow } = useScrollArea((y) =>
    scrollRef.current?.scrollTo({ y, animated: false }),
  );
  const { isLargeText } = useAppearance();
  const { height } = useWindowDimensions();
  const isFooterPinned = !isLargeText && height >= PINNED_FOOTER_MIN_WINDOW_HEIGHT;
  const footerView = footer && <View className={`${COLUMN_CLASS} gap-2 pb-3 pt-2`}>{footer}</View>;

  return (
    <>
      <View className="flex-1">
        <ScrollView
          ref={scrollRef}
          {...scrollProps}
          bounces={false}
          contentContainerClassName="grow"
        >
          <ScrollAreaContext value={area}>
            <View ref={originRef} collapsable={false} className="grow">
              {banner}
              <View className={`${COLUMN_CLASS} grow gap-3 pb-4 ${banner ? 'pt-3' : 'pt-2'}`}>
                <OverflowTitle />
                {children}
              </View>
              {!isFooterPinned && footerView}
            </View>
          </ScrollAreaContext>
        </ScrollView>
        {hasContentBelow && <ContinuationCue />}
      </View>
      {isFooterPinned && footer && (
        <View className="border-t border-border pt-1">{footerView}</View>
      )}
    </>
  );
}
