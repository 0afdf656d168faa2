import { createHash } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { PAW_RATE_LIMIT, PRESET_RATE_LIMIT } from '../../contract/limits';
import type { SignalKind } from '../../contract/models';
import type { CallContext } from './context';
import { getSignalFeedId } from './documentIds';
import {
  type FormerFriendSignal,
  getDocumentRef,
  type ProfileDocument,
  type StoredSignal,
} from './documents';
import { assertWithinRateLimit } from './rateLimits';

const RATE_LIMIT_BY_KIND = { paw: PAW_RATE_LIMIT, preset: PRESET_RATE_LIMIT };

function getRecipientDigest(senderId: string, recipientId: string): string {
  return createHash('sha256').update(getSignalFeedId(senderId, recipientId)).digest('hex');
}

/** Counts the caller's `feedSignals`, and those of earlier friendships with `friendId`. */
export function assertSignalAllowed(
  { userId, nowMs }: CallContext,
  { formerFriendSignals = [] }: ProfileDocument,
  { friendId, kind }: { friendId: string; kind: SignalKind },
  feedSignals: StoredSignal[],
): void {
  const digest = getRecipientDigest(userId, friendId);
  const earlierSignals = formerFriendSignals.filter(
    ({ recipientDigest }) => recipientDigest === digest,
  );
  const timesMs = [...earlierSignals, ...feedSignals]
    .filter((signal) => signal.kind === kind)
    .map(({ atMs }) => atMs);
  assertWithinRateLimit(timesMs, RATE_LIMIT_BY_KIND[kind], nowMs);
}

/**
 * Returns the `formerFriendSignals` that `senderId` must have once the feed to `recipientId` is
 * deleted: the signals that are still inside the window of their rate limit.
 */
export async function readFormerFriendSignals(
  { firestore, nowMs }: CallContext,
  transaction: Transaction,
  senderId: string,
  recipientId: string,
): Promise<FormerFriendSignal[]> {
  const feedId = getSignalFeedId(senderId, recipientId);
  const [profileSnapshot, feedSnapshot] = await Promise.all([
    transaction.get(getDocumentRef(firestore, 'profiles', senderId)),
    transaction.get(getDocumentRef(firestore, 'signalFeeds', feedId)),
  ]);
  const recipientDigest = getRecipientDigest(senderId, recipientId);
  return [
    ...(profileSnapshot.data()?.formerFriendSignals ?? []),
    ...(feedSnapshot.data()?.signals ?? []).map(({ kind, atMs }) => ({
      recipientDigest,
      kind,
      atMs,
    })),
  ].filter(({ kind, atMs }) => nowMs - atMs < RATE_LIMIT_BY_KIND[kind].windowMs);
}
