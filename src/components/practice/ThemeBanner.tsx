import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ThemeId } from '../../schemas/content';
import { ThemeIllustration } from '../scenery/ThemeIllustration';

/** The height that shows the picture without its plain top band, relative to the window's width. */
const HEIGHT_RATIO = 0.48;
const MAX_HEIGHT = 300;

/** A theme's picture, below a header whose background is `ThemeSky`. */
export function ThemeBanner({ themeId }: { themeId: ThemeId }): ReactElement {
  const height = Math.min(useWindowDimensions().width * HEIGHT_RATIO, MAX_HEIGHT);
  return (
    <View className="overflow-hidden rounded-b-header" style={{ height }}>
      <ThemeIllustration themeId={themeId} isBelowSky />
    </View>
  );
}
