import type { DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';

import type { SignalKind } from '../../contract/models';

export interface ProfileDocument {
  nickname: string;
  inviteCode: string;
  pushEnabled: boolean;
  /** In order of creation. Changes only in the transaction that changes the friendship. */
  friendIds: string[];
  failedGuessTimesMs: number[];
  /** The `requestId` of the `regenerateCode` call that issued `inviteCode`. */
  codeRequestId: string | null;
}

export interface InviteCodeDocument {
  userId: string;
}

export interface FriendshipDocument {
  /** The user who redeemed the code. */
  userA: string;
  userB: string;
  createdAtMs: number;
}

/** One for each friendship; a later date overwrites it. */
export interface DuoMissionDocument {
  date: string;
  missionId: string;
  doneUserIds: string[];
  expiresAt: Timestamp;
}

export interface StoredSignal {
  id: string;
  kind: SignalKind;
  presetId: number | null;
  requestId: string | null;
  atMs: number;
}

/** The latest signals from one sender to one recipient, oldest first. */
export interface SignalFeedDocument {
  signals: StoredSignal[];
  expiresAt: Timestamp;
}

interface DocumentsByCollection {
  profiles: ProfileDocument;
  inviteCodes: InviteCodeDocument;
  friendships: FriendshipDocument;
  duoMissions: DuoMissionDocument;
  signalFeeds: SignalFeedDocument;
}

export type CollectionName = keyof DocumentsByCollection;

export const COLLECTION_NAMES: CollectionName[] = [
  'profiles',
  'inviteCodes',
  'friendships',
  'duoMissions',
  'signalFeeds',
];

/** Only these functions write the collections, so the cast needs no validation. */
export function getDocumentRef<Name extends CollectionName>(
  firestore: Firestore,
  collectionName: Name,
  id: string,
): DocumentReference<DocumentsByCollection[Name]> {
  return firestore.collection(collectionName).doc(id) as DocumentReference<
    DocumentsByCollection[Name]
  >;
}
