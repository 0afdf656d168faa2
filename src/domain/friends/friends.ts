import type { CallableResponse } from '../../../contract/callables';
import { INVITE_CODE_LENGTH, isValidInviteCode } from '../../../contract/codes';
import type { Friend, Profile, Signal } from '../../../contract/models';
import type { FriendsActivity } from '../../schemas/friendsActivity';
import { compareNewestFirst } from '../common/dates';
import { extractCode } from '../common/extractCode';

export type FriendsList = CallableResponse<'listFriends'>;
/** The result of an action. It is idempotent, so it also applies to a list that includes it. */
export type ListPatch = (list: FriendsList) => FriendsList;

/** Returns the code that `input` is, or the only code in a pasted invitation, or null. */
export function parseInviteCode(input: string): string | null {
  const code = extractCode(input, INVITE_CODE_LENGTH);
  return isValidInviteCode(code) ? code : null;
}

export function createProfilePatch(fields: Partial<Profile>): ListPatch {
  return (list) => ({ ...list, profile: { ...list.profile, ...fields } });
}

export function createAdditionPatch(friend: Friend): ListPatch {
  return (list) =>
    list.friends.some(({ id }) => id === friend.id)
      ? list
      : { ...list, friends: [...list.friends, friend] };
}

export function createRemovalPatch(friendId: string): ListPatch {
  return (list) => ({
    ...list,
    friends: list.friends.filter(({ id }) => id !== friendId),
    signals: list.signals.filter((signal) => signal.friendId !== friendId),
  });
}

export function createDuoPatch(duo: Friend['duo']): ListPatch {
  return (list) => ({
    ...list,
    friends: list.friends.map((friend) => (friend.duo.id === duo.id ? { ...friend, duo } : friend)),
  });
}

/** Returns the signals that `friendId` sent, newest first. */
export function getSignalsFrom({ signals }: FriendsList, friendId: string): Signal[] {
  return signals.filter((signal) => signal.friendId === friendId);
}

/** Records whose `list` this is, and drops the entries of people who have left it. */
export function reconcileActivity(activity: FriendsActivity, list: FriendsList): FriendsActivity {
  const { userId } = list.profile;
  const hasUserChanged = activity.userId !== null && activity.userId !== userId;
  return {
    userId,
    seenAtByFriendId: Object.fromEntries(
      Object.entries(activity.seenAtByFriendId).filter(([friendId]) =>
        list.friends.some(({ id }) => id === friendId),
      ),
    ),
    isListReset: activity.isListReset || hasUserChanged,
  };
}

/** Keeps only the newest signal of each sender. */
export function addPushedSignal(signals: Signal[], signal: Signal): Signal[] {
  const previous = signals.find(({ friendId }) => friendId === signal.friendId);
  if (previous && previous.at >= signal.at) return signals;
  return [...signals.filter((other) => other !== previous), signal];
}

export interface FriendNotice {
  friend: Friend;
  kind: Signal['kind'] | 'friendship';
  at: string;
}

/**
 * Returns at most one unseen event for each friend, newest first. A friendship that the other
 * person started precedes that person's signals. All times are the server's.
 */
export function listFriendNotices(
  friends: Friend[],
  pushedSignals: Signal[],
  seenAtByFriendId: Record<string, string>,
): FriendNotice[] {
  return friends
    .flatMap((friend): FriendNotice[] => {
      const seenAt = seenAtByFriendId[friend.id] ?? '';
      if (!friend.isAddedBySelf && friend.createdAt > seenAt) {
        return [{ friend, kind: 'friendship', at: friend.createdAt }];
      }
      return pushedSignals
        .filter(
          ({ friendId, at }) => friendId === friend.id && at > seenAt && at >= friend.createdAt,
        )
        .map(({ kind, at }) => ({ friend, kind, at }));
    })
    .sort(compareNewestFirst);
}
