import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Ellipse, G, Svg } from 'react-native-svg';

import type { CompanionAppearance } from '../../../schemas/companion';
import { CompanionBody } from './CompanionBody';
import { Eyelids } from './Eyes';
import { getFurPalette } from './furPalettes';
import { FIGURE_HEIGHT, FIGURE_WIDTH, type Gaze, getHeadTransform } from './geometry';
import { SPECIES_ARTWORK } from './speciesArtwork';
import { useReactionStyles } from './useReactionStyles';

interface CompanionFigureProps {
  appearance: CompanionAppearance;
  height: number;
  /** Each increase plays one wag and blink. */
  reactionCount?: number;
  gaze?: Gaze;
}

/** The full-length companion. Decorative: the caller provides the accessible name. */
export const CompanionFigure = memo(function CompanionFigure({
  appearance,
  height,
  reactionCount = 0,
  gaze = 'ahead',
}: CompanionFigureProps): ReactElement {
  const { tailStyle, eyelidStyle } = useReactionStyles(reactionCount);
  const { Tail, head, tailPivot } = SPECIES_ARTWORK[appearance.species];
  const fur = getFurPalette(appearance.fur);
  const scale = height / FIGURE_HEIGHT;
  const width = FIGURE_WIDTH * scale;
  const svgProps = { width, height, viewBox: `0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}` };
  const transformOrigin = [tailPivot.x * scale, tailPivot.y * scale, 0];

  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, tailStyle]}>
        <Svg {...svgProps}>
          <Tail fur={fur} />
        </Svg>
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg {...svgProps}>
          <Ellipse cx={122} cy={249} rx={86} ry={8} fill="#0B2A30" opacity={0.14} />
          <CompanionBody appearance={appearance} gaze={gaze} />
        </Svg>
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, eyelidStyle]}>
        <Svg {...svgProps}>
          <G transform={getHeadTransform(head, gaze)}>
            <Eyelids eyes={head.eyes} fur={fur} />
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
});
