import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CardArea } from '../../../domain/cards/cardLayout';
import { useAppearance } from '../../../hooks/useAppearance';
import { useContentWidth } from '../../../hooks/useContentWidth';

/** The header and the vertical padding of `Screen`. */
const FRAME_HEIGHT = 92;
/** The speech and turn links, the two rows of answers and their padding. */
const CONTROLS_HEIGHT = 214;
/** A row of links or a button, and the gap above it. */
export const LINK_ROW_HEIGHT = 68;

/**
 * Returns the area available to a card's text, minus `reservedHeight`. It is computed from the
 * window size, so the first frame needs no layout event. With large text, the controls scroll.
 */
export function useCardArea(reservedHeight = 0): CardArea {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const controlsHeight = useAppearance().isLargeText ? LINK_ROW_HEIGHT : CONTROLS_HEIGHT;
  return {
    width: useContentWidth(),
    height: height - top - bottom - FRAME_HEIGHT - controlsHeight - reservedHeight,
  };
}
