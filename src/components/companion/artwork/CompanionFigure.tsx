import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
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
import { SPECIES_ARTWORK } from './speciesArtwork';
import { useReactionStyles } from './useReactionStyles';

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
  const { tailStyle, eyelidStyle } = useReactionStyles(reactionCount);
  const { poses, head } = SPECIES_ARTWORK[appearance.species];
  const { Tail, tailPivot } = poses[pose];
  const frame = POSE_FRAMES[pose];
  const fur = getFurPalette(appearance.fur);
  const scale = height / FIGURE_HEIGHT;
  const size = { width: frame.width * scale, height: frame.height * scale };
  const svgProps = { ...size, viewBox: getPoseViewBox(pose) };
  const transformOrigin = [(tailPivot.x - frame.x) * scale, (tailPivot.y - frame.y) * scale, 0];

  return (
    <View aria-hidden style={{ ...size, pointerEvents: 'none' }}>
      <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, tailStyle]}>
        <Svg {...svgProps}>
          <Tail fur={fur} />
        </Svg>
      </Animated.View>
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
      {pose === 'sitting' && (
        <Animated.View style={[StyleSheet.absoluteFill, eyelidStyle]}>
          <Svg {...svgProps}>
            <G transform={getHeadTransform(head, gaze)}>
              <Eyelids eyes={head.eyes} fur={fur} />
            </G>
          </Svg>
        </Animated.View>
      )}
    </View>
  );
});
