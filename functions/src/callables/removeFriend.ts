import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import type { CallContext } from '../context';
import { getDocumentRef } from '../documents';
import { deleteFriendship } from '../friendships';
import { replaceInviteCode } from '../inviteCodes';
import { readOwnProfile } from '../profiles';

/** Also replaces the caller's code. Changes nothing if `friendId` is not a friend. */
export function removeFriend(
  context: CallContext,
  { friendId }: CallableRequest<'removeFriend'>,
): Promise<CallableResponse<'removeFriend'>> {
  const { firestore, userId } = context;

  return firestore.runTransaction(async (transaction) => {
    const profile = await readOwnProfile(context, transaction);
    if (!profile.friendIds.includes(friendId)) return { inviteCode: profile.inviteCode };

    const inviteCode = await replaceInviteCode(context, transaction, profile.inviteCode);
    deleteFriendship(context, transaction, friendId);
    transaction.update(getDocumentRef(firestore, 'profiles', userId), {
      inviteCode,
      friendIds: profile.friendIds.filter((id) => id !== friendId),
    });
    return { inviteCode };
  });
}
