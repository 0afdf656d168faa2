import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import firebaseConfig from '../../firebase.json';
import { createFirebaseClients, type FirebaseClients } from '../../src/services/firebaseClients';
import { createFirebaseFriendsApi } from '../../src/services/firebaseFriendsApi';
import type { FriendsApi } from '../../src/services/friendsApi';

/** The `demo-` prefix prevents the Firebase CLI from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-ao-lado';
export const EMULATOR_LOOPBACK_HOST = '127.0.0.1';
const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

interface EmulatorOptions {
  host: string;
  persistence: Persistence;
  /** A distinct name gives one process an additional, independent session. */
  appName?: string;
}

export function createEmulatorClients({
  host,
  persistence,
  appName,
}: EmulatorOptions): FirebaseClients {
  const options = { projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-api-key' };
  const clients = createFirebaseClients(options, persistence, appName);
  connectAuthEmulator(clients.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(clients.functions, host, EMULATOR_PORTS.functions);
  return clients;
}

/** Returns the production client, connected to the emulators at `options.host`. */
export function createEmulatorFriendsApi(options: EmulatorOptions): FriendsApi {
  return createFirebaseFriendsApi(() => createEmulatorClients(options));
}
