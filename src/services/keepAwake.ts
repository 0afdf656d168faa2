import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { logError } from '../domain/common/logError';

/** The screen stays on while any tag is active. */
export interface KeepAwake {
  keepScreenAwake(tag: string): void;
  allowScreenSleep(tag: string): void;
}

/** Both calls reject while Android has no current activity; the screen then sleeps as usual. */
function logKeepAwakeError(error: unknown): void {
  logError('Changing the screen timeout', error);
}

export const deviceKeepAwake: KeepAwake = {
  keepScreenAwake: (tag) => void activateKeepAwakeAsync(tag).catch(logKeepAwakeError),
  allowScreenSleep: (tag) => void deactivateKeepAwake(tag).catch(logKeepAwakeError),
};
