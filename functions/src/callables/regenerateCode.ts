import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import type { CallContext } from '../context';
import { renewExpiredInviteCode, replaceInviteCode } from '../inviteCodes';
import { readOwnProfile } from '../profiles';

export function regenerateCode(
  context: CallContext,
  { requestId, onlyIfExpired }: CallableRequest<'regenerateCode'>,
): Promise<CallableResponse<'regenerateCode'>> {
  return context.firestore.runTransaction(async (transaction) => {
    const profile = await readOwnProfile(context, transaction);
    const isRetry = Boolean(requestId) && requestId === profile.codeRequestId;
    return isRetry || onlyIfExpired
      ? renewExpiredInviteCode(context, transaction, profile)
      : replaceInviteCode(context, transaction, profile, requestId);
  });
}
