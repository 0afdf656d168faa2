import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen stays on while any tag is active. */
export interface KeepAwake {
  activate(tag: string): void;
  deactivate(tag: string): void;
}

// Both calls reject while Android has no current activity; the screen then sleeps as usual.
export const deviceKeepAwake: KeepAwake = {
  activate: (tag) => void activateKeepAwakeAsync(tag).catch(() => undefined),
  deactivate: (tag) => void deactivateKeepAwake(tag).catch(() => undefined),
};
