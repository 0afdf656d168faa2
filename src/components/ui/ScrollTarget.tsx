import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { useScrollToView } from '../../hooks/useScrollToView';

/** Scrolls the surrounding `Screen` to `children` when they appear or their height changes. */
export function ScrollTarget({ children }: PropsWithChildren): ReactElement {
  const viewRef = useRef<View>(null);
  const heightRef = useRef(0);
  const scrollToView = useScrollToView();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Math.abs(layout.height - heightRef.current) >= 1) scrollToView(viewRef);
    heightRef.current = layout.height;
  }

  return (
    <View ref={viewRef} collapsable={false} onLayout={handleLayout} className="gap-3">
      {children}
    </View>
  );
}
