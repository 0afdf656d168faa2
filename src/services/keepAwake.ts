import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createErrorLogger } from '../domain/common/logError';

/** The screen stays on while any tag is active. */
export interface KeepAwake {
  keepScreenAwake(tag: string): void;
  allowScreenSleep(tag: string): void;
}

/** Both calls reject while Android has no current activity; the screen then sleeps as usual. */
const logKeepAwakeError = createErrorLogger('Changing the screen timeout');

export const deviceKeepAwake: KeepAwake = {
  keepScreenAwake: (tag) => void activateKeepAwakeAsync(tag).catch(logKeepAwakeError),
  allowScreenSleep: (tag) => void deactivateKeepAwake(tag).catch(logKeepAwakeError),
};
