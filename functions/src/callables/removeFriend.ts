import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import type { CallContext } from '../context';
import { getDocumentRef } from '../documents';
import { deleteFriendship } from '../friendships';
import { replaceInviteCode } from '../inviteCodes';
import { readOwnProfile } from '../profiles';

/**
 * Also replaces the caller's code. If the other side has already ended the friendship, a new
 * `requestId` still replaces the code, and a call without one changes nothing.
 */
export function removeFriend(
  context: CallContext,
  { friendId, requestId }: CallableRequest<'removeFriend'>,
): Promise<CallableResponse<'removeFriend'>> {
  const { firestore, userId } = context;

  return firestore.runTransaction(async (transaction) => {
    const profile = await readOwnProfile(context, transaction);
    const isFriend = profile.friendIds.includes(friendId);
    const isNewRequest = Boolean(requestId) && requestId !== profile.codeRequestId;
    if (!isFriend && !isNewRequest) return { inviteCode: profile.inviteCode };

    const inviteCode = await replaceInviteCode(context, transaction, profile.inviteCode);
    if (isFriend) deleteFriendship(context, transaction, friendId);
    transaction.update(getDocumentRef(firestore, 'profiles', userId), {
      inviteCode,
      codeRequestId: requestId ?? null,
      friendIds: profile.friendIds.filter((id) => id !== friendId),
    });
    return { inviteCode };
  });
}
