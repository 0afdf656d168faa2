import { createStore, type StoreApi } from 'zustand';

import type { Friend, Signal } from '../../contract/models';
import { markEventsSeen } from '../domain/friends/friendEvents';
import { createSignalPatch } from '../domain/friends/friends';
import { INITIAL_FRIENDS_ACTIVITY } from '../schemas/friendsActivity';
import { type AttemptActions, createAttemptActions } from './friendsAttempts';
import { createServerCaller } from './friendsClient';
import { createFriendsSync, type FriendsData, type FriendsSync } from './friendsSync';
import type { SettingsState } from './settingsStore';
import type { StoreContext } from './storeContext';

export interface FriendsState
  extends FriendsData, AttemptActions, Pick<FriendsSync, 'refreshFriends' | 'syncProfile'> {
  setOnline(isOnline: boolean): void;
  receiveSignal(signal: Signal): void;
  /** Stores the consent, then creates the profile. It rejects only if the write fails. */
  acceptIntroduction(): Promise<void>;
  /** Marks every current event of `friend` as seen. */
  markSeen(friend: Friend): void;
  dismissListReset(): void;
}

export function createFriendsStore(
  context: StoreContext,
  settings: StoreApi<SettingsState>,
): StoreApi<FriendsState> {
  return createStore<FriendsState>((set, get, store) => {
    const callServer = createServerCaller(context, () => set({ isOnline: true, error: null }));
    const sync = createFriendsSync(context, callServer, settings, store);
    const { refreshFriends, syncProfile, applyPatch, updateActivity } = sync;

    return {
      access: 'unknown',
      activity: INITIAL_FRIENDS_ACTIVITY,
      isOnline: true,
      list: null,
      refreshedAtMs: 0,
      isRefreshing: false,
      error: null,
      attempts: [],
      ...createAttemptActions(context, callServer, sync, store),
      refreshFriends,
      syncProfile,
      setOnline: (isOnline) => set({ isOnline }),
      receiveSignal: (signal) => applyPatch(createSignalPatch(signal)),
      async acceptIntroduction() {
        const { friendsActivity } = context.repositories;
        await friendsActivity.updateValue((stored) => stored ?? INITIAL_FRIENDS_ACTIVITY);
        await refreshFriends('user');
      },
      markSeen(friend) {
        const { list } = get();
        if (list) updateActivity((activity) => markEventsSeen(list, activity, friend));
      },
      dismissListReset: () => updateActivity((activity) => ({ ...activity, isListReset: false })),
    };
  });
}
