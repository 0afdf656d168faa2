import { randomInt } from 'node:crypto';

import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { CODE_ALPHABET, INVITE_CODE_LENGTH } from '../../contract/codes';
import { INVITE_CODE_LIFETIME_MS } from '../../contract/limits';
import { type Invitation, isInvitationExpired } from '../../contract/models';
import type { CallContext } from './context';
import { getDocumentRef, type ProfileDocument } from './documents';

const MAX_ATTEMPT_COUNT = 10;

/** The profile fields that describe the user's code. */
type StoredInvitation = Required<Pick<ProfileDocument, 'inviteCode' | 'inviteCodeExpiresAt'>>;

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/**
 * Assigns an unused code to the caller. It writes, so it must follow the transaction's other reads.
 */
export async function reserveInviteCode(
  { firestore, userId, nowMs }: CallContext,
  transaction: Transaction,
  generateCode: () => string = generateInviteCode,
): Promise<StoredInvitation> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const codeRef = getDocumentRef(firestore, 'inviteCodes', generateCode());
    if ((await transaction.get(codeRef)).exists) continue;
    transaction.create(codeRef, { userId });
    const inviteCodeExpiresAt = Timestamp.fromMillis(nowMs + INVITE_CODE_LIFETIME_MS);
    return { inviteCode: codeRef.id, inviteCodeExpiresAt };
  }
  throw new Error(`found no unused invite code in ${MAX_ATTEMPT_COUNT} attempts`);
}

export function buildInvitation({ inviteCode, inviteCodeExpiresAt }: StoredInvitation): Invitation {
  return { inviteCode, inviteCodeExpiresAt: inviteCodeExpiresAt.toDate().toISOString() };
}

/** Replaces the code of `profile`. It writes, so it must follow the transaction's other reads. */
export async function replaceInviteCode(
  context: CallContext,
  transaction: Transaction,
  profile: ProfileDocument,
  requestId: string | null = null,
): Promise<Invitation> {
  const { firestore, userId } = context;
  const stored = await reserveInviteCode(context, transaction);
  transaction.delete(getDocumentRef(firestore, 'inviteCodes', profile.inviteCode));
  transaction.update(getDocumentRef(firestore, 'profiles', userId), {
    ...stored,
    codeRequestId: requestId,
  });
  return buildInvitation(stored);
}

/** Without a stored expiry, the lifetime counts from the creation of the code's document. */
export async function readInvitation(
  { firestore }: CallContext,
  transaction: Transaction,
  { inviteCode, inviteCodeExpiresAt }: ProfileDocument,
): Promise<Invitation> {
  if (inviteCodeExpiresAt) return buildInvitation({ inviteCode, inviteCodeExpiresAt });

  const { createTime } = await transaction.get(
    getDocumentRef(firestore, 'inviteCodes', inviteCode),
  );
  const expiresAtMs = (createTime?.toMillis() ?? 0) + INVITE_CODE_LIFETIME_MS;
  return buildInvitation({ inviteCode, inviteCodeExpiresAt: Timestamp.fromMillis(expiresAtMs) });
}

/** Returns the current code of the caller's `profile`, or a new one if it has expired. */
export async function renewExpiredInviteCode(
  context: CallContext,
  transaction: Transaction,
  profile: ProfileDocument,
): Promise<Invitation> {
  const invitation = await readInvitation(context, transaction, profile);
  if (!isInvitationExpired(invitation, context.nowMs)) return invitation;
  return replaceInviteCode(context, transaction, profile);
}
