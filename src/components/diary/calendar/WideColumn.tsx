import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../../hooks/useAppearance';
import { useContentWidth } from '../../../hooks/useContentWidth';

/** Seven 48-point days and the border of their card. */
const CALENDAR_WIDTH = 7 * 48 + 4;
const MAX_OVERHANG = 15;

/** Extends into the gutters of a narrow window, so that each calendar day is 48 points wide. */
export function WideColumn({ children }: PropsWithChildren): ReactElement {
  const missingWidth = Math.max(0, CALENDAR_WIDTH - useContentWidth());
  const overhang = useAppearance().isLargeText ? 0 : Math.min(missingWidth / 2, MAX_OVERHANG);
  return (
    <View className="gap-3" style={{ marginHorizontal: -overhang }}>
      {children}
    </View>
  );
}
