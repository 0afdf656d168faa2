import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Ellipse, G, Svg } from 'react-native-svg';

import type { CompanionAppearance } from '../../../schemas/companion';
import { CompanionBody } from './CompanionBody';
import { Eyelids } from './Eyes';
import { getFurPalette } from './furPalettes';
import {
  FIGURE_HEIGHT,
  type Gaze,
  getHeadTransform,
  getPoseViewBox,
  type Pose,
  POSE_FRAMES,
} from './geometry';
import { BlinkLayer, WagLayer } from './reactions';
import { SPECIES_ARTWORK } from './speciesArtwork';

const SHADOW_RADIUS_RATIO = 0.36;

interface CompanionFigureProps {
  appearance: CompanionAppearance;
  /** Height of the sitting pose. The resting pose has the same scale, so it is lower and wider. */
  height: number;
  /** Each increase plays one wag and blink. */
  reactionCount?: number;
  gaze?: Gaze;
  pose?: Pose;
}

/** The full-length companion. Decorative: the caller provides the accessible name. */
export const CompanionFigure = memo(function CompanionFigure({
  appearance,
  height,
  reactionCount = 0,
  gaze = 'ahead',
  pose = 'sitting',
}: CompanionFigureProps): ReactElement {
  // The animated layers mount at the first reaction, so that start-up does not load Reanimated.
  const [initialReactionCount] = useState(reactionCount);
  const hasReacted = reactionCount > initialReactionCount;
  const { poses, head } = SPECIES_ARTWORK[appearance.species];
  const { Tail, tailPivot } = poses[pose];
  const frame = POSE_FRAMES[pose];
  const fur = getFurPalette(appearance.fur);
  const scale = height / FIGURE_HEIGHT;
  const size = { width: frame.width * scale, height: frame.height * scale };
  const svgProps = { ...size, viewBox: getPoseViewBox(pose) };
  const transformOrigin = [(tailPivot.x - frame.x) * scale, (tailPivot.y - frame.y) * scale, 0];
  const tail = (
    <Svg {...svgProps}>
      <Tail fur={fur} />
    </Svg>
  );

  return (
    <View aria-hidden style={{ ...size, pointerEvents: 'none' }}>
      {hasReacted ? (
        <WagLayer reactionCount={reactionCount} transformOrigin={transformOrigin}>
          {tail}
        </WagLayer>
      ) : (
        tail
      )}
      <View style={StyleSheet.absoluteFill}>
        <Svg {...svgProps}>
          <Ellipse
            cx={frame.x + frame.width / 2}
            cy={249}
            rx={frame.width * SHADOW_RADIUS_RATIO}
            ry={8}
            fill="#0B2A30"
            opacity={0.14}
          />
          <CompanionBody appearance={appearance} gaze={gaze} pose={pose} />
        </Svg>
      </View>
      {hasReacted && pose === 'sitting' && (
        <BlinkLayer reactionCount={reactionCount}>
          <Svg {...svgProps}>
            <G transform={getHeadTransform(head, gaze)}>
              <Eyelids eyes={head.eyes} fur={fur} />
            </G>
          </Svg>
        </BlinkLayer>
      )}
    </View>
  );
});
