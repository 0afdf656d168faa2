import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { LARGE_TEXT_SCALE } from '../../constants/typography';
import { combineTextScales } from '../../domain/interaction/textScale';
import { type Appearance, AppearanceContext } from '../../hooks/useAppearance';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../hooks/useStores';

/** Combines the phone's display settings with the app's comfort settings. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { accessibility } = useServices();
  const settings = useSettingsStore((state) => state.settings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const [isSystemMotionReduced, setIsSystemMotionReduced] = useState(false);
  useEffect(() => accessibility.watchReducedMotion(setIsSystemMotionReduced), [accessibility]);

  const colorScheme = settings.colorScheme === 'system' ? systemScheme : settings.colorScheme;
  const textScale = combineTextScales(fontScale, settings.textScale);
  const isMotionReduced = isSystemMotionReduced || !settings.isMotionEnabled;
  const { isPaletteMuted, isLineSpacingWide } = settings;
  const appearance = useMemo<Appearance>(
    () => ({
      colorScheme,
      isPaletteMuted,
      isLineSpacingWide,
      textScale,
      isLargeText: textScale >= LARGE_TEXT_SCALE,
      isMotionReduced,
    }),
    [colorScheme, isPaletteMuted, isLineSpacingWide, textScale, isMotionReduced],
  );

  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
