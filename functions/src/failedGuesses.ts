import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { ADDRESS_GUESS_RATE_LIMIT, FAILED_GUESS_RATE_LIMIT } from '../../contract/limits';
import type { CallContext } from './context';
import { type AddressGuessesDocument, getDocumentRef, type ProfileDocument } from './documents';
import { createDomainError } from './errors';
import { assertWithinRateLimit, filterTimesInWindow } from './rateLimits';

/** The failed guesses that currently count against the caller's account and address. */
interface FailedGuesses {
  accountTimesMs: number[];
  address: AddressGuessesDocument;
}

export async function readFailedGuesses(
  { firestore, nowMs, getAddressHash }: CallContext,
  transaction: Transaction,
  profile: ProfileDocument,
): Promise<FailedGuesses> {
  const addressRef = getDocumentRef(firestore, 'addressGuesses', getAddressHash());
  const stored = (await transaction.get(addressRef)).data();
  return {
    accountTimesMs: filterTimesInWindow(profile.failedGuessTimesMs, FAILED_GUESS_RATE_LIMIT, nowMs),
    address:
      stored && nowMs < stored.expiresAt.toMillis()
        ? stored
        : { count: 0, expiresAt: Timestamp.fromMillis(nowMs + ADDRESS_GUESS_RATE_LIMIT.windowMs) },
  };
}

export function assertGuessAllowed(
  { accountTimesMs, address }: FailedGuesses,
  nowMs: number,
): void {
  assertWithinRateLimit(accountTimesMs, FAILED_GUESS_RATE_LIMIT, nowMs);
  if (address.count >= ADDRESS_GUESS_RATE_LIMIT.maxCount) throw createDomainError('rate_limited');
}

export function recordFailedGuess(
  { firestore, userId, nowMs, getAddressHash }: CallContext,
  transaction: Transaction,
  { accountTimesMs, address }: FailedGuesses,
): void {
  transaction.update(getDocumentRef(firestore, 'profiles', userId), {
    failedGuessTimesMs: [...accountTimesMs, nowMs],
  });
  transaction.set(getDocumentRef(firestore, 'addressGuesses', getAddressHash()), {
    ...address,
    count: address.count + 1,
  });
}
