import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  FARM_ANIMAL_IDS,
  FARM_BACKGROUND_IMAGE,
  FARM_SCENE_SIZE,
  type FarmAnimalId,
} from '../../constants/farm';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useServices } from '../../hooks/useServices';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { FarmAnimalButton } from './FarmAnimalButton';

const CAPTION_MAX_TEXT_SCALE = 1.5;

interface FarmSceneProps {
  /** When true, the screen reader announces the caption. Set it when sound is disabled. */
  isCallAnnounced: boolean;
  onAnimalPress(animalId: FarmAnimalId): void;
}

/** Renders the farm animals, with a caption for the sound of the last one tapped. */
export function FarmScene({ isCallAnnounced, onAnimalPress }: FarmSceneProps): ReactElement {
  const { accessibility } = useServices();
  const scale = useContentWidth() / FARM_SCENE_SIZE.width;
  const [lastAnimalId, setLastAnimalId] = useState<FarmAnimalId | null>(null);

  function handlePress(animalId: FarmAnimalId): void {
    setLastAnimalId(animalId);
    onAnimalPress(animalId);
    if (isCallAnnounced)
      accessibility.announceMessage(translate(`sos.farm.animals.${animalId}.call`));
  }

  return (
    <View
      className="overflow-hidden rounded-card bg-surface"
      style={{ height: FARM_SCENE_SIZE.height * scale }}
    >
      <Artwork source={FARM_BACKGROUND_IMAGE} />
      {FARM_ANIMAL_IDS.map((animalId) => (
        <FarmAnimalButton
          key={animalId}
          animalId={animalId}
          scale={scale}
          isHighlighted={animalId === lastAnimalId}
          onPress={() => handlePress(animalId)}
        />
      ))}
      {lastAnimalId && (
        <View className="absolute right-3 top-3 rounded-full bg-background px-3.5 py-2">
          <AppText variant="label" maxScale={CAPTION_MAX_TEXT_SCALE}>
            {translate(`sos.farm.animals.${lastAnimalId}.call`)}
          </AppText>
        </View>
      )}
    </View>
  );
}
