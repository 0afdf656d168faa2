import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { FONT_FAMILIES } from '../constants/typography';

export interface LaunchScreen {
  /** Keeps the splash screen visible until `hide`. */
  keepSplashVisible(): void;
  loadFonts(): Promise<void>;
  hideSplash(): void;
}

export const deviceLaunchScreen: LaunchScreen = {
  keepSplashVisible: () => void preventAutoHideAsync(),
  loadFonts: () =>
    loadAsync({
      [FONT_FAMILIES.regular]: Inter_400Regular,
      [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
      [FONT_FAMILIES.bold]: Inter_700Bold,
      [FONT_FAMILIES.extraBold]: Inter_800ExtraBold,
    }),
  hideSplash: () => hide(),
};
