import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { useScrollToView } from '../../hooks/useScrollToView';

/** Scrolls the surrounding `Screen` to `children` when they appear, as the result of a tap. */
export function ScrollTarget({ children }: PropsWithChildren): ReactElement {
  const viewRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);
  const scrollToView = useScrollToView();

  function handleLayout(): void {
    if (!hasScrolledRef.current) scrollToView(viewRef);
    hasScrolledRef.current = true;
  }

  return (
    <View ref={viewRef} collapsable={false} onLayout={handleLayout} className="gap-3">
      {children}
    </View>
  );
}
