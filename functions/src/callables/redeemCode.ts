import type { Transaction } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import { isValidInviteCode, normalizeCode } from '../../../contract/codes';
import { FAILED_GUESS_RATE_LIMIT, FRIEND_MAX_COUNT } from '../../../contract/limits';
import type { Friend } from '../../../contract/models';
import type { CallContext } from '../context';
import { getDocumentRef, type ProfileDocument } from '../documents';
import { buildDuoResponse, readDuoState } from '../duoMissions';
import { createDomainError } from '../errors';
import { createFriendship, readFriend } from '../friendships';
import { readOwnProfile } from '../profiles';
import { assertWithinRateLimit, filterTimesInWindow } from '../rateLimits';

async function readCodeOwnerId(
  { firestore }: CallContext,
  transaction: Transaction,
  code: string,
): Promise<string | undefined> {
  if (!isValidInviteCode(code)) return undefined;
  return (await transaction.get(getDocumentRef(firestore, 'inviteCodes', code))).data()?.userId;
}

function recordFailedGuess(
  { firestore, userId, nowMs }: CallContext,
  transaction: Transaction,
  profile: ProfileDocument,
): void {
  const timesMs = filterTimesInWindow(profile.failedGuessTimesMs, FAILED_GUESS_RATE_LIMIT, nowMs);
  transaction.update(getDocumentRef(firestore, 'profiles', userId), {
    failedGuessTimesMs: [...timesMs, nowMs],
  });
}

async function addFriend(
  context: CallContext,
  transaction: Transaction,
  friendId: string,
): Promise<Friend> {
  const friendRef = getDocumentRef(context.firestore, 'profiles', friendId);
  const friendProfile = (await transaction.get(friendRef)).data();
  if (!friendProfile) throw createDomainError('not_found');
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
    assertWithinRateLimit(profile.failedGuessTimesMs, FAILED_GUESS_RATE_LIMIT, context.nowMs);

    const friendId = await readCodeOwnerId(context, transaction, code);
    if (!friendId) {
      // Throwing here would roll back the recorded guess.
      recordFailedGuess(context, transaction, profile);
      return null;
    }
    if (profile.friendIds.includes(friendId)) return readFriend(context, transaction, friendId);
    if (profile.friendIds.length >= FRIEND_MAX_COUNT) throw createDomainError('self_full');
    return addFriend(context, transaction, friendId);
  });

  if (!friend) throw createDomainError('not_found');
  return { friend };
}
