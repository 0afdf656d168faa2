import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { Landscape } from '../scenery/Landscape';
import { Card } from '../ui/Card';
import { InteractiveCompanion } from './InteractiveCompanion';

interface CompanionCardProps extends PropsWithChildren {
  /** Each increase makes the companion react. */
  eventCount?: number;
}

/** A card that shows the companion in its landscape above `children`. */
export function CompanionCard({ eventCount, children }: CompanionCardProps): ReactElement {
  const { colorScheme, isLargeText } = useAppearance();
  return (
    <Card variant="flush">
      <View className="items-center pb-1 pt-6">
        <Landscape colorScheme={colorScheme} />
        <InteractiveCompanion height={isLargeText ? 110 : 170} eventCount={eventCount} />
      </View>
      <View className="gap-2 p-5">{children}</View>
    </Card>
  );
}
