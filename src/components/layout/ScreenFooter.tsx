import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';

/** The centred column of a screen, with the app's gutter. */
export const COLUMN_CLASS = 'w-full max-w-column self-center px-5';

/** Below this window height, a pinned footer would leave too little space for the content. */
const PINNED_FOOTER_MIN_WINDOW_HEIGHT = 660;

/** Returns whether a screen's main buttons stay at the bottom instead of scrolling. */
export function useIsFooterPinned(): boolean {
  const { isLargeText } = useAppearance();
  const { height } = useWindowDimensions();
  return !isLargeText && height >= PINNED_FOOTER_MIN_WINDOW_HEIGHT;
}

export function ScreenFooter({
  isPinned,
  children,
}: PropsWithChildren<{ isPinned: boolean }>): ReactElement {
  return (
    <View className={isPinned ? 'border-t border-border pt-1' : 'border-t-0 pt-0'}>
      <View className={`${COLUMN_CLASS} gap-2 pb-3 pt-2`}>{children}</View>
    </View>
  );
}
