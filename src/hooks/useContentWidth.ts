import { useWindowDimensions } from 'react-native';

import { COLUMN_MAX_WIDTH } from '../constants/designTokens';

const GUTTER = 20;

/** Returns the width of the content of `Screen`, which is known before the first layout. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_MAX_WIDTH) - 2 * GUTTER;
}
