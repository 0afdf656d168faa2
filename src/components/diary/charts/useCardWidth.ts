import { useContentWidth } from '../../../hooks/useContentWidth';

const CARD_INSET = 17;

/** Returns the width inside the padding and the border of a `Card`. */
export function useCardWidth(): number {
  return useContentWidth() - 2 * CARD_INSET;
}
