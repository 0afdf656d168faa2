import type { CallableResponse } from '../../../contract/callables';
import { INVITE_CODE_LENGTH, isValidInviteCode } from '../../../contract/codes';
import type { Friend, Profile, Signal } from '../../../contract/models';
import { DUO_UTC_OFFSET } from '../../../contract/region';
import type { FriendsActivity } from '../../schemas/friendsActivity';
import { addDays, compareNewestFirst } from '../common/dates';
import { extractCode } from '../common/extractCode';

export type FriendsList = CallableResponse<'listFriends'>;
/**
 * Applies the result of an action to a list. It is idempotent, so the list may already include it.
 */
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

export function createSignalPatch(signal: Signal): ListPatch {
  return (list) =>
    list.signals.some(({ id }) => id === signal.id)
      ? list
      : { ...list, signals: [signal, ...list.signals].sort(compareNewestFirst) };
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

/** Returns the instant at which the server replaces the duo missions of `duoDate`. */
export function getDuoEndMs(duoDate: string): number {
  return Date.parse(`${addDays(duoDate, 1)}T00:00:00${DUO_UTC_OFFSET}`);
}

function filterCurrentFriends(
  valueByFriendId: Record<string, string>,
  { friends }: FriendsList,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(valueByFriendId).filter(([friendId]) =>
      friends.some(({ id }) => id === friendId),
    ),
  );
}

/** Stores the uid of `list` in `activity`, and drops the entries of people who are not in `list`. */
export function reconcileActivity(activity: FriendsActivity, list: FriendsList): FriendsActivity {
  const { userId } = list.profile;
  const hasUserChanged = activity.userId !== null && activity.userId !== userId;
  return {
    userId,
    seenAtByFriendId: filterCurrentFriends(activity.seenAtByFriendId, list),
    seenDuoIdByFriendId:
      activity.seenDuoIdByFriendId && filterCurrentFriends(activity.seenDuoIdByFriendId, list),
    isListReset: activity.isListReset || hasUserChanged,
  };
}
