import { logError } from '../domain/common/logError';
import type { FriendsList } from '../domain/friends/friends';
import { type ActionResult, type FriendsAction, performAction } from './friendsActions';
import type { CallServer } from './friendsClient';
import type { FriendsSync } from './friendsSync';
import type { StoreContext } from './storeContext';

/** Tracks one action and its retries. It is kept in the store, so that it survives an unmount. */
export interface Attempt<Action extends FriendsAction = FriendsAction> {
  action: Action;
  /** Is the same on every retry of this attempt, so that the server performs it once. */
  requestId: string;
  status: 'pending' | 'succeeded' | 'failed';
  result?: ActionResult;
  error?: unknown;
}

export interface AttemptActions {
  /** Replaces the previous attempt of the same control. Resolves to true on success. */
  startAttempt(action: FriendsAction): Promise<boolean>;
  retryAttempt(attempt: Attempt): Promise<boolean>;
  dismissAttempts(isMatch: (attempt: Attempt) => boolean): void;
}

interface AttemptStore {
  getState(): { attempts: Attempt[] };
  setState(data: { attempts: Attempt[] }): void;
}

/** A control is identified by the name of its action and by the friend, if any. */
export function isAttemptOf<Name extends FriendsAction['name']>(
  attempt: Attempt,
  name: Name,
  friendId?: string,
): attempt is Attempt<Extract<FriendsAction, { name: Name }>> {
  return attempt.action.name === name && attempt.action.friendId === friendId;
}

function hasTakenEffect(action: FriendsAction, { profile, friends }: FriendsList): boolean {
  if (action.name === 'regenerateCode') return profile.inviteCode !== action.previousCode;
  if (action.name !== 'setDuoDone') return false;
  return friends.some(({ duo }) => duo.id === action.duoId && duo.isDoneBySelf === action.done);
}

/**
 * Reconciles `attempts` with a refreshed `list`. A failed attempt whose effect is in `list` is
 * marked `succeeded`, because only its response was lost. Attempts about former friends are
 * removed.
 */
export function reconcileAttempts(attempts: Attempt[], list: FriendsList): Attempt[] {
  return attempts
    .filter(
      ({ action }) => !action.friendId || list.friends.some(({ id }) => id === action.friendId),
    )
    .map((attempt) =>
      attempt.status === 'failed' && hasTakenEffect(attempt.action, list)
        ? { ...attempt, status: 'succeeded' }
        : attempt,
    );
}

export function createAttemptActions(
  { services }: StoreContext,
  callServer: CallServer,
  { applyPatch, refreshFriends }: FriendsSync,
  { getState, setState }: AttemptStore,
): AttemptActions {
  function storeAttempt(attempt: Attempt): void {
    const { name, friendId } = attempt.action;
    const others = getState().attempts.filter((other) => !isAttemptOf(other, name, friendId));
    setState({ attempts: [...others, attempt] });
  }

  async function runAttempt(action: FriendsAction, requestId: string): Promise<boolean> {
    const previous = getState().attempts.find((other) =>
      isAttemptOf(other, action.name, action.friendId),
    );
    if (previous?.status === 'pending') return false;

    storeAttempt({ action, requestId, status: 'pending' });
    try {
      const result = await performAction(callServer, action, requestId);
      result.patches?.forEach(applyPatch);
      storeAttempt({ action, requestId, status: 'succeeded', result });
      return true;
    } catch (error) {
      logError(action.name, error);
      storeAttempt({ action, requestId, status: 'failed', error });
      return false;
    } finally {
      // A failure can also mean that the list has changed, or that only the response was lost.
      void refreshFriends('background');
    }
  }

  return {
    startAttempt: (action) => runAttempt(action, services.random.createId()),
    retryAttempt: ({ action, requestId }) => runAttempt(action, requestId),
    dismissAttempts: (isMatch) =>
      setState({ attempts: getState().attempts.filter((attempt) => !isMatch(attempt)) }),
  };
}
