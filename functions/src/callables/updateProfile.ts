import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import type { CallContext } from '../context';
import { getDocumentRef } from '../documents';
import { readOwnProfile, readProfileResponse } from '../profiles';

export function updateProfile(
  context: CallContext,
  request: CallableRequest<'updateProfile'>,
): Promise<CallableResponse<'updateProfile'>> {
  const { firestore, userId } = context;

  return firestore.runTransaction(async (transaction) => {
    const profile = await readOwnProfile(context, transaction);
    const changes = {
      nickname: request.nickname ?? profile.nickname,
      pushEnabled: request.pushEnabled ?? profile.pushEnabled,
    };
    const response = await readProfileResponse(context, transaction, { ...profile, ...changes });
    transaction.update(getDocumentRef(firestore, 'profiles', userId), changes);
    return { profile: response };
  });
}
