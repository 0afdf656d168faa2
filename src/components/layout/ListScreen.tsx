import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type PropsWithChildren, type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { ScrollAreaContext } from '../../hooks/useScrollToView';
import { ContinuationCue } from './ContinuationCue';
import { OverflowTitle } from './OverflowTitle';
import { useScrollArea } from './useScrollArea';

const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 8 };
const NO_POSITION_ANCHOR = { disabled: true };

interface ListScreenProps<Item> extends PropsWithChildren {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so a row must keep no state of its own. */
  renderItem(item: Item): ReactElement;
  /** Follows the last row. */
  footer?: ReactNode;
}

/** `Screen` for a long list: it renders only the visible rows. `children` precede them. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  footer,
  children,
}: ListScreenProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { area, originRef, scrollProps, hasContentBelow } = useScrollArea((offset) =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );
  return (
    <View className="w-full max-w-column flex-1 self-center">
      <ScrollAreaContext value={area}>
        <FlashList
          ref={listRef}
          {...scrollProps}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => <View className="pb-3">{renderItem(item)}</View>}
          ListHeaderComponent={
            <View ref={originRef} collapsable={false} className="gap-3 pb-3 pt-2">
              <OverflowTitle />
              {children}
            </View>
          }
          ListFooterComponent={<View>{footer}</View>}
          contentContainerStyle={CONTENT_STYLE}
          maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        />
      </ScrollAreaContext>
      {hasContentBelow && <ContinuationCue />}
    </View>
  );
}
