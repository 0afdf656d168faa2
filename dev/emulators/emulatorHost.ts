import { EMULATOR_LOOPBACK_HOST } from './emulators';

export const EMULATOR_HOST = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? EMULATOR_LOOPBACK_HOST;
