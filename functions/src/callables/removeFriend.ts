import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import type { CallContext } from '../context';
import { getDocumentRef } from '../documents';
import { deleteFriendship } from '../friendships';
import { renewExpiredInviteCode, replaceInviteCode } from '../inviteCodes';
import { readOwnProfile } from '../profiles';
import { readSignalLimitFields } from '../signalLimits';

/**
 * Also replaces the caller's code. If the other side has already ended the friendship, a new
 * `requestId` still replaces the code, and a call without one keeps a valid code.
 */
export function removeFriend(
  context: CallContext,
  { friendId, requestId }: CallableRequest<'removeFriend'>,
): Promise<CallableResponse<'removeFriend'>> {
  const { firestore, userId } = context;

  return firestore.runTransaction(async (transaction) => {
    const profile = await readOwnProfile(context, transaction);
    if (!profile.friendIds.includes(friendId)) {
      return requestId && requestId !== profile.codeRequestId
        ? replaceInviteCode(context, transaction, profile, requestId)
        : renewExpiredInviteCode(context, transaction, profile);
    }

    const limits = await readSignalLimitFields(context, transaction, profile, friendId);
    const invitation = await replaceInviteCode(context, transaction, profile, requestId);
    deleteFriendship(context, transaction, friendId, limits.friendFields);
    transaction.update(getDocumentRef(firestore, 'profiles', userId), {
      friendIds: profile.friendIds.filter((id) => id !== friendId),
      ...limits.ownFields,
    });
    return invitation;
  });
}
