import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { TextVariant } from '../../constants/typography';
import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { Card } from '../ui/Card';
import { COMPANION_SCENES, type CompanionSceneId } from './companionScenes';
import { InteractiveCompanion } from './InteractiveCompanion';

const SCENE_HEIGHT = 156;
const LARGE_TEXT_SCENE_HEIGHT = 120;
const COMPANION_HEIGHT_RATIO = 0.85;

interface CompanionCardProps extends PropsWithChildren {
  scene: CompanionSceneId;
  title?: string;
  titleVariant?: TextVariant;
  /** Each increment plays the companion's reaction animation. */
  eventCount?: number;
}

export function CompanionCard({
  scene,
  title,
  titleVariant = 'heading',
  eventCount,
  children,
}: CompanionCardProps): ReactElement {
  const { colorScheme, isLargeText } = useAppearance();
  const { pose, images } = COMPANION_SCENES[scene];
  const height = isLargeText ? LARGE_TEXT_SCENE_HEIGHT : SCENE_HEIGHT;
  return (
    <Card variant="flush">
      <View className="items-center justify-end pb-1" style={{ height }}>
        <Artwork source={images[colorScheme]} contentPosition="bottom" />
        <InteractiveCompanion
          height={height * COMPANION_HEIGHT_RATIO}
          pose={pose}
          eventCount={eventCount}
        />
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
