import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface CallContext {
  firestore: Firestore;
  auth: Auth;
  /** From the verified ID token, never from the request. */
  userId: string;
  nowMs: number;
  /** Returns the keyed hash of the caller's network address. Only `redeemCode` has the key. */
  getAddressHash(): string;
}
