import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { Landscape } from './Landscape';

/** The landscape that continues a scenic header, with `children` standing on its ground. */
export function ScenicBanner({
  hasTrees,
  children,
}: PropsWithChildren<{ hasTrees?: boolean }>): ReactElement {
  const { colorScheme } = useAppearance();
  return (
    <View className="overflow-hidden rounded-b-header">
      <Landscape colorScheme={colorScheme} hasTrees={hasTrees} />
      <View className="w-full max-w-column items-center self-center px-5 pb-2">{children}</View>
    </View>
  );
}
