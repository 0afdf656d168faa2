import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import { RETENTION_MS } from '../../../contract/limits';
import type { CallContext } from '../context';
import { getSignalFeedId } from '../documentIds';
import { getDocumentRef, type StoredSignal } from '../documents';
import { createDomainError } from '../errors';
import { readOwnProfile } from '../profiles';
import { appendSignal, filterUnexpiredSignals } from '../signalFeeds';
import { assertSignalAllowed, readFormerFriendSignals } from '../signalLimits';

/** Returns the stored signal, which is the earlier one if `content.requestId` is repeated. */
async function sendSignal(
  context: CallContext,
  friendId: string,
  content: Pick<StoredSignal, 'kind' | 'presetId' | 'requestId'>,
): Promise<CallableResponse<'sendPaw' | 'sendPreset'>> {
  const { firestore, userId, nowMs } = context;
  const feedRef = getDocumentRef(firestore, 'signalFeeds', getSignalFeedId(userId, friendId));

  const { id, atMs } = await firestore.runTransaction(async (transaction) => {
    const profile = await readOwnProfile(context, transaction);
    if (!profile.friendIds.includes(friendId)) throw createDomainError('not_friends');

    const feed = (await transaction.get(feedRef)).data();
    const signals = filterUnexpiredSignals(feed?.signals ?? [], nowMs);
    const duplicate = signals.find(
      ({ kind, requestId }) =>
        kind === content.kind && requestId && requestId === content.requestId,
    );
    if (duplicate) return duplicate;
    const formerSignals = await readFormerFriendSignals(context, transaction, profile, friendId);
    assertSignalAllowed(content.kind, [...formerSignals, ...signals], nowMs);

    const signal = { ...content, id: randomUUID(), atMs: nowMs };
    transaction.set(feedRef, {
      signals: appendSignal(signals, signal),
      expiresAt: Timestamp.fromMillis(nowMs + RETENTION_MS),
    });
    return signal;
  });

  return { signalId: id, at: new Date(atMs).toISOString() };
}

export function sendPaw(
  context: CallContext,
  { friendId, requestId = null }: CallableRequest<'sendPaw'>,
): Promise<CallableResponse<'sendPaw'>> {
  return sendSignal(context, friendId, { kind: 'paw', presetId: null, requestId });
}

export function sendPreset(
  context: CallContext,
  { friendId, presetId, requestId = null }: CallableRequest<'sendPreset'>,
): Promise<CallableResponse<'sendPreset'>> {
  return sendSignal(context, friendId, { kind: 'preset', presetId, requestId });
}
