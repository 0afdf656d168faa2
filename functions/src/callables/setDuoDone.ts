import { Timestamp } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import { RETENTION_MS } from '../../../contract/limits';
import type { CallContext } from '../context';
import { getDuoId, getFriendshipId, isDuoIdOfFriendship } from '../documentIds';
import { getDocumentRef } from '../documents';
import { buildDuoResponse, readDuoState } from '../duoMissions';
import { createDomainError } from '../errors';
import { readOwnProfile } from '../profiles';

/** Sets only the caller's flag. A duo mission with no flag set is not stored. */
export function setDuoDone(
  context: CallContext,
  { duoId, done }: CallableRequest<'setDuoDone'>,
): Promise<CallableResponse<'setDuoDone'>> {
  const { firestore, userId, nowMs } = context;

  return firestore.runTransaction(async (transaction) => {
    const { friendIds } = await readOwnProfile(context, transaction);
    const friendId = friendIds.find((id) =>
      isDuoIdOfFriendship(duoId, getFriendshipId(userId, id)),
    );
    if (!friendId) throw createDomainError('not_friends');

    const friendshipId = getFriendshipId(userId, friendId);
    const state = await readDuoState(context, transaction, friendId);
    if (duoId !== getDuoId(friendshipId, state.date)) throw createDomainError('duo_expired');

    const doneUserIds = state.doneUserIds.filter((id) => id !== userId);
    if (done ?? true) doneUserIds.push(userId);

    const duoRef = getDocumentRef(firestore, 'duoMissions', friendshipId);
    const expiresAt = Timestamp.fromMillis(nowMs + RETENTION_MS);
    if (doneUserIds.length === 0) transaction.delete(duoRef);
    else transaction.set(duoRef, { ...state, doneUserIds, expiresAt });

    return { duo: buildDuoResponse(userId, friendId, { ...state, doneUserIds }) };
  });
}
