import type { Accessibility } from './accessibility';
import type { Audio } from './audio';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Dialer } from './dialer';
import type { Files } from './files';
import type { FriendsApi } from './friendsApi';
import type { Haptics } from './haptics';
import type { Hashing } from './hashing';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { LaunchScreen } from './launchScreen';
import type { Lifecycle } from './lifecycle';
import type { MediaStore } from './mediaStore';
import type { Network } from './network';
import type { PhotoPicker } from './photoPicker';
import type { PushService } from './push';
import type { Random } from './random';
import type { Reminders } from './reminders';
import type { ScreenPrivacy } from './screenPrivacy';
import type { Speech } from './speech';
import type { TextSharing } from './textSharing';

/** Holds every device and network dependency. An entry point builds it and passes it to `App`. */
export interface AppServices {
  accessibility: Accessibility;
  audio: Audio;
  biometrics: Biometrics;
  clock: Clock;
  dialer: Dialer;
  files: Files;
  friendsApi: FriendsApi;
  haptics: Haptics;
  hashing: Hashing;
  keepAwake: KeepAwake;
  launchScreen: LaunchScreen;
  lifecycle: Lifecycle;
  mediaStore: MediaStore;
  network: Network;
  photoPicker: PhotoPicker;
  push: PushService;
  random: Random;
  reminders: Reminders;
  screenPrivacy: ScreenPrivacy;
  speech: Speech;
  storage: KeyValueStorage;
  textSharing: TextSharing;
}
