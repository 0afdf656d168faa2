import type { CallableResponse } from '../../../contract/callables';
import type { CallContext } from '../context';
import { getDocumentRef } from '../documents';
import { isUserNotFoundError } from '../errors';
import { deleteFriendship } from '../friendships';

/** One transaction suffices, because the number of documents that name a user is bounded. */
function deleteUserDocuments(context: CallContext): Promise<void> {
  const { firestore, userId } = context;
  const profileRef = getDocumentRef(firestore, 'profiles', userId);

  return firestore.runTransaction(async (transaction) => {
    const profile = (await transaction.get(profileRef)).data();
    if (!profile) return;

    for (const friendId of profile.friendIds) deleteFriendship(context, transaction, friendId);
    transaction.delete(getDocumentRef(firestore, 'inviteCodes', profile.inviteCode));
    transaction.delete(profileRef);
  });
}

/** Every step is idempotent, so a repeated call finishes an interrupted one. */
export async function deleteAll(context: CallContext): Promise<CallableResponse<'deleteAll'>> {
  await deleteUserDocuments(context);
  try {
    await context.auth.deleteUser(context.userId);
  } catch (error) {
    if (!isUserNotFoundError(error)) throw error;
  }
  // A concurrent createProfile can commit between the two previous steps.
  await deleteUserDocuments(context);
  return {};
}
