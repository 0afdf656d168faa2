import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Friend } from '../../contract/models';
import type { CallContext } from './context';
import { getFriendshipId, getSignalFeedId } from './documentIds';
import { getDocumentRef, type SignalLimitFields } from './documents';
import { buildDuoResponse, readDuoState } from './duoMissions';

/** Returns null if the friendship does not exist. */
export async function readFriend(
  context: CallContext,
  transaction: Transaction,
  friendId: string,
): Promise<Friend | null> {
  const { firestore, userId } = context;
  const [profileSnapshot, friendshipSnapshot, duoState] = await Promise.all([
    transaction.get(getDocumentRef(firestore, 'profiles', friendId)),
    transaction.get(getDocumentRef(firestore, 'friendships', getFriendshipId(userId, friendId))),
    readDuoState(context, transaction, friendId),
  ]);
  const profile = profileSnapshot.data();
  const friendship = friendshipSnapshot.data();
  if (!profile || !friendship) return null;

  return {
    id: friendId,
    nickname: profile.nickname,
    createdAt: new Date(friendship.createdAtMs).toISOString(),
    isAddedBySelf: friendship.userA === userId,
    duo: buildDuoResponse(userId, friendId, duoState),
  };
}

export function createFriendship(
  { firestore, userId, nowMs }: CallContext,
  transaction: Transaction,
  friendId: string,
): void {
  transaction.create(getDocumentRef(firestore, 'friendships', getFriendshipId(userId, friendId)), {
    userA: userId,
    userB: friendId,
    createdAtMs: nowMs,
  });
  transaction.update(getDocumentRef(firestore, 'profiles', userId), {
    friendIds: FieldValue.arrayUnion(friendId),
  });
  transaction.update(getDocumentRef(firestore, 'profiles', friendId), {
    friendIds: FieldValue.arrayUnion(userId),
  });
}

/** Deletes every shared document and updates the friend's profile, but not the caller's. */
export function deleteFriendship(
  { firestore, userId }: CallContext,
  transaction: Transaction,
  friendId: string,
  friendProfileChanges: SignalLimitFields = {},
): void {
  const friendshipId = getFriendshipId(userId, friendId);
  transaction.delete(getDocumentRef(firestore, 'friendships', friendshipId));
  transaction.delete(getDocumentRef(firestore, 'duoMissions', friendshipId));
  transaction.delete(getDocumentRef(firestore, 'signalFeeds', getSignalFeedId(userId, friendId)));
  transaction.delete(getDocumentRef(firestore, 'signalFeeds', getSignalFeedId(friendId, userId)));
  transaction.update(getDocumentRef(firestore, 'profiles', friendId), {
    ...friendProfileChanges,
    friendIds: FieldValue.arrayRemove(userId),
  });
}
