import { createStore, type StoreApi } from 'zustand';

import type { Signal } from '../../contract/models';
import {
  addPushedSignal,
  createAdditionPatch,
  createDuoPatch,
  createProfilePatch,
  createRemovalPatch,
} from '../domain/friends/friends';
import { INITIAL_FRIENDS_ACTIVITY } from '../schemas/friendsActivity';
import { FriendsApiError, type FriendsApiErrorCode } from '../services/friendsApi';
import { createFriendsClient } from './friendsClient';
import { createFriendsSync, type FriendsData, type FriendsSync } from './friendsSync';
import type { SettingsState } from './settingsStore';
import type { StoreContext } from './storeContext';

/** Refusals which show that the list in memory is out of date. */
const STALE_LIST_ERROR_CODES: FriendsApiErrorCode[] = ['no_profile', 'not_friends', 'duo_expired'];

export interface FriendsState
  extends FriendsData, Pick<FriendsSync, 'refreshFriends' | 'syncProfile'> {
  setOnline(isOnline: boolean): void;
  receiveSignal(signal: Signal): void;
  /** Stores the consent, then creates the profile. It rejects only if the write fails. */
  acceptIntroduction(): Promise<void>;
  /** Ends the notices of the events of `friendId` up to the server time `seenAt`. */
  markSeen(friendId: string, seenAt: string): void;
  dismissListReset(): void;
  regenerateCode(): Promise<void>;
  /** Resolves to the id of the friend. */
  redeemCode(code: string): Promise<string>;
  removeFriend(friendId: string): Promise<void>;
  /** Resolves to the server time of the signal, as does `sendPreset`. */
  sendPaw(friendId: string): Promise<string>;
  sendPreset(friendId: string, presetId: number): Promise<string>;
  setDuoDone(duoId: string, done: boolean): Promise<void>;
}

export function createFriendsStore(
  context: StoreContext,
  settings: StoreApi<SettingsState>,
): StoreApi<FriendsState> {
  const client = createFriendsClient(context);

  return createStore<FriendsState>((set, _get, store) => {
    const { refreshFriends, syncProfile, applyPatch, updateActivity } = createFriendsSync(
      context,
      client,
      settings,
      store,
    );

    function refreshIfStale(error: unknown): never {
      if (error instanceof FriendsApiError && STALE_LIST_ERROR_CODES.includes(error.code)) {
        void refreshFriends();
      }
      throw error;
    }

    return {
      access: 'unknown',
      activity: INITIAL_FRIENDS_ACTIVITY,
      isOnline: true,
      list: null,
      error: null,
      pushedSignals: [],
      refreshFriends,
      syncProfile,
      setOnline: (isOnline) => set({ isOnline }),
      receiveSignal: (signal) =>
        set(({ pushedSignals }) => ({ pushedSignals: addPushedSignal(pushedSignals, signal) })),
      async acceptIntroduction() {
        const { friendsActivity } = context.repositories;
        await friendsActivity.updateValue((stored) => stored ?? INITIAL_FRIENDS_ACTIVITY);
        await refreshFriends();
      },
      markSeen: (friendId, seenAt) =>
        updateActivity((activity) => ({
          ...activity,
          seenAtByFriendId: { ...activity.seenAtByFriendId, [friendId]: seenAt },
        })),
      dismissListReset: () => updateActivity((activity) => ({ ...activity, isListReset: false })),
      async regenerateCode() {
        const { inviteCode } = await client
          .callIdempotently('regenerateCode', {})
          .catch(refreshIfStale);
        applyPatch(createProfilePatch({ inviteCode }));
      },
      async redeemCode(code) {
        const { friend } = await client.callServer('redeemCode', { code }).catch(refreshIfStale);
        applyPatch(createAdditionPatch(friend));
        return friend.id;
      },
      async removeFriend(friendId) {
        const request = { friendId };
        const { inviteCode } = await client
          .callIdempotently('removeFriend', request)
          .catch(refreshIfStale);
        applyPatch(createRemovalPatch(friendId));
        applyPatch(createProfilePatch({ inviteCode }));
      },
      sendPaw: (friendId) =>
        client.callIdempotently('sendPaw', { friendId }).then(({ at }) => at, refreshIfStale),
      sendPreset: (friendId, presetId) =>
        client
          .callIdempotently('sendPreset', { friendId, presetId })
          .then(({ at }) => at, refreshIfStale),
      async setDuoDone(duoId, done) {
        const { duo } = await client
          .callServer('setDuoDone', { duoId, done })
          .catch(refreshIfStale);
        applyPatch(createDuoPatch(duo));
      },
    };
  });
}
