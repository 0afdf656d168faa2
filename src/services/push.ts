import type { Signal } from '../../contract/models';
import type { Unsubscribe } from './subscription';

/** Delivers paws and presets between two refreshes of the friends list. */
export interface PushService {
  /** Starts delivery. The app calls it only after the user has accepted Friends. */
  register(): void;
  setEnabled(isEnabled: boolean): void;
  /** A signal can be delivered again after a later `register`. */
  onSignal(handler: (signal: Signal) => void): Unsubscribe;
}

/** The app has no push vendor, so nothing is delivered: signals arrive with `listFriends`. */
export const disconnectedPush: PushService = {
  register: () => undefined,
  setEnabled: () => undefined,
  onSignal: () => () => undefined,
};
