import type { CallableResponse } from '../../contract/callables';
import type { Signal } from '../../contract/models';
import type { FriendsApi } from './friendsApi';
import type { Unsubscribe } from './subscription';

/** Delivers the paws and presets that the app gives notice of. */
export interface PushService {
  /** Starts delivery. The app calls it only after the user has accepted Friends. */
  register(): void;
  setEnabled(isEnabled: boolean): void;
  /** A signal can be delivered again after a later `register`. */
  onSignal(handler: (signal: Signal) => void): Unsubscribe;
}

/**
 * Returns the `PushService` without a vendor, and the `friendsApi` that the app must use with it.
 * The service emits the new signals of each `listFriends` response, so the refresh on foreground
 * and on focus is one call. Nothing arrives while the app is closed.
 */
export function createRefreshPush(baseApi: FriendsApi): {
  push: PushService;
  friendsApi: FriendsApi;
} {
  const handlers = new Set<(signal: Signal) => void>();
  /** The signal ids of the latest emitted response, or null before `register`. */
  let emittedIds: Set<string> | null = null;
  let isEnabled = true;

  function emitNewSignals(signals: Signal[]): void {
    const previousIds = emittedIds;
    if (!previousIds || !isEnabled) return;
    emittedIds = new Set(signals.map(({ id }) => id));
    for (const signal of signals) {
      if (!previousIds.has(signal.id)) handlers.forEach((handler) => handler(signal));
    }
  }

  return {
    push: {
      register: () => void (emittedIds = new Set()),
      setEnabled: (value) => void (isEnabled = value),
      onSignal(handler) {
        handlers.add(handler);
        return () => void handlers.delete(handler);
      },
    },
    friendsApi: {
      ...baseApi,
      async callFunction(name, request) {
        const response = await baseApi.callFunction(name, request);
        if (name === 'listFriends') {
          emitNewSignals((response as CallableResponse<'listFriends'>).signals);
        }
        return response;
      },
    },
  };
}
