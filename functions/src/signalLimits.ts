import { createHash, randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { PAW_RATE_LIMIT, PRESET_RATE_LIMIT } from '../../contract/limits';
import type { SignalKind } from '../../contract/models';
import type { CallContext } from './context';
import { getSignalFeedId } from './documentIds';
import {
  type FormerFriendSignal,
  getDocumentRef,
  type ProfileDocument,
  type SignalLimitFields,
  type StoredSignal,
} from './documents';
import { assertWithinRateLimit } from './rateLimits';

const RATE_LIMIT_BY_KIND = { paw: PAW_RATE_LIMIT, preset: PRESET_RATE_LIMIT };

/** Only the recipient's profile holds `recipientSalt`, so the digest identifies nobody without it. */
function getRecipientDigest(senderId: string, recipientSalt: string): string {
  return createHash('sha256').update(`${recipientSalt}:${senderId}`).digest('hex');
}

function filterCountedSignals(signals: FormerFriendSignal[], nowMs: number): FormerFriendSignal[] {
  return signals.filter(({ kind, atMs }) => nowMs - atMs < RATE_LIMIT_BY_KIND[kind].windowMs);
}

/** Returns the caller's signals to `friendId` in earlier friendships, if they still count. */
export async function readFormerFriendSignals(
  { firestore, userId, nowMs }: CallContext,
  transaction: Transaction,
  { formerFriendSignals = [] }: ProfileDocument,
  friendId: string,
): Promise<FormerFriendSignal[]> {
  const signals = filterCountedSignals(formerFriendSignals, nowMs);
  if (signals.length === 0) return [];
  const friendSnapshot = await transaction.get(getDocumentRef(firestore, 'profiles', friendId));
  const salt = friendSnapshot.data()?.signalSalt;
  const digest = salt && getRecipientDigest(userId, salt);
  return signals.filter(({ recipientDigest }) => recipientDigest === digest);
}

/** Throws `rate_limited` if a signal of `kind`, after `sentSignals`, would exceed its limit. */
export function assertSignalAllowed(
  kind: SignalKind,
  sentSignals: Pick<StoredSignal, 'kind' | 'atMs'>[],
  nowMs: number,
): void {
  const timesMs = sentSignals.filter((signal) => signal.kind === kind).map(({ atMs }) => atMs);
  assertWithinRateLimit(timesMs, RATE_LIMIT_BY_KIND[kind], nowMs);
}

/** Returns the fields that keep the limits of both users once their two feeds are deleted. */
export async function readSignalLimitFields(
  { firestore, userId, nowMs }: CallContext,
  transaction: Transaction,
  profile: ProfileDocument,
  friendId: string,
): Promise<{ ownFields: SignalLimitFields; friendFields: SignalLimitFields }> {
  const friendSnapshot = await transaction.get(getDocumentRef(firestore, 'profiles', friendId));
  const caller = { signalSalt: randomUUID(), ...profile, id: userId };
  const friend = { signalSalt: randomUUID(), ...friendSnapshot.data(), id: friendId };

  async function readSenderFields(
    sender: typeof friend,
    recipient: typeof friend,
  ): Promise<SignalLimitFields> {
    const feedId = getSignalFeedId(sender.id, recipient.id);
    const feed = (await transaction.get(getDocumentRef(firestore, 'signalFeeds', feedId))).data();
    const recipientDigest = getRecipientDigest(sender.id, recipient.signalSalt);
    const signals = [
      ...(sender.formerFriendSignals ?? []),
      ...(feed?.signals ?? []).map(({ kind, atMs }) => ({ recipientDigest, kind, atMs })),
    ];
    return {
      signalSalt: sender.signalSalt,
      formerFriendSignals: filterCountedSignals(signals, nowMs),
    };
  }

  const [ownFields, friendFields] = await Promise.all([
    readSenderFields(caller, friend),
    readSenderFields(friend, caller),
  ]);
  return { ownFields, friendFields };
}
