import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PROJECT_ID } from '../../dev/emulators/emulators';

if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error('emulator tests must run inside `firebase emulators:exec`');
}
// Prevents the Admin SDK from probing a cloud metadata server for credentials.
process.env.METADATA_SERVER_DETECTION = 'none';

const app = getApps()[0] ?? initializeApp({ projectId: EMULATOR_PROJECT_ID });
export const firestore = getFirestore(app);
export const auth = getAuth(app);
