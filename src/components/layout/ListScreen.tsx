import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type PropsWithChildren, type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { ScrollAreaContext } from '../../hooks/useScrollToView';
import { ContinuationCue } from './ContinuationCue';
import { OverflowTitle } from './OverflowTitle';
import { COLUMN_CLASS, ScreenFooter, useIsFooterPinned } from './ScreenFooter';
import { useScrollArea } from './useScrollArea';

const CONTENT_STYLE = { paddingBottom: 8 };
const NO_POSITION_ANCHOR = { disabled: true };

interface ListScreenProps<Item> extends PropsWithChildren {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Row components are recycled, so they must not hold local state. */
  renderItem(item: Item): ReactElement;
  /** Follows the last row. */
  footer?: ReactNode;
  /** Spans the full width above the content. */
  banner?: ReactElement;
  /**
   * The main buttons. They are pinned to the bottom, or precede the rows when `useIsFooterPinned`
   * is false.
   */
  actions?: ReactNode;
  /** The rows share one card, as in `RowGroup`. */
  isGrouped?: boolean;
}

/** Returns the classes that draw the part of a shared card around the row at `index`. */
function getGroupedRowClass(index: number, rowCount: number): string {
  const topClass = index === 0 ? 'rounded-t-card' : 'rounded-t-none';
  const bottomClass =
    index === rowCount - 1 ? 'mb-2 rounded-b-card border-b' : 'mb-0 rounded-b-none border-b-0';
  return `border-x border-t border-border bg-surface ${topClass} ${bottomClass}`;
}

/** `Screen` for a long list: it renders only the visible rows. `children` precede them. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  footer,
  banner,
  actions,
  isGrouped = false,
  children,
}: ListScreenProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { area, originRef, scrollProps, hasContentBelow } = useScrollArea((offset) =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );
  const areActionsPinned = useIsFooterPinned();
  return (
    <>
      <View className="flex-1">
        <ScrollAreaContext value={area}>
          <FlashList
            ref={listRef}
            {...scrollProps}
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => (
              <View className={COLUMN_CLASS}>
                <View className={isGrouped ? getGroupedRowClass(index, items.length) : 'pb-3'}>
                  {renderItem(item)}
                </View>
              </View>
            )}
            ListHeaderComponent={
              <View ref={originRef} collapsable={false}>
                {banner}
                <View className={`${COLUMN_CLASS} gap-3 pb-3 ${banner ? 'pt-3' : 'pt-2'}`}>
                  <OverflowTitle />
                  {children}
                  {!areActionsPinned && actions}
                </View>
              </View>
            }
            ListFooterComponent={<View className={COLUMN_CLASS}>{footer}</View>}
            contentContainerStyle={CONTENT_STYLE}
            maintainVisibleContentPosition={NO_POSITION_ANCHOR}
            bounces={!banner}
          />
        </ScrollAreaContext>
        {hasContentBelow && <ContinuationCue />}
      </View>
      {areActionsPinned && actions && <ScreenFooter isPinned>{actions}</ScreenFooter>}
    </>
  );
}
