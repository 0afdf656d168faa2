import { type ReactElement, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

import { ScrollAreaContext } from '../../hooks/useScrollToView';

interface ScrollTargetProps extends Pick<ViewProps, 'children' | 'className'> {
  /** Each change of this value scrolls the view into the viewport again. */
  revealKey?: string | number;
  /** Also scrolls when no tap on this screen preceded the change. */
  isUnconditional?: boolean;
  /** Renders a plain view that never scrolls. */
  isDisabled?: boolean;
}

/**
 * Wraps the result of a tap. The enclosing `Screen` or `ListScreen` scrolls to it when it mounts or
 * its height changes, but only after a user interaction.
 */
export function ScrollTarget({
  revealKey,
  isUnconditional = false,
  isDisabled = false,
  className = 'gap-3',
  children,
}: ScrollTargetProps): ReactElement {
  const viewRef = useRef<View>(null);
  const heightRef = useRef(0);
  const area = useContext(ScrollAreaContext);

  function revealView(): void {
    if (!isDisabled && (isUnconditional || area.hasUserActed())) area.scrollToView(viewRef);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Math.abs(layout.height - heightRef.current) >= 1) revealView();
    heightRef.current = layout.height;
  }

  const handleKeyChange = useEffectEvent(() => {
    if (heightRef.current > 0) revealView();
  });
  useEffect(() => handleKeyChange(), [revealKey]);

  return (
    <View
      ref={viewRef}
      testID={isDisabled ? undefined : 'scroll-target'}
      collapsable={false}
      onLayout={handleLayout}
      className={className}
    >
      {children}
    </View>
  );
}
