import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import type { ThemeId } from '../../schemas/content';
import { Artwork } from '../sos/Artwork';
import { THEME_IMAGES } from './themeImages';

/** Keeps the subject in view when a wide container crops the top and the bottom. */
const SUBJECT_POSITION = { left: '50%', top: '82%' } as const;
const DIMMING_COLOR = '#040E2070';

/** A theme's decorative picture. It covers its parent, which sets the size and clips the corners. */
export const ThemeIllustration = memo(function ThemeIllustration({
  themeId,
}: {
  themeId: ThemeId;
}): ReactElement {
  const { colorScheme } = useAppearance();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Artwork source={THEME_IMAGES[themeId]} contentPosition={SUBJECT_POSITION} />
      {colorScheme === 'dark' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: DIMMING_COLOR }]} />
      )}
    </View>
  );
});
