import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../../hooks/useAppearance';

/** Fills its parent with the gradient of a screen's main card. Text on it uses `onFill`. */
export function HeroGradient(): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
