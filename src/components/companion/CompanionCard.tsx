import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { TextVariant } from '../../constants/typography';
import { useAppearance } from '../../hooks/useAppearance';
import { Landscape } from '../scenery/Landscape';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { InteractiveCompanion } from './InteractiveCompanion';

interface CompanionCardProps extends PropsWithChildren {
  title?: string;
  titleVariant?: TextVariant;
  /** Each increase makes the companion react. */
  eventCount?: number;
}

/** A card that shows the companion in its landscape above `title` and `children`. */
export function CompanionCard({
  title,
  titleVariant = 'heading',
  eventCount,
  children,
}: CompanionCardProps): ReactElement {
  const { colorScheme, isLargeText } = useAppearance();
  return (
    <Card variant="flush">
      <View className="items-center pb-1 pt-6">
        <Landscape colorScheme={colorScheme} />
        <InteractiveCompanion height={isLargeText ? 110 : 170} eventCount={eventCount} />
      </View>
      <View className="gap-2 p-5">
        {title && (
          <AppText role="heading" variant={titleVariant}>
            {title}
          </AppText>
        )}
        {children}
      </View>
    </Card>
  );
}
