import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { Landscape, LANDSCAPE_MIN_HEIGHT } from './Landscape';

/**
 * Continues the landscape below an `isScenic` header, and aligns `children` with its bottom edge.
 */
export function ScenicBanner({
  hasTrees,
  children,
}: PropsWithChildren<{ hasTrees?: boolean }>): ReactElement {
  const { colorScheme } = useAppearance();
  return (
    <View
      className="justify-end overflow-hidden rounded-b-header"
      style={{ minHeight: LANDSCAPE_MIN_HEIGHT }}
    >
      <Landscape colorScheme={colorScheme} hasTrees={hasTrees} />
      <View className="w-full max-w-column items-center self-center px-5 pb-2">{children}</View>
    </View>
  );
}
