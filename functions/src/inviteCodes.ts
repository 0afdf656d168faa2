import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { CODE_ALPHABET, INVITE_CODE_LENGTH } from '../../contract/codes';
import type { CallContext } from './context';
import { getDocumentRef } from './documents';

const MAX_ATTEMPT_COUNT = 10;

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Assigns an unused code to the caller. Reads, then writes: call it after all other reads. */
export async function reserveInviteCode(
  { firestore, userId }: CallContext,
  transaction: Transaction,
  generateCode: () => string = generateInviteCode,
): Promise<string> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const codeRef = getDocumentRef(firestore, 'inviteCodes', generateCode());
    if ((await transaction.get(codeRef)).exists) continue;
    transaction.create(codeRef, { userId });
    return codeRef.id;
  }
  throw new Error(`found no unused invite code in ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Reserves a new code and deletes `oldCode`. The caller stores the result in the profile. */
export async function replaceInviteCode(
  context: CallContext,
  transaction: Transaction,
  oldCode: string,
): Promise<string> {
  const inviteCode = await reserveInviteCode(context, transaction);
  transaction.delete(getDocumentRef(context.firestore, 'inviteCodes', oldCode));
  return inviteCode;
}
