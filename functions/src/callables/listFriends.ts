import type { Transaction } from 'firebase-admin/firestore';

import type { CallableResponse } from '../../../contract/callables';
import type { Signal } from '../../../contract/models';
import type { CallContext } from '../context';
import { getSignalFeedId } from '../documentIds';
import { getDocumentRef } from '../documents';
import { readFriend } from '../friendships';
import { readOwnProfile, readProfileResponse } from '../profiles';
import { filterUnexpiredSignals } from '../signalFeeds';

async function readReceivedSignals(
  { firestore, userId, nowMs }: CallContext,
  transaction: Transaction,
  friendId: string,
): Promise<Signal[]> {
  const feedRef = getDocumentRef(firestore, 'signalFeeds', getSignalFeedId(friendId, userId));
  const signals = (await transaction.get(feedRef)).data()?.signals ?? [];
  return filterUnexpiredSignals(signals, nowMs).map(({ id, kind, presetId, atMs }) => ({
    id,
    friendId,
    kind,
    presetId,
    at: new Date(atMs).toISOString(),
  }));
}

/** Reads one document, plus four for each friend, from one snapshot and without locks. */
export function listFriends(context: CallContext): Promise<CallableResponse<'listFriends'>> {
  return context.firestore.runTransaction(
    async (transaction) => {
      const profile = await readOwnProfile(context, transaction);
      const [friends, signalsByFriend] = await Promise.all([
        Promise.all(profile.friendIds.map((id) => readFriend(context, transaction, id))),
        Promise.all(profile.friendIds.map((id) => readReceivedSignals(context, transaction, id))),
      ]);
      return {
        profile: await readProfileResponse(context, transaction, profile),
        friends: friends.filter((friend) => friend !== null),
        signals: signalsByFriend.flat().sort((a, b) => Date.parse(b.at) - Date.parse(a.at)),
      };
    },
    { readOnly: true },
  );
}
