import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import regularFont from '../../assets/fonts/Inter_400Regular.ttf';
import semiBoldFont from '../../assets/fonts/Inter_600SemiBold.ttf';
import boldFont from '../../assets/fonts/Inter_700Bold.ttf';
import extraBoldFont from '../../assets/fonts/Inter_800ExtraBold.ttf';
import { FONT_FAMILIES } from '../constants/typography';

export interface LaunchScreen {
  /** Keeps the splash screen visible until `hideSplash`. */
  keepSplashVisible(): void;
  loadFonts(): Promise<void>;
  hideSplash(): void;
}

export const deviceLaunchScreen: LaunchScreen = {
  keepSplashVisible: () => void preventAutoHideAsync(),
  loadFonts: () =>
    loadAsync({
      [FONT_FAMILIES.regular]: regularFont,
      [FONT_FAMILIES.semiBold]: semiBoldFont,
      [FONT_FAMILIES.bold]: boldFont,
      [FONT_FAMILIES.extraBold]: extraBoldFont,
    }),
  hideSplash: () => hide(),
};
