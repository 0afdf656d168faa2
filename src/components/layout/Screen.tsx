import { useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ScrollAreaContext } from '../../hooks/useScrollToView';
import { ContinuationCue } from './ContinuationCue';
import { OverflowTitle } from './OverflowTitle';
import { COLUMN_CLASS, ScreenFooter, useIsFooterPinned } from './ScreenFooter';
import { useScrollArea } from './useScrollArea';

interface ScreenProps extends PropsWithChildren {
  /** Spans the full width above the content. */
  banner?: ReactElement;
  /**
   * The main buttons. They are pinned to the bottom, or follow the content when `useIsFooterPinned`
   * is false.
   */
  footer?: ReactNode;
}

/**
 * Renders a scrolling column with the standard gutter and gap. A new `key` resets its scroll
 * offset.
 */
export function Screen({ banner, footer, children }: ScreenProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const { area, originRef, scrollProps, hasContentBelow } = useScrollArea((y) =>
    scrollRef.current?.scrollTo({ y, animated: false }),
  );
  const isFooterPinned = useIsFooterPinned();
  const footerView = footer && <ScreenFooter isPinned={isFooterPinned}>{footer}</ScreenFooter>;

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
      {isFooterPinned && footerView}
    </>
  );
}
