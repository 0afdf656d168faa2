import type { DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';

import type { SignalKind } from '../../contract/models';

/** Records a signal to a former friend, because it still counts against a rate limit. */
export interface FormerFriendSignal {
  /** From `getRecipientDigest`, so that the profile holds nothing derived from the recipient's uid. */
  recipientDigest: string;
  kind: SignalKind;
  atMs: number;
}

/** The profile fields that are first written when a friendship ends. */
export interface SignalLimitFields {
  formerFriendSignals?: FormerFriendSignal[];
  /** A random value that identifies this user in the `formerFriendSignals` of other profiles. */
  signalSalt?: string;
}

export interface ProfileDocument extends SignalLimitFields {
  nickname: string;
  inviteCode: string;
  /** Absent from a profile whose code was issued before codes had an expiry. */
  inviteCodeExpiresAt?: Timestamp;
  pushEnabled: boolean;
  /** In order of creation. Changes only in the transaction that changes the friendship. */
  friendIds: string[];
  failedGuessTimesMs: number[];
  /** The `requestId` of the call that issued `inviteCode`. */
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

/** Each friendship has one such document, which the mission of a later date overwrites. */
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

/** The failed guesses from one network address. Its id is a keyed hash, and it names no user. */
export interface AddressGuessesDocument {
  count: number;
  /** The end of the window that the first failed guess started. */
  expiresAt: Timestamp;
}

interface DocumentsByCollection {
  profiles: ProfileDocument;
  inviteCodes: InviteCodeDocument;
  friendships: FriendshipDocument;
  duoMissions: DuoMissionDocument;
  signalFeeds: SignalFeedDocument;
  addressGuesses: AddressGuessesDocument;
}

export type CollectionName = keyof DocumentsByCollection;

export const COLLECTION_NAMES: CollectionName[] = [
  'profiles',
  'inviteCodes',
  'friendships',
  'duoMissions',
  'signalFeeds',
  'addressGuesses',
];

/** Only the callables write these collections, so the cast needs no validation. */
export function getDocumentRef<Name extends CollectionName>(
  firestore: Firestore,
  collectionName: Name,
  id: string,
): DocumentReference<DocumentsByCollection[Name]> {
  return firestore.collection(collectionName).doc(id) as DocumentReference<
    DocumentsByCollection[Name]
  >;
}
