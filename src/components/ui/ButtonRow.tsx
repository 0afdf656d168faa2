import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';

/** Lays its buttons out side by side, and stacks them when they do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { isLargeText } = useAppearance();
  if (isLargeText) return <View className="gap-2">{children}</View>;
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => child && <View className="grow">{child}</View>)}
    </View>
  );
}
