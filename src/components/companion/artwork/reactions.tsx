import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const REACTION_DURATION_MS = 900;
const WAG_COUNT = 2;
const WAG_DEGREES = -14;

interface ReactionLayerProps extends PropsWithChildren {
  /** The layer plays one reaction on mount, and one for each increase. */
  reactionCount: number;
}

/** Returns a value that grows by one unit during each reaction. */
function useReactionProgress(reactionCount: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const previousCount = useRef(-Infinity);

  useEffect(() => {
    if (reactionCount > previousCount.current) {
      // A running reaction finishes before the next starts.
      const current = progress.get();
      const target = Math.ceil(current) + 1;
      const duration = (target - current) * REACTION_DURATION_MS;
      progress.set(withTiming(target, { duration, easing: Easing.linear }));
    }
    previousCount.current = reactionCount;
  }, [progress, reactionCount]);

  return progress;
}

/** Fills its parent, and rotates `children` about `transformOrigin` during a reaction. */
export function WagLayer({
  reactionCount,
  transformOrigin,
  children,
}: ReactionLayerProps & Pick<ViewStyle, 'transformOrigin'>): ReactElement {
  const progress = useReactionProgress(reactionCount);
  const wagStyle = useAnimatedStyle<ViewStyle>(() => {
    const wagFraction = Math.sin(progress.get() * WAG_COUNT * Math.PI) ** 2;
    return { transform: [{ rotate: `${(wagFraction * WAG_DEGREES).toFixed(2)}deg` }] };
  }, [progress]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, wagStyle]}>
      {children}
    </Animated.View>
  );
}

/** Fills its parent, and shows `children` for a part of each reaction. */
export function BlinkLayer({ reactionCount, children }: ReactionLayerProps): ReactElement {
  const progress = useReactionProgress(reactionCount);
  const blinkStyle = useAnimatedStyle<ViewStyle>(
    () => ({
      opacity: interpolate(progress.get() % 1, [0.1, 0.17, 0.4, 0.48], [0, 1, 1, 0], 'clamp'),
    }),
    [progress],
  );
  return <Animated.View style={[StyleSheet.absoluteFill, blinkStyle]}>{children}</Animated.View>;
}
