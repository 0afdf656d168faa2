import type { Friend, Signal } from '../../../contract/models';
import type { FriendsActivity } from '../../schemas/friendsActivity';
import { type FriendsList, getSignalsFrom } from './friends';

/** In order of importance. */
export const FRIEND_EVENT_KINDS = ['friendship', 'preset', 'duo', 'paw'] as const;

export type FriendEventKind = (typeof FRIEND_EVENT_KINDS)[number];

/** Returns the signals that `friend` sent after the user last opened their screen, newest first. */
export function getUnseenSignals(
  list: FriendsList,
  activity: FriendsActivity,
  friend: Friend,
): Signal[] {
  const seenAt = activity.seenAtByFriendId[friend.id] ?? '';
  return getSignalsFrom(list, friend.id).filter(({ at }) => at > seenAt && at >= friend.createdAt);
}

/** Returns the kinds of what `friend` did after the user last opened their screen. */
export function listUnseenEventKinds(
  list: FriendsList,
  activity: FriendsActivity,
  friend: Friend,
): FriendEventKind[] {
  const { id, duo, createdAt, isAddedBySelf } = friend;
  const signals = getUnseenSignals(list, activity, friend);
  const isUnseenByKind = {
    friendship: !isAddedBySelf && createdAt > (activity.seenAtByFriendId[id] ?? ''),
    preset: signals.some(({ kind }) => kind === 'preset'),
    duo: duo.isDoneByFriend && activity.seenDuoIdByFriendId?.[id] !== duo.id,
    paw: signals.some(({ kind }) => kind === 'paw'),
  };
  return FRIEND_EVENT_KINDS.filter((kind) => isUnseenByKind[kind]);
}

/** Returns `activity` with every event of `friend` in `list` marked as seen, by the server's times. */
export function markEventsSeen(
  list: FriendsList,
  activity: FriendsActivity,
  friend: Friend,
): FriendsActivity {
  const { id, duo, createdAt } = friend;
  const seenAt = getSignalsFrom(list, id)[0]?.at ?? createdAt;
  return {
    ...activity,
    seenAtByFriendId: { ...activity.seenAtByFriendId, [id]: seenAt },
    seenDuoIdByFriendId: duo.isDoneByFriend
      ? { ...activity.seenDuoIdByFriendId, [id]: duo.id }
      : activity.seenDuoIdByFriendId,
  };
}
