import { useEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const REACTION_DURATION_MS = 900;
const WAG_COUNT = 2;
const WAG_DEGREES = -14;

interface ReactionStyles {
  tailStyle: AnimatedStyle<ViewStyle>;
  eyelidStyle: AnimatedStyle<ViewStyle>;
}

/** Plays one wag and blink each time `reactionCount` increases, and none on mount. */
export function useReactionStyles(reactionCount: number): ReactionStyles {
  const progress = useSharedValue(0);
  const previousCount = useRef(reactionCount);

  useEffect(() => {
    if (reactionCount > previousCount.current) {
      // One unit of `progress` is one reaction; a running reaction finishes before the next starts.
      const current = progress.get();
      const target = Math.ceil(current) + 1;
      const duration = (target - current) * REACTION_DURATION_MS;
      progress.set(withTiming(target, { duration, easing: Easing.linear }));
    }
    previousCount.current = reactionCount;
  }, [progress, reactionCount]);

  const tailStyle = useAnimatedStyle<ViewStyle>(() => {
    const wagFraction = Math.sin(progress.get() * WAG_COUNT * Math.PI) ** 2;
    return { transform: [{ rotate: `${(wagFraction * WAG_DEGREES).toFixed(2)}deg` }] };
  }, [progress]);
  const eyelidStyle = useAnimatedStyle<ViewStyle>(
    () => ({
      opacity: interpolate(progress.get() % 1, [0.1, 0.17, 0.4, 0.48], [0, 1, 1, 0], 'clamp'),
    }),
    [progress],
  );

  return { tailStyle, eyelidStyle };
}
