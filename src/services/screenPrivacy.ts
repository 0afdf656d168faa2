import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createErrorLogger } from '../domain/common/logError';
import type { Unsubscribe } from './subscription';

/** The default intensity of 0.5 is only a partial blur. */
const FULL_BLUR_INTENSITY = 1;

/** From Android 13, plugins/withoutRecentsScreenshot.js covers the app switcher. */
const RECENTS_SETTING_MIN_API_LEVEL = 33;

export interface ScreenPrivacy {
  /**
   * Hides the app in the app switcher until the returned function is called. Before Android 13 that
   * also blocks screenshots, so a capturable screen is not hidden there.
   */
  coverAppSwitcher(options: { isCapturable: boolean }): Unsubscribe;
}

function startCover(
  enableCover: () => Promise<void>,
  disableCover: () => Promise<void>,
): Unsubscribe {
  enableCover().catch(createErrorLogger('Covering the app switcher'));
  return () => {
    disableCover().catch(createErrorLogger('Uncovering the app switcher'));
  };
}

export const deviceScreenPrivacy: ScreenPrivacy = {
  coverAppSwitcher({ isCapturable }) {
    if (Platform.OS === 'ios') {
      return startCover(
        () => enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY),
        disableAppSwitcherProtectionAsync,
      );
    }
    const needsSecureWindow =
      Platform.OS === 'android' && Platform.Version < RECENTS_SETTING_MIN_API_LEVEL;
    if (!needsSecureWindow || isCapturable) return () => undefined;
    return startCover(preventScreenCaptureAsync, allowScreenCaptureAsync);
  },
};
