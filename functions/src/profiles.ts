import type { Transaction } from 'firebase-admin/firestore';

import type { Profile } from '../../contract/models';
import type { CallContext } from './context';
import { getDocumentRef, type ProfileDocument } from './documents';
import { createDomainError } from './errors';
import { readInvitation } from './inviteCodes';

/**
 * Reads the caller's profile or throws `no_profile`. This also rejects a deleted user, whose ID
 * token remains valid for up to an hour.
 */
export async function readOwnProfile(
  { firestore, userId }: CallContext,
  transaction: Transaction,
): Promise<ProfileDocument> {
  const profile = (await transaction.get(getDocumentRef(firestore, 'profiles', userId))).data();
  if (!profile) throw createDomainError('no_profile');
  return profile;
}

export async function readProfileResponse(
  context: CallContext,
  transaction: Transaction,
  profile: ProfileDocument,
): Promise<Profile> {
  const { nickname, pushEnabled } = profile;
  const invitation = await readInvitation(context, transaction, profile);
  return { userId: context.userId, nickname, pushEnabled, ...invitation };
}
