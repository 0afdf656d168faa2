import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';

import { nicknameSchema } from '../../contract/models';
import { createErrorLogger, logError } from '../domain/common/logError';
import { shareInFlightCall } from '../domain/common/shareInFlightCall';
import {
  createProfilePatch,
  reconcileActivity,
  type FriendsList,
  type ListPatch,
} from '../domain/friends/friends';
import { INITIAL_FRIENDS_ACTIVITY, type FriendsActivity } from '../schemas/friendsActivity';
import { FriendsApiError } from '../services/friendsApi';
import { type Attempt, reconcileAttempts } from './friendsAttempts';
import type { CallServer } from './friendsClient';
import type { SettingsState } from './settingsStore';
import type { StoreContext } from './storeContext';

/** A Friends screen that gains focus refreshes a list of at least this age. */
export const LIST_MAX_AGE_MS = 60_000;

export interface FriendsData {
  access: 'unknown' | 'deletionPending' | 'introduction' | 'open';
  activity: FriendsActivity;
  /** The phone's network status, which can be stale. A successful call sets it to true. */
  isOnline: boolean;
  /** Kept only in memory. Null until the first response. */
  list: FriendsList | null;
  /** The phone's time at the latest `listFriends` response, or 0. */
  refreshedAtMs: number;
  /** True during a refresh that the user requested. */
  isRefreshing: boolean;
  /** The rejection of the latest refresh, or null. */
  error: unknown;
  attempts: Attempt[];
}

/**
 * - `user`: shows a waiting state, and calls even when `isOnline` is false.
 * - `lifecycle`: launch, foreground, reconnection or the change of date.
 * - `focus`: calls only if the list is older than `LIST_MAX_AGE_MS`.
 * - `background`: a poll, or the refresh after an action. Its failure is not shown over a loaded list.
 */
export type RefreshTrigger = 'user' | 'lifecycle' | 'focus' | 'background';

export interface FriendsSync {
  /** Never rejects. Concurrent callers share one `listFriends` call. */
  refreshFriends(trigger: RefreshTrigger): Promise<void>;
  /** Sends the nickname and `pushEnabled` if they differ from the server's. Never rejects. */
  syncProfile(): Promise<void>;
  /** Applies `patch` to the list, and to the response of a refresh that is in flight. */
  applyPatch(patch: ListPatch): void;
  updateActivity(applyChange: (activity: FriendsActivity) => FriendsActivity): void;
}

/** Keeps the `FriendsData` of `store` synchronized with storage, the settings and the server. */
export function createFriendsSync(
  { services, repositories }: StoreContext,
  callServer: CallServer,
  settings: StoreApi<SettingsState>,
  { getState, setState }: { getState(): FriendsData; setState(data: Partial<FriendsData>): void },
): FriendsSync {
  const accessLoad = shareInFlightCall(loadAccess);
  const listLoad = shareInFlightCall(loadList);
  const profileMutex = new Mutex();
  let patchesSinceRequest: ListPatch[] = [];

  function updateActivity(applyChange: (activity: FriendsActivity) => FriendsActivity): void {
    const activity = applyChange(getState().activity);
    if (JSON.stringify(activity) === JSON.stringify(getState().activity)) return;
    setState({ activity });
    // A failed write only means that a notice appears again after the next launch.
    repositories.friendsActivity
      .updateValue(() => activity)
      .catch(createErrorLogger('updateActivity'));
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
    const { profile } = await callServer('updateProfile', getProfileFields());
    applyPatch(
      createProfilePatch({ nickname: profile.nickname, pushEnabled: profile.pushEnabled }),
    );
  }

  function syncProfile(): Promise<void> {
    // After a failure the profile still differs, so the next refresh sends it again.
    return profileMutex.runExclusive(sendProfile).catch(createErrorLogger('syncProfile'));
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
    if (isNewProfile) await callServer('createProfile', getProfileFields());
    try {
      patchesSinceRequest = [];
      return await callServer('listFriends', {});
    } catch (error) {
      const isProfileLost = error instanceof FriendsApiError && error.code === 'no_profile';
      if (!isProfileLost || isNewProfile) throw error;
      setState({ list: null });
      updateActivity(() => ({ ...INITIAL_FRIENDS_ACTIVITY, isListReset: true }));
      return fetchList();
    }
  }

  async function loadList(): Promise<void> {
    const response = await fetchList();
    const list = patchesSinceRequest.reduce((patched, patch) => patch(patched), response);
    setState({
      list,
      refreshedAtMs: services.clock.getNow().getTime(),
      error: null,
      attempts: reconcileAttempts(getState().attempts, list),
    });
    updateActivity((activity) => reconcileActivity(activity, list));
    void syncProfile();
  }

  function shouldLoadList(trigger: RefreshTrigger): boolean {
    const { access, isOnline, list, refreshedAtMs } = getState();
    if (access !== 'open') return false;
    if (trigger === 'user') return true;
    const ageMs = Math.abs(services.clock.getNow().getTime() - refreshedAtMs);
    return isOnline && (trigger !== 'focus' || !list || ageMs >= LIST_MAX_AGE_MS);
  }

  async function refreshFriends(trigger: RefreshTrigger): Promise<void> {
    if (trigger === 'user') setState({ isRefreshing: true, error: null });
    try {
      await accessLoad.runTask();
      if (shouldLoadList(trigger)) await listLoad.runTask();
      else if (getState().access !== 'open') setState({ error: null });
    } catch (error) {
      logError('refreshFriends', error);
      if (trigger !== 'background' || !getState().list) setState({ error });
    }
    if (trigger === 'user') setState({ isRefreshing: false });
  }

  return { refreshFriends, syncProfile, applyPatch, updateActivity };
}
