import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CuteAnimalId } from '../../constants/animals';
import { CUTE_ANIMAL_IMAGES } from '../../constants/illustrations';
import { Artwork } from '../ui/Artwork';

/** A decorative round picture. `size` is its diameter. */
export function AnimalPicture({
  animalId,
  size,
}: {
  animalId: CuteAnimalId;
  size: number;
}): ReactElement {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full bg-input"
      style={{ width: size, height: size }}
    >
      <Artwork source={CUTE_ANIMAL_IMAGES[animalId]} />
    </View>
  );
}
