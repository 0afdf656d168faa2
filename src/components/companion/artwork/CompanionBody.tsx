import type { ComponentType, ReactElement } from 'react';
import { G } from 'react-native-svg';

import {
  ACCESSORY_IDS,
  type AccessoryId,
  type CompanionAppearance,
} from '../../../schemas/companion';
import { ClosedEyes, Eyes } from './Eyes';
import { getFurPalette } from './furPalettes';
import { type Gaze, getHeadTransform, type Pose } from './geometry';
import { EarDefenders, Glasses, type HeadwearProps } from './headwear';
import {
  Bandana,
  BellCollar,
  BowTie,
  FlowerGarland,
  Scarf,
  SunflowerLanyard,
  TagCollar,
} from './neckwear';
import { SPECIES_ARTWORK } from './speciesArtwork';

interface AccessoryArtwork {
  Neckwear?: ComponentType;
  Headwear?: ComponentType<HeadwearProps>;
}

const ACCESSORY_ARTWORK: Record<AccessoryId, AccessoryArtwork> = {
  tagCollar: { Neckwear: TagCollar },
  bandana: { Neckwear: Bandana },
  sunflowerLanyard: { Neckwear: SunflowerLanyard },
  earDefenders: { Headwear: EarDefenders },
  bowTie: { Neckwear: BowTie },
  scarf: { Neckwear: Scarf },
  bellCollar: { Neckwear: BellCollar },
  flowerGarland: { Neckwear: FlowerGarland },
  glasses: { Headwear: Glasses },
};

interface CompanionBodyProps {
  appearance: CompanionAppearance;
  gaze?: Gaze;
  pose?: Pose;
}

/** Every part except the tail and eyelids, in figure coordinates. Render it inside an `Svg`. */
export function CompanionBody({
  appearance,
  gaze = 'ahead',
  pose = 'sitting',
}: CompanionBodyProps): ReactElement {
  const { poses, Head, head, neckTransform } = SPECIES_ARTWORK[appearance.species];
  const { Body, headTransform } = poses[pose];
  const { Neckwear, Headwear } =
    ACCESSORY_ARTWORK[ACCESSORY_IDS[appearance.accessory] ?? ACCESSORY_IDS[0]];
  const fur = getFurPalette(appearance.fur);
  return (
    <>
      <Body fur={fur} />
      <G transform={headTransform}>
        {Neckwear && (
          <G transform={neckTransform}>
            <Neckwear />
          </G>
        )}
        <G transform={getHeadTransform(head, gaze)}>
          <Head fur={fur} />
          {pose === 'resting' ? (
            <ClosedEyes eyes={head.eyes} fur={fur} />
          ) : (
            <Eyes eyes={head.eyes} gaze={gaze} />
          )}
          {Headwear && <Headwear head={head} />}
        </G>
      </G>
    </>
  );
}
