import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface CallContext {
  firestore: Firestore;
  auth: Auth;
  /** From the verified ID token, never from the request. */
  userId: string;
  nowMs: number;
}
