import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { BALL_IMAGE } from '../../constants/illustrations';
import { BALL_MAX_HEIGHT, BALL_RADIUS, type BallPose } from '../../domain/sos/ball';
import { Artwork } from '../ui/Artwork';

const SHADOW_FLATNESS = 0.24;

interface BallFigureProps {
  pose: Readonly<SharedValue<BallPose>>;
  /** Points per scene unit. */
  scale: number;
}

/** The ball and its shadow. The parent's bottom left corner is the origin of `pose`. */
export function BallFigure({ pose, scale }: BallFigureProps): ReactElement {
  const radius = BALL_RADIUS * scale;

  const shadowStyle = useAnimatedStyle(() => {
    const { x, height, scaleY } = pose.get();
    const proximity = 1 - (0.6 * height) / BALL_MAX_HEIGHT;
    return {
      opacity: 0.5 * proximity,
      transform: [
        { translateX: x * scale - radius },
        { translateY: radius },
        { scaleX: proximity / scaleY },
        { scaleY: proximity * SHADOW_FLATNESS },
      ],
    };
  }, [pose, radius, scale]);

  const ballStyle = useAnimatedStyle(() => {
    const { x, height, scaleY } = pose.get();
    return {
      transform: [
        { translateX: x * scale - radius },
        // The offset keeps the bottom of a squashed ball on the lawn.
        { translateY: radius * (1 - scaleY) - height * scale },
        { scaleX: 1 / scaleY },
        { scaleY },
        { rotate: `${(x / BALL_RADIUS).toFixed(3)}rad` },
      ],
    };
  }, [pose, radius, scale]);

  return (
    <View style={{ width: 2 * radius, height: 2 * radius }}>
      <Animated.View style={[StyleSheet.absoluteFill, shadowStyle]}>
        <View className="flex-1 rounded-full bg-background" />
      </Animated.View>
      <Animated.View testID="ball" style={[StyleSheet.absoluteFill, ballStyle]}>
        <Artwork source={BALL_IMAGE} />
      </Animated.View>
    </View>
  );
}
