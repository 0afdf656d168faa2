import type { StoreApi } from 'zustand';

import { nicknameSchema, type Signal } from '../../contract/models';
import {
  createProfilePatch,
  reconcileActivity,
  type FriendsList,
  type ListPatch,
} from '../domain/friends/friends';
import { INITIAL_FRIENDS_ACTIVITY, type FriendsActivity } from '../schemas/friendsActivity';
import { FriendsApiError } from '../services/friendsApi';
import type { FriendsClient } from './friendsClient';
import type { SettingsState } from './settingsStore';
import type { StoreContext } from './storeContext';

export interface FriendsData {
  access: 'unknown' | 'deletionPending' | 'introduction' | 'open';
  activity: FriendsActivity;
  isOnline: boolean;
  /** Kept only in memory. Null until the first response. */
  list: FriendsList | null;
  /** The rejection of the latest refresh. */
  error: Error | null;
  /** The newest signal of each sender that `PushService` delivered. */
  pushedSignals: Signal[];
}

export interface FriendsSync {
  /** Never rejects. Concurrent callers share one `listFriends` call. */
  refreshFriends(): Promise<void>;
  /** Sends the nickname and `pushEnabled` if they differ from the server's. Never rejects. */
  syncProfile(): Promise<void>;
  /** Applies `patch` to the list, and to the response of a refresh that is in flight. */
  applyPatch(patch: ListPatch): void;
  updateActivity(change: (activity: FriendsActivity) => FriendsActivity): void;
}

/** Keeps the `FriendsData` of `store` synchronized with storage, the settings and the server. */
export function createFriendsSync(
  { services, repositories }: StoreContext,
  client: FriendsClient,
  settings: StoreApi<SettingsState>,
  { getState, setState }: { getState(): FriendsData; setState(data: Partial<FriendsData>): void },
): FriendsSync {
  let pendingRefresh: Promise<void> | undefined;
  let patchesSinceRequest: ListPatch[] = [];
  let profileQueue = Promise.resolve();

  function updateActivity(change: (activity: FriendsActivity) => FriendsActivity): void {
    const activity = change(getState().activity);
    if (JSON.stringify(activity) === JSON.stringify(getState().activity)) return;
    setState({ activity });
    // A failed write only means that a notice appears again after the next launch.
    repositories.friendsActivity.updateValue(() => activity).catch(() => undefined);
  }

  function applyPatch(patch: ListPatch): void {
    patchesSinceRequest.push(patch);
    const { list } = getState();
    if (list) setState({ list: patch(list) });
  }

  function getProfileFields(): { nickname: string; pushEnabled: boolean } {
    const { nickname, pushEnabled } = settings.getState().settings;
    return { nickname: nicknameSchema.parse(nickname), pushEnabled };
  }

  function isProfileOutdated(): boolean {
    const { list, isOnline } = getState();
    const { nickname, pushEnabled } = getProfileFields();
    if (!list || !isOnline) return false;
    return list.profile.nickname !== nickname || list.profile.pushEnabled !== pushEnabled;
  }

  async function sendProfile(): Promise<void> {
    if (!isProfileOutdated()) return;
    // After a failed read the store holds defaults, which must not replace the server's values.
    await settings.getState().loadSettings();
    if (!isProfileOutdated()) return;
    const { profile } = await client.callServer('updateProfile', getProfileFields());
    applyPatch(
      createProfilePatch({ nickname: profile.nickname, pushEnabled: profile.pushEnabled }),
    );
  }

  function syncProfile(): Promise<void> {
    // After a failure the profile still differs, so the next refresh sends it again.
    profileQueue = profileQueue.then(sendProfile).catch(() => undefined);
    return profileQueue;
  }

  async function loadAccess(): Promise<void> {
    if (await repositories.pendingDeletion.hasValue()) {
      return setState({ access: 'deletionPending', list: null });
    }
    if (getState().access === 'open') return;
    const activity = await repositories.friendsActivity.readValue();
    if (activity) services.push.register();
    setState({
      access: activity ? 'open' : 'introduction',
      activity: activity ?? INITIAL_FRIENDS_ACTIVITY,
    });
  }

  async function fetchList(): Promise<FriendsList> {
    const isNewProfile = getState().activity.userId === null;
    if (isNewProfile) await client.callServer('createProfile', getProfileFields());
    try {
      patchesSinceRequest = [];
      return await client.callServer('listFriends', {});
    } catch (error) {
      const isProfileLost = error instanceof FriendsApiError && error.code === 'no_profile';
      if (!isProfileLost || isNewProfile) throw error;
      setState({ list: null });
      updateActivity(() => ({ ...INITIAL_FRIENDS_ACTIVITY, isListReset: true }));
      return fetchList();
    }
  }

  async function loadList(): Promise<void> {
    setState({ error: null });
    await loadAccess();
    if (getState().access !== 'open' || !getState().isOnline) return;

    const response = await fetchList();
    const list = patchesSinceRequest.reduce((patched, patch) => patch(patched), response);
    setState({ list });
    updateActivity((activity) => reconcileActivity(activity, list));
    void syncProfile();
  }

  return {
    refreshFriends: () =>
      (pendingRefresh ??= loadList()
        .catch((error: Error) => setState({ error }))
        .finally(() => (pendingRefresh = undefined))),
    syncProfile,
    applyPatch,
    updateActivity,
  };
}
