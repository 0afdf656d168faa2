import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import type { CallContext } from '../context';
import { getDocumentRef } from '../documents';
import { replaceInviteCode } from '../inviteCodes';
import { readOwnProfile } from '../profiles';

export function regenerateCode(
  context: CallContext,
  { requestId }: CallableRequest<'regenerateCode'>,
): Promise<CallableResponse<'regenerateCode'>> {
  const { firestore, userId } = context;

  return firestore.runTransaction(async (transaction) => {
    const profile = await readOwnProfile(context, transaction);
    if (requestId && requestId === profile.codeRequestId) return { inviteCode: profile.inviteCode };

    const inviteCode = await replaceInviteCode(context, transaction, profile.inviteCode);
    transaction.update(getDocumentRef(firestore, 'profiles', userId), {
      inviteCode,
      codeRequestId: requestId ?? null,
    });
    return { inviteCode };
  });
}
