import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Fills the available height, and rotates `children` by 180 degrees while `isTurned` is true. */
export function TurnableView({
  isTurned,
  children,
}: PropsWithChildren<{ isTurned: boolean }>): ReactElement {
  return (
    <View
      testID="turnable-view"
      className="grow justify-center gap-3"
      style={{ transform: [{ rotate: isTurned ? '180deg' : '0deg' }] }}
    >
      {children}
    </View>
  );
}
