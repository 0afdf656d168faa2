import { deviceAccessibility } from './accessibility';
import type { AppServices } from './appServices';
import { createDeviceAudio } from './audio';
import { deviceBiometrics } from './biometrics';
import { deviceClock } from './clock';
import { deviceDialer } from './dialer';
import { deviceFiles } from './files';
import type { FriendsApi } from './friendsApi';
import { deviceHaptics } from './haptics';
import { deviceHashing } from './hashing';
import { deviceKeepAwake } from './keepAwake';
import { deviceStorage } from './keyValueStorage';
import { deviceLaunchScreen } from './launchScreen';
import { deviceLifecycle } from './lifecycle';
import { deviceMediaStore } from './mediaStore';
import { createDeviceNetwork } from './network';
import { devicePhotoPicker } from './photoPicker';
import { disconnectedPush } from './push';
import { deviceRandom } from './random';
import { deviceReminders } from './reminders';
import { deviceScreenPrivacy } from './screenPrivacy';
import { createDeviceSpeech } from './speech';
import { deviceTextSharing } from './textSharing';

export function createDeviceServices(friendsApi: FriendsApi): AppServices {
  return {
    accessibility: deviceAccessibility,
    audio: createDeviceAudio(),
    biometrics: deviceBiometrics,
    clock: deviceClock,
    dialer: deviceDialer,
    files: deviceFiles,
    friendsApi,
    haptics: deviceHaptics,
    hashing: deviceHashing,
    keepAwake: deviceKeepAwake,
    launchScreen: deviceLaunchScreen,
    lifecycle: deviceLifecycle,
    mediaStore: deviceMediaStore,
    network: createDeviceNetwork(),
    photoPicker: devicePhotoPicker,
    push: disconnectedPush,
    random: deviceRandom,
    reminders: deviceReminders,
    screenPrivacy: deviceScreenPrivacy,
    speech: createDeviceSpeech(),
    storage: deviceStorage,
    textSharing: deviceTextSharing,
  };
}
