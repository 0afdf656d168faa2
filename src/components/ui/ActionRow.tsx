import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Lays `TextLink` actions out side by side, and wraps those that do not fit. */
export function ActionRow({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap items-center gap-x-5">{children}</View>;
}
