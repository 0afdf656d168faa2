import type { ReactElement } from 'react';

import { CompanionBody } from '../../src/components/companion/artwork/CompanionBody';
import {
  DOG_ARTWORK,
  DOG_EAR,
  DOG_LIPS,
  DOG_NOSE,
  DOG_SKULL,
} from '../../src/components/companion/artwork/dog';
import { CENTER_X } from '../../src/components/companion/artwork/geometry';
import { Mirrored, Stroke } from '../../src/components/companion/artwork/shapes';
import {
  LANDSCAPE_PALETTES,
  type LandscapeScheme,
  SKY_TOP_COLORS,
} from '../../src/components/scenery/landscapePalettes';
import type { CompanionAppearance } from '../../src/schemas/companion';

const BLACK_LABRADOR: CompanionAppearance = { species: 'dog', fur: 0, accessory: 0 };

/** Draws the labrador and the landscape, which extends beyond the crop of every icon. */
export function IconScene({ colorScheme }: { colorScheme: LandscapeScheme }): ReactElement {
  const palette = LANDSCAPE_PALETTES[colorScheme];
  return (
    <>
      <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1={0} y1={-20} x2={0} y2={130}>
        <stop offset={0} stopColor={SKY_TOP_COLORS[colorScheme]} />
        <stop offset={1} stopColor={palette.horizon} />
      </linearGradient>
      <rect y={-40} width={240} height={260} fill="url(#sky)" />
      {colorScheme === 'light' && <circle cx={CENTER_X} cy={82} r={82} fill={palette.celestial} />}
      <path d="M0 128C50 112 90 138 140 132S210 116 240 120V220H0Z" fill={palette.farHill} />
      <path d="M0 150C70 140 150 156 240 140V220H0Z" fill={palette.nearHill} />
      <Labrador />
    </>
  );
}

export function Labrador(): ReactElement {
  return <CompanionBody appearance={BLACK_LABRADOR} />;
}

export function SplashBadge({ colorScheme }: { colorScheme: LandscapeScheme }): ReactElement {
  return (
    <>
      <clipPath id="badge">
        <circle cx={CENTER_X} cy={80} r={98} />
      </clipPath>
      <g clipPath="url(#badge)">
        <IconScene colorScheme={colorScheme} />
      </g>
    </>
  );
}

/** Draws the head in white with transparent features, for icons that the system tints. */
export function HeadSilhouette(): ReactElement {
  const { eyes } = DOG_ARTWORK.head;
  return (
    <>
      <mask id="head">
        <path d={DOG_SKULL} fill="white" />
        <Mirrored>
          <path d={DOG_EAR} fill="white" stroke="black" strokeWidth={7} paintOrder="stroke" />
          <circle cx={CENTER_X - eyes.offsetX} cy={eyes.y} r={6} fill="black" />
        </Mirrored>
        <path d={DOG_NOSE} fill="black" />
        <Stroke d={DOG_LIPS} color="black" width={4} />
      </mask>
      <rect width={240} height={140} fill="white" mask="url(#head)" />
    </>
  );
}
