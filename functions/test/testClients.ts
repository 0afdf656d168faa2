import { randomUUID } from 'node:crypto';

import { afterAll } from '@jest/globals';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInAnonymously } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import type { CallableName } from '../../contract/callables';
import { createEmulatorClients, EMULATOR_LOOPBACK_HOST } from '../../dev/emulators/emulators';
import type { FirebaseClients } from '../../src/services/firebaseClients';
import { getOutcome } from './outcomes';

afterAll(() => Promise.all(getApps().map(deleteApp)));

export function createTestClients(): FirebaseClients {
  return createEmulatorClients({
    host: EMULATOR_LOOPBACK_HOST,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
}

/** Calls `name` over HTTP, without the app's timeout or session handling. */
export function getHttpOutcome(
  { functions }: FirebaseClients,
  name: CallableName,
  request: unknown,
): Promise<string> {
  return getOutcome(httpsCallable(functions, name)(request));
}

export async function createSignedInClients(): Promise<FirebaseClients & { userId: string }> {
  const clients = createTestClients();
  const { user } = await signInAnonymously(clients.auth);
  await httpsCallable(clients.functions, 'createProfile')({ nickname: '' });
  return { ...clients, userId: user.uid };
}
