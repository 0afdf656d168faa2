import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { pressControl } from '../../test/renderApp';
import { renderWithDeviceServices } from '../../test/renderWithDeviceServices';
import { deviceScreenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const CARD_ROUTE = { name: 'CardDisplay', params: { cardId: 'quiet' } };
const IS_IOS = Platform.OS === 'ios';

let nativeWindow;

function renderOnVersion(version, setup) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return renderWithDeviceServices({ screenPrivacy: deviceScreenPrivacy }, setup);
}

beforeEach(() => {
  const state = { isSecure: false, blurIntensity: 0 };
  nativeWindow = state;
  ScreenCapture.preventScreenCaptureAsync.mockImplementation(async () => (state.isSecure = true));
  ScreenCapture.allowScreenCaptureAsync.mockImplementation(async () => (state.isSecure = false));
  ScreenCapture.enableAppSwitcherProtectionAsync.mockImplementation(
    async (intensity = 0.5) => (state.blurIntensity = intensity),
  );
  ScreenCapture.disableAppSwitcherProtectionAsync.mockImplementation(
    async () => (state.blurIntensity = 0),
  );
});

if (IS_IOS) {
  it.each([
    ['the diary', { tab: 'Diary' }],
    ['a card', { route: CARD_ROUTE }],
  ])('fully blurs %s in the app switcher and allows screenshots', async (_name, setup) => {
    await renderOnVersion('27.0', setup);

    expect(nativeWindow).toEqual({ isSecure: false, blurIntensity: 1 });
  });
} else {
  it('allows screenshots on Android 13, where the activity covers the app switcher', async () => {
    await renderOnVersion(33, { tab: 'Diary' });

    expect(nativeWindow.isSecure).toBe(false);
  });

  describe('on Android 12', () => {
    it('makes the window secure by default', async () => {
      await renderOnVersion(32, { tab: 'Diary' });

      expect(nativeWindow.isSecure).toBe(true);
    });

    it('allows screenshots of a card', async () => {
      await renderOnVersion(32, { route: CARD_ROUTE });

      expect(nativeWindow.isSecure).toBe(false);
    });

    it("allows screenshots of the user's own card", async () => {
      const params = { text: 'Moro na Lapa', isOwnCard: true };
      await renderOnVersion(32, { route: { name: 'CardDisplay', params } });

      expect(nativeWindow.isSecure).toBe(false);
    });

    it('makes the window secure for a phrase or a conversation line in full screen', async () => {
      await renderOnVersion(32, { route: { name: 'CardDisplay', params: { text: 'Bom dia' } } });

      expect(nativeWindow.isSecure).toBe(true);
    });

    it('makes the window secure again when another screen covers the card', async () => {
      await renderOnVersion(32, { route: CARD_ROUTE });

      await pressControl(/CVV 188/);

      expect(nativeWindow.isSecure).toBe(true);
    });
  });
}
