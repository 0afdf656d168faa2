import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import type { AppServices } from '../src/services/appServices';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { EMULATOR_HOST } from './emulators/emulatorHost';
import { createEmulatorFriendsApi } from './emulators/emulators';

/** Returns the real services, with Firebase pointed at the emulators. */
export function createPhoneServices(): AppServices {
  const persistence = getReactNativePersistence(AsyncStorage);
  return createDeviceServices(createEmulatorFriendsApi({ host: EMULATOR_HOST, persistence }));
}
