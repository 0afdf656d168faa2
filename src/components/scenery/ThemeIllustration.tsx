import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance, useColors } from '../../hooks/useAppearance';
import type { ThemeId } from '../../schemas/content';
import { Artwork } from '../ui/Artwork';
import { THEME_IMAGES, THEME_SKY_COLORS } from './themeImages';

/** Keeps the subject in view when a wide container crops the top and the bottom. */
const SUBJECT_POSITION = { left: '50%', top: '82%' } as const;
const DIMMING_COLOR = '#040E2070';
const SKY_FADE_STYLES = { light: { height: 20 }, dark: { height: 56 } };

/** The dark scheme uses the screen's background, because the header stays visible on scroll. */
function useSkyColor(themeId: ThemeId): string {
  const { background } = useColors();
  return useAppearance().colorScheme === 'dark' ? background : THEME_SKY_COLORS[themeId];
}

interface ThemeIllustrationProps {
  themeId: ThemeId;
  /** The top edge fades into the colour of the `ThemeSky` above it. */
  isBelowSky?: boolean;
}

/** A theme's decorative picture. It covers its parent, which sets the size and clips the corners. */
export const ThemeIllustration = memo(function ThemeIllustration({
  themeId,
  isBelowSky = false,
}: ThemeIllustrationProps): ReactElement {
  const { colorScheme } = useAppearance();
  const skyColor = useSkyColor(themeId);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Artwork source={THEME_IMAGES[themeId]} contentPosition={SUBJECT_POSITION} />
      {colorScheme === 'dark' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: DIMMING_COLOR }]} />
      )}
      {isBelowSky && (
        <LinearGradient colors={[skyColor, `${skyColor}00`]} style={SKY_FADE_STYLES[colorScheme]} />
      )}
    </View>
  );
});

/** Covers its parent with the colour that continues a theme's picture upwards. */
export function ThemeSky({ themeId }: { themeId: ThemeId }): ReactElement {
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: useSkyColor(themeId) }]} />;
}
