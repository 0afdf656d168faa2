import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { CompanionAppearance } from '../../../schemas/companion';
import { CompanionBody } from './CompanionBody';
import { CENTER_X } from './geometry';
import { SPECIES_ARTWORK } from './speciesArtwork';

const BACKGROUND_COLOR = '#6B9C9B';
const CROP_SIZE = 184;
const CROP_TOP = -12;

interface CompanionPortraitProps {
  appearance: CompanionAppearance;
  size: number;
}

/** The companion's head and collar in a circle. Decorative. */
export const CompanionPortrait = memo(function CompanionPortrait({
  appearance,
  size,
}: CompanionPortraitProps): ReactElement {
  const cropLeft = CENTER_X + SPECIES_ARTWORK[appearance.species].head.shiftX - CROP_SIZE / 2;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        overflow: 'hidden',
        backgroundColor: BACKGROUND_COLOR,
        pointerEvents: 'none',
      }}
    >
      <Svg width={size} height={size} viewBox={`${cropLeft} ${CROP_TOP} ${CROP_SIZE} ${CROP_SIZE}`}>
        <CompanionBody appearance={appearance} />
      </Svg>
    </View>
  );
});
