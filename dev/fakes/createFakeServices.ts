import type { AppServices } from '../../src/services/appServices';
import { createFakeAudio, type FakeAudio } from './fakeAudio';
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeClock, type FakeClock } from './fakeClock';
import {
  createFakeAccessibility,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLifecycle,
  createFakeNetwork,
  type FakeAccessibility,
  type FakeHaptics,
  type FakeKeepAwake,
  type FakeLifecycle,
  type FakeNetwork,
} from './fakeDevice';
import { createFakeDialer, type FakeDialer } from './fakeDialer';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeFriendsApi, type FakeFriendsApi } from './fakeFriendsApi';
import { createFakeMedia, type FakeMedia } from '../fakeMedia';
import { fakeHashing } from './fakeHashing';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakePush, type FakePush } from '../fakePush';
import { createFakeRandom } from './fakeRandom';
import { createFakeReminders, type FakeReminders } from './fakeReminders';
import { createFakeSpeech, type FakeSpeech } from './fakeSpeech';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeTextSharing, type FakeTextSharing } from './fakeTextSharing';

export interface FakeServices extends AppServices {
  accessibility: FakeAccessibility;
  audio: FakeAudio;
  biometrics: FakeBiometrics;
  clock: FakeClock;
  dialer: FakeDialer;
  files: FakeFiles;
  friendsApi: FakeFriendsApi;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  lifecycle: FakeLifecycle;
  mediaStore: FakeMedia;
  network: FakeNetwork;
  photoPicker: FakePhotoPicker;
  push: FakePush;
  reminders: FakeReminders;
  speech: FakeSpeech;
  storage: FakeStorage;
  textSharing: FakeTextSharing;
}

/** Returns in-memory services for tests and scenarios. */
export function createFakeServices(): FakeServices {
  const clock = createFakeClock();
  return {
    accessibility: createFakeAccessibility(),
    audio: createFakeAudio(),
    biometrics: createFakeBiometrics(),
    clock,
    dialer: createFakeDialer(),
    files: createFakeFiles(),
    friendsApi: createFakeFriendsApi({}, clock),
    haptics: createFakeHaptics(),
    hashing: fakeHashing,
    keepAwake: createFakeKeepAwake(),
    launchScreen: {
      keepSplashVisible: () => undefined,
      loadFonts: async () => undefined,
      hideSplash: () => undefined,
    },
    lifecycle: createFakeLifecycle(),
    mediaStore: createFakeMedia(),
    network: createFakeNetwork(),
    photoPicker: createFakePhotoPicker(),
    push: createFakePush(),
    random: createFakeRandom(),
    reminders: createFakeReminders(),
    screenPrivacy: { coverAppSwitcher: () => () => undefined },
    speech: createFakeSpeech(),
    storage: createFakeStorage(),
    textSharing: createFakeTextSharing(),
  };
}
