import { useCallback, useEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  createBallFlight,
  getBallPose,
  INITIAL_BALL_POSE,
  type BallFlight,
  type BallPose,
} from '../../domain/sos/ball';
import { useAppearance } from '../../hooks/useAppearance';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsActive } from '../../hooks/useIsActive';

/** Above this height, in scene units, the companion looks up at the ball. */
const HIGH_MIN_HEIGHT = 130;

interface Ball {
  pose: Readonly<SharedValue<BallPose>>;
  isHigh: boolean;
  /** Bounces the ball. Under reduced motion it alternates between the apex and the lawn. */
  hitBall(apexHeight: number): void;
}

/** Runs the ball on the UI thread. React renders only when `isHigh` changes. */
export function useBall(): Ball {
  const { isMotionReduced } = useAppearance();
  const isActive = useIsActive();
  const playImpact = useHaptics();
  const [isHigh, setIsHigh] = useState(false);
  const stillPose = useSharedValue(INITIAL_BALL_POSE);
  const flight = useSharedValue<BallFlight | null>(null);
  const elapsedSeconds = useSharedValue(0);

  const pose = useDerivedValue(() => {
    const currentFlight = flight.get();
    return currentFlight ? getBallPose(currentFlight, elapsedSeconds.get()) : stillPose.get();
  }, [elapsedSeconds, flight, stillPose]);

  useAnimatedReaction(
    () => pose.get(),
    (current, previous) => {
      if (!previous) return;
      if (current.landingCount > previous.landingCount) scheduleOnRN(playImpact, 'light');
      const isNowHigh = current.height > HIGH_MIN_HEIGHT;
      const wasHigh = previous.height > HIGH_MIN_HEIGHT;
      if (isNowHigh !== wasHigh) scheduleOnRN(setIsHigh, isNowHigh);
    },
    [playImpact, pose],
  );

  const stopAtHeight = useCallback(
    (height: number) => {
      stillPose.set({ ...INITIAL_BALL_POSE, x: pose.get().x, height });
      flight.set(null);
      elapsedSeconds.set(0);
    },
    [elapsedSeconds, flight, pose, stillPose],
  );

  // Stops a flight, and its vibrations, when the screen is hidden or the motion setting changes.
  useEffect(() => stopAtHeight(0), [stopAtHeight, isActive, isMotionReduced]);

  function hitBall(apexHeight: number): void {
    if (isMotionReduced) {
      stopAtHeight(isHigh ? 0 : apexHeight);
      if (isHigh) playImpact('light');
      return;
    }
    const nextFlight = createBallFlight(pose.get(), apexHeight);
    elapsedSeconds.set(0);
    flight.set(nextFlight);
    elapsedSeconds.set(
      withTiming(nextFlight.durationSeconds, {
        duration: nextFlight.durationSeconds * 1000,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }

  return { pose, isHigh, hitBall };
}
