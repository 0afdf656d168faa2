import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useAppearance, useColors } from '../../hooks/useAppearance';
import type { BreathingProgress } from '../../hooks/useBreathing';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';

const EMPTY_SCALE = 0.72;
const STILL_SCALE = 0.9;

interface BreathingOrbProps {
  state: BreathingProgress;
  size: number;
}

export function BreathingOrb({ state, size }: BreathingOrbProps): ReactElement {
  const colors = useColors();
  const { isMotionReduced } = useAppearance();
  const fullness = useSharedValue(0);

  const startPhaseAnimation = useEffectEvent(() => {
    fullness.set(state.fullness);
    fullness.set(
      withTiming(state.phase === 'inhale' ? 1 : 0, {
        duration: state.remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  });

  // A `withTiming` to the target of a running one keeps the old start time and value, so each
  // phase has one animation, which is cancelled before the next starts.
  useEffect(() => {
    if (isMotionReduced) return;
    startPhaseAnimation();
    return () => cancelAnimation(fullness);
  }, [fullness, isMotionReduced, state.phase, state.resumedAtMs]);

  const orbStyle = useAnimatedStyle(() => {
    const easedFullness = (1 - Math.cos(Math.PI * fullness.get())) / 2;
    const scale = isMotionReduced ? STILL_SCALE : EMPTY_SCALE + (1 - EMPTY_SCALE) * easedFullness;
    return { transform: [{ scale }] };
  }, [fullness, isMotionReduced]);

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        className="absolute inset-[15%] rounded-full bg-primaryTint"
        style={{ boxShadow: `0 0 ${size * 0.25}px ${size * 0.12}px ${colors.primaryTint}` }}
      />
      <View className="absolute inset-0 rounded-full border-[1.5px] border-primary opacity-40" />
      <Animated.View testID="breathing-orb" style={[StyleSheet.absoluteFill, orbStyle]}>
        <View className="absolute inset-[2%] rounded-full bg-primary opacity-[0.07]" />
        <View className="absolute inset-[7%] rounded-full bg-primary opacity-10" />
        <View
          className="absolute inset-[12%] rounded-full"
          style={{ boxShadow: `0 0 48px ${colors.heroStart}` }}
        >
          <LinearGradient
            colors={[colors.heroStart, colors.heroEnd]}
            start={{ x: 0.2, y: 0 }}
            end={{ x: 0.8, y: 1 }}
            style={{ flex: 1, borderRadius: size }}
          />
        </View>
      </Animated.View>
      <AppText variant="title" color="onFill" className="text-center">
        {translate(`breathing.phase.${state.phase}`)}
      </AppText>
      <AppText variant="scene" color="onFill">
        {state.remainingSeconds}
      </AppText>
    </View>
  );
}
