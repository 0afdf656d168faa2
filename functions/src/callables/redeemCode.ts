import type { Transaction } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import { isValidInviteCode, normalizeCode } from '../../../contract/codes';
import { FRIEND_MAX_COUNT } from '../../../contract/limits';
import { type Friend, isInvitationExpired } from '../../../contract/models';
import type { CallContext } from '../context';
import { getDocumentRef, type ProfileDocument } from '../documents';
import { buildDuoResponse, readDuoState } from '../duoMissions';
import { createDomainError } from '../errors';
import { assertGuessAllowed, readFailedGuesses, recordFailedGuess } from '../failedGuesses';
import { createFriendship, readFriend } from '../friendships';
import { readInvitation } from '../inviteCodes';
import { readOwnProfile } from '../profiles';

interface CodeOwner {
  id: string;
  profile: ProfileDocument;
}

/** Returns null if `code` is malformed, unassigned or expired. */
async function readCodeOwner(
  context: CallContext,
  transaction: Transaction,
  code: string,
): Promise<CodeOwner | null> {
  const { firestore, nowMs } = context;
  if (!isValidInviteCode(code)) return null;
  const id = (await transaction.get(getDocumentRef(firestore, 'inviteCodes', code))).data()?.userId;
  if (!id) return null;
  const profile = (await transaction.get(getDocumentRef(firestore, 'profiles', id))).data();
  if (!profile) return null;
  const invitation = await readInvitation(context, transaction, profile);
  return isInvitationExpired(invitation, nowMs) ? null : { id, profile };
}

async function addFriend(
  context: CallContext,
  transaction: Transaction,
  { id: friendId, profile: friendProfile }: CodeOwner,
): Promise<Friend> {
  if (friendProfile.friendIds.length >= FRIEND_MAX_COUNT) throw createDomainError('other_full');

  const duoState = await readDuoState(context, transaction, friendId);
  createFriendship(context, transaction, friendId);
  return {
    id: friendId,
    nickname: friendProfile.nickname,
    createdAt: new Date(context.nowMs).toISOString(),
    isAddedBySelf: true,
    duo: buildDuoResponse(context.userId, friendId, duoState),
  };
}

/** Returns the existing friendship if the owner of `request.code` is already a friend. */
export async function redeemCode(
  context: CallContext,
  request: CallableRequest<'redeemCode'>,
): Promise<CallableResponse<'redeemCode'>> {
  const code = normalizeCode(request.code);

  const friend = await context.firestore.runTransaction(async (transaction) => {
    const profile = await readOwnProfile(context, transaction);
    if (code === profile.inviteCode) throw createDomainError('own_code');
    const failedGuesses = await readFailedGuesses(context, transaction, profile);
    assertGuessAllowed(failedGuesses, context.nowMs);

    const owner = await readCodeOwner(context, transaction, code);
    if (!owner) {
      // Throwing here would roll back the recorded guess.
      recordFailedGuess(context, transaction, failedGuesses);
      return null;
    }
    if (profile.friendIds.includes(owner.id)) return readFriend(context, transaction, owner.id);
    if (profile.friendIds.length >= FRIEND_MAX_COUNT) throw createDomainError('self_full');
    return addFriend(context, transaction, owner);
  });

  if (!friend) throw createDomainError('not_found');
  return { friend };
}
