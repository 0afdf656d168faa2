import { setTimeout as sleep } from 'node:timers/promises';

import { inMemoryPersistence } from 'firebase/auth';

import { FriendsApiError } from '../../src/services/friendsApi';
import { createEmulatorFriendsApi, EMULATOR_LOOPBACK_HOST } from './emulators';
import { createResponder } from './testFriendResponder';

/** Stays below the server's limit of 60 `listFriends` calls in five minutes. */
const POLL_INTERVAL_MS = 6000;

/** Runs until interrupted. Waits for the emulators, and seeds again after they restart. */
async function runTestFriend(nickname: string): Promise<never> {
  const api = createEmulatorFriendsApi({
    host: EMULATOR_LOOPBACK_HOST,
    persistence: inMemoryPersistence,
  });
  const answerFriends = createResponder(api);
  let hasProfile = false;
  let lastErrorCode: string | undefined;

  while (true) {
    try {
      if (!hasProfile) {
        const { inviteCode } = await api.callFunction('createProfile', { nickname });
        hasProfile = true;
        console.log(`Test friend ${nickname} has invite code ${inviteCode}. Stop with Ctrl-C.`);
      }
      for (const logLine of await answerFriends()) console.log(logLine);
      lastErrorCode = undefined;
    } catch (error) {
      if (!(error instanceof FriendsApiError) || error.code === 'invalid_request') throw error;
      if (error.code === 'no_profile') hasProfile = false;
      if (error.code !== lastErrorCode)
        console.log(`Emulator call failed: ${error.code}. Retrying.`);
      lastErrorCode = error.code;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

void runTestFriend(process.argv[2] ?? 'Rafa');
