import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import type { CallContext } from '../context';
import { getDocumentRef } from '../documents';
import { createDomainError, isUserNotFoundError } from '../errors';
import { buildInvitation, renewExpiredInviteCode, reserveInviteCode } from '../inviteCodes';

async function assertAuthUserExists({ auth, userId }: CallContext): Promise<void> {
  try {
    await auth.getUser(userId);
  } catch (error) {
    throw isUserNotFoundError(error) ? createDomainError('account_deleted') : error;
  }
}

/** Keeps an existing profile and returns its code, renewed if it has expired. */
export function createProfile(
  context: CallContext,
  { nickname, pushEnabled }: CallableRequest<'createProfile'>,
): Promise<CallableResponse<'createProfile'>> {
  const profileRef = getDocumentRef(context.firestore, 'profiles', context.userId);

  return context.firestore.runTransaction(async (transaction) => {
    const existingProfile = (await transaction.get(profileRef)).data();
    // Checked while the profile is locked, so a concurrent deleteAll cannot miss the new profile.
    await assertAuthUserExists(context);
    if (existingProfile) return renewExpiredInviteCode(context, transaction, existingProfile);

    const storedInvitation = await reserveInviteCode(context, transaction);
    transaction.create(profileRef, {
      nickname,
      ...storedInvitation,
      pushEnabled: pushEnabled ?? true,
      friendIds: [],
      failedGuessTimesMs: [],
      codeRequestId: null,
    });
    return buildInvitation(storedInvitation);
  });
}
