import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { EMULATOR_PROJECT_ID } from '../../dev/emulators/emulators';
import { COLLECTION_NAMES } from '../src/documents';
import { findPathsMentioning } from './database';
import { getOutcome } from './outcomes';
import { createFriendPair, createSharedHistory, createUser } from './testUsers';

const PERMISSION_DENIED = { code: 'permission-denied' };

let environment: RulesTestEnvironment;
let ownerId: string;
let ownerPaths: string[];

beforeAll(async () => {
  // The client SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { rules: readFileSync(join(__dirname, '../../firestore.rules'), 'utf8') },
  });
  const { ana, bia } = await createFriendPair();
  await createSharedHistory(ana, bia);
  ownerId = ana.id;
  const guesser = await createUser('', 'rules-address');
  await getOutcome(guesser.callFunction('redeemCode', { code: '222222' }));
  ownerPaths = [...(await findPathsMentioning(ana.id)), 'addressGuesses/rules-address'];
});

afterAll(() => environment.cleanup());

describe.each(['owner', 'stranger', 'unauthenticated'])('%s client', (role) => {
  it.each([...COLLECTION_NAMES, 'unknown'])('cannot read or write %s', async (collectionName) => {
    const context =
      role === 'unauthenticated'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(role === 'owner' ? ownerId : 'stranger');
    const client = context.firestore();
    const collection = client.collection(collectionName);
    const document = client.doc(
      ownerPaths.find((path) => path.startsWith(collectionName) && path.includes(ownerId)) ??
        ownerPaths.find((path) => path.startsWith(collectionName)) ??
        `${collectionName}/${ownerId}`,
    );

    await expect(document.get()).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(collection.get()).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(collection.add({ userId: ownerId })).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(document.set({ role: 'admin' })).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(document.delete()).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
