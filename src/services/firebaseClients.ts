import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Functions, getFunctions } from 'firebase/functions';

import { REGION } from '../../contract/region';

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
}

/** Initializes the Firebase app `appName`, or the default app. Each app holds one session. */
export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(options, appName);
  return { auth: initializeAuth(app, { persistence }), functions: getFunctions(app, REGION) };
}
